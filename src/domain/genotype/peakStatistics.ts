import { computeQuantile } from '../math/computeQuantile';
import type { IndexRange } from '../sequence/indexRange';
import { BASES, type Base } from '../sequence/iupac';
import type { Channels } from '../trace/decodedTrace';
import type { MeasuredTrace } from '../trace/measuredTrace';

/** A channel without an apex of its own may only be a neighbouring peak's flank. */
const FLANK_WEIGHT = 0.5;

/** A channel is an index in BASES. */
export const CHANNEL_COUNT = 4;

/** Shares of the signal at each call, from 0 to 1. */
export interface SignalShares {
  /** Indexed by `baseIndex * CHANNEL_COUNT + channel`. */
  byChannel: Float64Array;
  tallest: Float64Array;
  second: Float64Array;
}

export function computeSignalShares({ peakHeights, apexMasks }: MeasuredTrace): SignalShares {
  const baseCount = apexMasks.length;
  const heightsByChannel = BASES.map(base => peakHeights[base]);
  const byChannel = new Float64Array(baseCount * CHANNEL_COUNT);
  const tallest = new Float64Array(baseCount);
  const second = new Float64Array(baseCount);
  for (let baseIndex = 0; baseIndex < baseCount; baseIndex++) {
    const offset = baseIndex * CHANNEL_COUNT;
    let totalHeight = 0;
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      const weight = apexMasks[baseIndex] & (1 << channel) ? 1 : FLANK_WEIGHT;
      const height = weight * heightsByChannel[channel][baseIndex];
      byChannel[offset + channel] = height;
      totalHeight += height;
    }
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      const share = byChannel[offset + channel] / (totalHeight || 1);
      byChannel[offset + channel] = share;
      if (share > tallest[baseIndex]) {
        second[baseIndex] = tallest[baseIndex];
        tallest[baseIndex] = share;
      } else if (share > second[baseIndex]) {
        second[baseIndex] = share;
      }
    }
  }
  return { byChannel, tallest, second };
}

/** Returns the four bases at a call, tallest first. */
function rankBases({ peakHeights }: MeasuredTrace, baseIndex: number): Base[] {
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
