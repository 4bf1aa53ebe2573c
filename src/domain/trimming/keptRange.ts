import type { IndexRange } from '../sequence/indexRange';
import { hasUsableSequence } from '../sequence/read';
import type { MeasuredTrace } from '../trace/measuredTrace';
import { ensureMeasured, type CalledSignal } from '../trace/measureTrace';
import { findMottRange } from './mottRange';
import type { TrimSettings } from './trimSettings';
import { findWindowRange } from './windowRange';

/**
 * Returns the range of the file's calls that `trim` keeps. It is `{ start: 0, end: 0 }` when the
 * read has no usable sequence, which includes a range of only N.
 */
export function keptRange(trace: CalledSignal | MeasuredTrace, trim: TrimSettings): IndexRange {
  const range = findTrimRange(ensureMeasured(trace).effectiveQuals, trim);
  return hasUsableSequence(trace.calls.slice(range.start, range.end))
    ? range
    : { start: 0, end: 0 };
}

function findTrimRange(quals: readonly number[], trim: TrimSettings): IndexRange {
  switch (trim.method) {
    case 'mott':
      return findMottRange(quals, trim.limit);
    case 'window':
      return findWindowRange(quals, trim.windowSize, trim.minimumMeanQ);
    case 'manual':
      return { start: Math.max(0, trim.range.start), end: Math.min(quals.length, trim.range.end) };
  }
}
