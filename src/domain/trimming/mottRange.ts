import type { IndexRange } from '../sequence/indexRange';

/** Indexed by Phred quality, which both file formats store in one byte. */
const ERROR_PROBABILITIES = Array.from({ length: 256 }, (_, quality) => 10 ** (-quality / 10));

/** Absorbs rounding: 10 ** -4 is not exactly 0.0001, yet Q40 must score 0 at that limit. */
const SCORE_TOLERANCE = 1e-12;

/**
 * Modified Mott trimming: the maximum-sum subarray of `limit` minus each base's error probability.
 * Returns the first such range, or an empty range when no sum is positive.
 */
export function findMottRange(quals: readonly number[], limit: number): IndexRange {
  let bestStart = 0;
  let bestEnd = 0;
  let bestScore = 0;
  let start = 0;
  let score = 0;
  for (let index = 0; index < quals.length; index++) {
    score += limit - ERROR_PROBABILITIES[quals[index]];
    if (score <= SCORE_TOLERANCE) {
      start = index + 1;
      score = 0;
    } else if (score > bestScore + SCORE_TOLERANCE) {
      bestStart = start;
      bestEnd = index + 1;
      bestScore = score;
    }
  }
  return { start: bestStart, end: bestEnd };
}
