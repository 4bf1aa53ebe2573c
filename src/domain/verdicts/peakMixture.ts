import { getRangeLength, type IndexRange } from '../sequence/indexRange';
import { BASES } from '../sequence/iupac';
import type { MeasuredTrace } from '../trace/measuredTrace';

/** Lower than the default flag share, so that a minor second template is found too. */
const MINIMUM_DOUBLE_PEAK_RATIO = 0.25;

interface PeakMixture {
  /** The share of bases where the second-tallest channel has a substantial apex of its own. */
  doublePeakShare: number;
  /** The mean of the third-tallest channel over the tallest: low for two templates, high for noise. */
  backgroundRatio: number;
}

/** `range` must not be empty. */
export function measurePeakMixture(trace: MeasuredTrace, range: IndexRange): PeakMixture {
  const heightsByChannel = BASES.map(base => trace.peakHeights[base]);
  let doublePeakCount = 0;
  let backgroundSum = 0;
  for (let index = range.start; index < range.end; index++) {
    const heights = heightsByChannel.map(channelHeights => channelHeights[index]);
    const [tallest, second, third] = [0, 1, 2, 3].sort(
      (firstChannel, secondChannel) => heights[secondChannel] - heights[firstChannel],
    );
    const hasSecondApex = (trace.apexMasks[index] & (1 << second)) !== 0;
    if (hasSecondApex && heights[second] >= MINIMUM_DOUBLE_PEAK_RATIO * heights[tallest]) {
      doublePeakCount++;
    }
    backgroundSum += heights[tallest] === 0 ? 1 : heights[third] / heights[tallest];
  }
  return {
    doublePeakShare: doublePeakCount / getRangeLength(range),
    backgroundRatio: backgroundSum / getRangeLength(range),
  };
}
