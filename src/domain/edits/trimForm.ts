import { getRangeLength, type IndexRange } from '../sequence/indexRange';
import type { Settings } from '../settings/settings';
import { parseNumber } from '../text/parseNumber';
import type { TraceRecord } from '../trace/traceRecord';
import {
  MINIMUM_MEAN_Q_RULE,
  MOTT_LIMIT_RULE,
  WINDOW_SIZE_RULE,
  type TrimSettings,
} from '../trimming/trimSettings';
import { getPositionRule } from './editPositions';

export type QualityTrimMethod = Settings['trimMethod'];

/** The typed text of the Mott and window fields. */
export interface QualityTrimFields {
  limit: string;
  windowSize: string;
  minimumMeanQ: string;
}

export interface TrimForm extends QualityTrimFields {
  method: QualityTrimMethod | 'range' | 'whole';
  firstPosition: string;
  lastPosition: string;
}

export function createQualityTrimFields(settings: Settings): QualityTrimFields {
  return {
    limit: String(settings.mottLimit),
    windowSize: String(settings.windowSize),
    minimumMeanQ: String(settings.minimumMeanQ),
  };
}

/** Starts from the trace's own trim. The other methods' fields hold the defaults in `settings`. */
export function createTrimForm(
  { calls, trim, keptRange }: Pick<TraceRecord, 'calls' | 'trim' | 'keptRange'>,
  settings: Settings,
): TrimForm {
  const range = getRangeLength(keptRange) > 0 ? keptRange : { start: 0, end: calls.length };
  const fields = {
    ...createQualityTrimFields(settings),
    firstPosition: String(range.start + 1),
    lastPosition: String(range.end),
  };
  switch (trim.method) {
    case 'mott':
      return { ...fields, method: 'mott', limit: String(trim.limit) };
    case 'window':
      return {
        ...fields,
        method: 'window',
        windowSize: String(trim.windowSize),
        minimumMeanQ: String(trim.minimumMeanQ),
      };
    case 'manual':
      return { ...fields, method: getRangeLength(trim.range) === calls.length ? 'whole' : 'range' };
  }
}

/** Returns null while a field of `method` is invalid. */
export function parseQualityTrim(
  method: QualityTrimMethod,
  fields: QualityTrimFields,
): TrimSettings | null {
  if (method === 'mott') {
    const limit = parseNumber(fields.limit, MOTT_LIMIT_RULE);
    return limit === null ? null : { method, limit };
  }
  const windowSize = parseNumber(fields.windowSize, WINDOW_SIZE_RULE);
  const minimumMeanQ = parseNumber(fields.minimumMeanQ, MINIMUM_MEAN_Q_RULE);
  return windowSize === null || minimumMeanQ === null ? null : { method, windowSize, minimumMeanQ };
}

/** Returns null while a field of `form.method` is invalid. */
export function parseTrimForm(form: TrimForm, baseCount: number): TrimSettings | null {
  if (form.method === 'whole') return { method: 'manual', range: { start: 0, end: baseCount } };
  if (form.method !== 'range') return parseQualityTrim(form.method, form);
  const range = parseRange(form, baseCount);
  return range && getRangeLength(range) > 0 ? { method: 'manual', range } : null;
}

/** True when both positions are valid but the last is before the first. */
export function isRangeReversed(form: TrimForm, baseCount: number): boolean {
  const range = parseRange(form, baseCount);
  return range !== null && getRangeLength(range) <= 0;
}

function parseRange(form: TrimForm, baseCount: number): IndexRange | null {
  const first = parseNumber(form.firstPosition, getPositionRule(baseCount));
  const last = parseNumber(form.lastPosition, getPositionRule(baseCount));
  return first === null || last === null ? null : { start: first - 1, end: last };
}
