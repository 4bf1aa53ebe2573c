import { getRangeBetween, type IndexRange } from '../sequence/indexRange';
import type { Orientation } from '../sequence/read';
import { formatNumberRule, parseNumber } from '../text/parseNumber';
import { getPositionRule } from '../edits/editPositions';
import { buildWholeRead, orientTraceRead, type TraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import { findMotif, type MotifMatch } from './findMotif';
import { parseMotif } from './parseMotif';

const MAXIMUM_LISTED_MATCHES = 30;
const MAXIMUM_QUERY_LENGTH = 1000;

/** "250", "1,141", "100+1" or "100-120". */
const POSITION_QUERY = /^(\d[\d,]*)(?:\+\d*)?\s*(?:(?:\p{Pd}|\.\.)\s*(\d[\d,]*)?)?$/u;

export interface TraceMatch extends Omit<MotifMatch, 'range'> {
  /** Indexes in the file's calls. */
  range: IndexRange;
  isKept: boolean;
}

export type SearchResult =
  | { kind: 'empty' }
  | { kind: 'invalid'; message: string }
  | { kind: 'position'; range: IndexRange }
  | { kind: 'motif'; motif: string; matchCount: number; bestMatches: TraceMatch[] };

/** Looks up a position, a range or a motif in the edited read, trimmed ends included. */
export function searchTrace(
  trace: TraceRecord,
  orientation: Orientation,
  query: string,
): SearchResult {
  if (query.length > MAXIMUM_QUERY_LENGTH) {
    return { kind: 'invalid', message: 'That is too long for a motif. Use Align instead.' };
  }
  const positionMatch = POSITION_QUERY.exec(query.normalize('NFKC').trim());
  if (positionMatch) {
    const [, firstText, lastText = firstText] = positionMatch;
    return resolvePositions(trace, firstText, lastText);
  }

  const parsed = parseMotif(query);
  if (parsed.kind === 'invalid') return parsed;
  if (parsed.motif === '') return { kind: 'empty' };

  const read = orientTraceRead(buildWholeRead(trace), orientation);
  const matches = findMotif(read.bases, parsed.motif);
  const bestMatches = matches
    .slice(0, MAXIMUM_LISTED_MATCHES)
    .map(match => locateMatch(match, read, trace.keptRange));
  return { ...parsed, matchCount: matches.length, bestMatches };
}

function resolvePositions(trace: TraceRecord, firstText: string, lastText: string): SearchResult {
  const rule = getPositionRule(trace.calls.length);
  const first = parseNumber(firstText, rule);
  const last = parseNumber(lastText, rule);
  if (first === null || last === null) {
    return { kind: 'invalid', message: `Enter a position from ${formatNumberRule(rule)}.` };
  }
  return { kind: 'position', range: getRangeBetween(first - 1, last - 1) };
}

function locateMatch(match: MotifMatch, read: TraceRead, keptRange: IndexRange): TraceMatch {
  const leftIndex = read.origins[match.range.start].baseIndex;
  const rightIndex = read.origins[match.range.end - 1].baseIndex;
  const range = getRangeBetween(leftIndex, rightIndex);
  return {
    ...match,
    range,
    isKept: range.start >= keptRange.start && range.end <= keptRange.end,
  };
}
