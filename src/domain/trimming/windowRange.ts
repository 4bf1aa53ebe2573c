import type { IndexRange } from '../sequence/indexRange';

/**
 * Returns the range from the first window whose mean quality is at least `minimumMeanQ` to the end
 * of the last such window, or an empty range when there is none.
 */
export function findWindowRange(
  quals: readonly number[],
  windowSize: number,
  minimumMeanQ: number,
): IndexRange {
  const minimumSum = minimumMeanQ * windowSize;
  let start = 0;
  let end = 0;
  let windowSum = 0;
  for (let index = 0; index < quals.length; index++) {
    windowSum += quals[index];
    const windowStart = index + 1 - windowSize;
    if (windowStart < 0) continue;
    if (windowSum >= minimumSum) {
      if (end === 0) start = windowStart;
      end = index + 1;
    }
    windowSum -= quals[windowStart];
  }
  return { start, end };
}
