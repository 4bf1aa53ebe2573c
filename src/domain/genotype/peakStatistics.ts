import type { IndexRange } from '../sequence/indexRange';
import { BASES, type Base } from '../sequence/iupac';
import type { Channels } from '../trace/decodedTrace';
import type { MeasuredTrace } from '../trace/measuredTrace';

/** Returns, for each call, the tallest channel's share of the signal less the second's. */
export function computePurities({ calls, peakHeights }: MeasuredTrace): Float64Array {
  const purities = new Float64Array(calls.length);
  const heightsByChannel = BASES.map(base => peakHeights[base]);
  for (let index = 0; index < calls.length; index++) {
    let tallest = 0;
    let second = 0;
    let total = 0;
    for (let channelIndex = 0; channelIndex < BASES.length; channelIndex++) {
      const height = heightsByChannel[channelIndex][index];
      total += height;
      if (height > tallest) {
        second = tallest;
        tallest = height;
      } else if (height > second) {
        second = height;
      }
    }
    purities[index] = total === 0 ? 0 : (tallest - second) / total;
  }
  return purities;
}

/** Returns the four bases at a call, tallest first. */
export function rankBases({ peakHeights }: MeasuredTrace, baseIndex: number): Base[] {
  return [...BASES].sort(
    (first, second) => peakHeights[second][baseIndex] - peakHeights[first][baseIndex],
  );
}

interface PeakShape {
  /** The sum of the two tallest channels, which mixing leaves unchanged. */
  height: number;
  /** The fraction by which the tallest channel falls midway to the neighbouring peaks. */
  sharpness: number;
}

/** Returns the median shape of the peaks of the calls in `range`. */
export function measurePeakShape(
  trace: MeasuredTrace,
  channels: Channels,
  range: IndexRange,
): PeakShape {
  const { peaks, peakHeights } = trace;
  const heights: number[] = [];
  const sharpnesses: number[] = [];
  const end = Math.min(range.end, peaks.length - 1);
  for (let index = Math.max(range.start, 1); index < end; index++) {
    const [tallest, second] = rankBases(trace, index);
    const tallestHeight = peakHeights[tallest][index];
    const leftHeight = channels[tallest][(peaks[index - 1] + peaks[index]) >> 1] ?? 0;
    const rightHeight = channels[tallest][(peaks[index] + peaks[index + 1]) >> 1] ?? 0;
    heights.push(tallestHeight + peakHeights[second][index]);
    sharpnesses.push(tallestHeight > 0 ? 1 - (leftHeight + rightHeight) / 2 / tallestHeight : 0);
  }
  return { height: computeQuantile(heights, 0.5), sharpness: computeQuantile(sharpnesses, 0.5) };
}

/** Returns the value at `fraction` (0 to below 1) of the sorted `values`, or 0 for no values. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor(values.length * fraction)] ?? 0;
}
