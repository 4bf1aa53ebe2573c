import type { IndexRange } from '../src/domain/sequence/indexRange';
import type { CalledSignal } from '../src/domain/trace/measureTrace';
import { callTallestPeak } from './mixAlleles';
import { spliceBases } from './sequenceMutations';

const MISCOUNTED_QUALITY = 8;

/**
 * Replaces the calls in `range` by one more or one fewer, evenly spaced. In the corpus, base callers
 * spread a doubled or missed call over about three to five spacings in this way.
 */
export function miscountCalls(
  signal: CalledSignal,
  { start, end }: IndexRange,
  countChange: 1 | -1,
): CalledSignal {
  const { channels, calls, quals, peaks } = signal;
  const length = end - start;
  const spacing = (peaks[end] - peaks[start]) / (length + countChange);
  const newPeaks = Array.from({ length: length + countChange }, (_, index) =>
    Math.round(peaks[start] + index * spacing),
  );
  const newCalls = newPeaks.map(peak => callTallestPeak(channels, peak).base).join('');
  return {
    channels,
    calls: spliceBases(calls, start, length, newCalls),
    quals: quals.toSpliced(start, length, ...newPeaks.map(() => MISCOUNTED_QUALITY)),
    peaks: peaks.toSpliced(start, length, ...newPeaks),
  };
}
