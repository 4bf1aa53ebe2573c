import { computeQuantile } from '../math/computeQuantile';
import { getRangeLength, type IndexRange } from '../sequence/indexRange';
import { BASES } from '../sequence/iupac';
import type { MeasuredTrace } from '../trace/measuredTrace';

/** Lower than the default flag share, so that a minor second template is found too. */
const MINIMUM_DOUBLE_PEAK_RATIO = 0.25;

/** Calls under this fraction of the preceding peaks' height lie past the end of the template. */
export const BASELINE_HEIGHT_RATIO = 0.2;

/** The number of leading bases whose height stands for the template's. */
const HEIGHT_SAMPLE_LENGTH = 50;

interface PeakMixture {
  /** The share of bases where the second-tallest channel has a substantial apex of its own. */
  doublePeakShare: number;
  /** The mean of the third-tallest channel over the tallest: low for two templates, high for noise. */
  backgroundRatio: number;
}

/** The median ignores dye blobs and the tall non-templated A that ends a PCR product. */
export function computeMedianHeight({ peakHeights }: MeasuredTrace, range: IndexRange): number {
  const heights = Array.from({ length: getRangeLength(range) }, (_, offset) =>
    Math.max(...BASES.map(base => peakHeights[base][range.start + offset])),
  );
  return computeQuantile(heights, 0.5);
}

/** Measures a non-empty `range`, leaving out the calls past the end of a short template. */
export function measurePeakMixture(trace: MeasuredTrace, range: IndexRange): PeakMixture {
  const heightsByChannel = BASES.map(base => trace.peakHeights[base]);
  const sampleRange = { ...range, end: Math.min(range.end, range.start + HEIGHT_SAMPLE_LENGTH) };
  const minimumHeight = BASELINE_HEIGHT_RATIO * computeMedianHeight(trace, sampleRange);
  let baseCount = 0;
  let doublePeakCount = 0;
  let backgroundSum = 0;
  for (let index = range.start; index < range.end; index++) {
    const heights = heightsByChannel.map(channelHeights => channelHeights[index]);
    const [tallest, second, third] = [0, 1, 2, 3].sort(
      (firstChannel, secondChannel) => heights[secondChannel] - heights[firstChannel],
    );
    if (heights[tallest] < minimumHeight) continue;
    baseCount++;
    const hasSecondApex = (trace.apexMasks[index] & (1 << second)) !== 0;
    if (hasSecondApex && heights[second] >= MINIMUM_DOUBLE_PEAK_RATIO * heights[tallest]) {
      doublePeakCount++;
    }
    backgroundSum += heights[tallest] === 0 ? 1 : heights[third] / heights[tallest];
  }
  return {
    doublePeakShare: doublePeakCount / baseCount,
    backgroundRatio: backgroundSum / baseCount,
  };
}
