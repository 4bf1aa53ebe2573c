import { removeDirectory, removeExtension } from '../batches/fileNames';
import { formatWell, parseWell } from '../batches/wells';
import type { Orientation } from '../sequence/read';
import type { TraceMetadata } from '../trace/traceRecord';
import { buildTokenPattern, findDirectionToken } from './directionTokens';

export interface NameToken {
  /** The separator that preceded the token in the name. */
  separator: string;
  text: string;
  /** True after both the sample and the direction, where facilities append their own fields. */
  isSuffix: boolean;
}

/** A read's name split into its parts. A part that is absent is ''. */
export interface ParsedReadName {
  direction: Orientation | null;
  /** What remains without the directory, extension, date, well and direction. */
  sampleTokens: NameToken[];
  date: string;
  well: string;
  /** See DirectionToken. */
  leadingNumber: string;
  locus: string;
  primerNumber: string;
}

const YEAR = '(?:19|20)\\d\\d';
const MONTH = '(?:0[1-9]|1[0-2])';
const DAY = '(?:0[1-9]|[12]\\d|3[01])';
const TIME = '[_-](?:\\d\\d[-.]\\d\\d[-.]\\d\\d|(?:[01]\\d|2[0-3])[0-5]\\d[0-5]\\d$)';
const DATE_PATTERN = buildTokenPattern(
  `(?:${YEAR}[_.-]${MONTH}[_.-]${DAY}|${YEAR}${MONTH}${DAY}|${DAY}[.-]${DAY}[.-]${YEAR})(?:${TIME})?`,
);
/** Instruments write two digits, so F01 is a well while F1 may be a primer. */
const WELL_PATTERN = buildTokenPattern('[A-P](?:0[1-9]|1\\d|2[0-4])');

interface TextMatch {
  index: number;
  text: string;
}

/** `recordedWell` is the instrument's well as `formatWell` writes it. */
export function parseReadName(name: string, recordedWell: string | null = null): ParsedReadName {
  const stem = removeExtension(removeDirectory(name)).replace(/[()[\]{},;]/g, '_');
  const date = listMatches(stem, DATE_PATTERN).pop();
  const stemWithoutDate = removeMatch(stem, date);
  const well = findWell(stemWithoutDate, recordedWell);
  const stemWithoutWell = removeMatch(stemWithoutDate, well);
  const directionToken = findDirectionToken(stemWithoutWell);
  return {
    direction: directionToken?.direction ?? null,
    sampleTokens: splitTokens(removeMatch(stemWithoutWell, directionToken), directionToken?.index),
    date: date?.text ?? '',
    well: well?.text.toUpperCase() ?? '',
    leadingNumber: directionToken?.leadingNumber ?? '',
    locus: directionToken?.locus ?? '',
    primerNumber: directionToken?.primerNumber ?? '',
  };
}

export function parseTraceName({ name, run }: TraceMetadata): ParsedReadName {
  const well = parseWell(run.well ?? '');
  // A slash in a trace's name, as in "1/10 dilution", is not a directory separator.
  return parseReadName(name.replace(/[/\\]/g, ':'), well && formatWell(well));
}

/** Returns the sample part of a trace's name, or the whole name when nothing else remains. */
export function getSampleName(trace: TraceMetadata): string {
  return joinTokens(parseTraceName(trace).sampleTokens) || trace.name;
}

export function joinTokens(tokens: readonly NameToken[]): string {
  return tokens
    .map(({ separator, text }, index) => (index === 0 ? text : separator + text))
    .join('');
}

/** A sample can resemble a well (P01), so of several candidates one at either end is preferred. */
function findWell(stem: string, recordedWell: string | null): TextMatch | undefined {
  const candidates = listWellCandidates(stem, recordedWell);
  if (candidates.length <= 1) return candidates[0];
  const tokens = splitTokens(stem);
  const lastCandidate = candidates[candidates.length - 1];
  const endsWithWell = lastCandidate.text === tokens[tokens.length - 1].text;
  const startsWithWell = candidates[0].text === tokens[0].text;
  return startsWithWell && !endsWithWell ? candidates[0] : lastCandidate;
}

/** Before the direction, a token such as K12 belongs to the sample unless it is `recordedWell`. */
function listWellCandidates(stem: string, recordedWell: string | null): TextMatch[] {
  const matches = listMatches(stem, WELL_PATTERN);
  if (recordedWell === null || matches.length === 0) return matches;
  const recordedMatches = matches.filter(({ text }) => text.toUpperCase() === recordedWell);
  if (recordedMatches.length > 0) return recordedMatches;
  const directionIndex = findDirectionToken(stem)?.index ?? 0;
  return directionIndex === 0 ? [] : matches.filter(({ index }) => index > directionIndex);
}

function listMatches(text: string, pattern: RegExp): TextMatch[] {
  return [...text.matchAll(pattern)].map(match => ({ index: match.index, text: match[0] }));
}

function removeMatch(text: string, match: TextMatch | null | undefined): string {
  return match ? text.slice(0, match.index) + text.slice(match.index + match.text.length) : text;
}

function splitTokens(text: string, directionIndex = text.length): NameToken[] {
  const matches = [...text.matchAll(/([\s_.-]?)([^\s_.-]+)/g)];
  return matches.map(match => ({
    separator: match[1],
    text: match[2],
    isSuffix: matches[0].index < directionIndex && match.index >= directionIndex,
  }));
}
