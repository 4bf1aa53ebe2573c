export const MATCH_SCORE = 2;
export const MISMATCH_SCORE = -3;
/** An ambiguity code against a code with which it shares a base. */
export const AMBIGUOUS_SCORE = 0;
/** A gap of k bases scores GAP_OPEN_SCORE + k × GAP_EXTEND_SCORE. */
export const GAP_OPEN_SCORE = -5;
export const GAP_EXTEND_SCORE = -2;

export const MINIMUM_ALIGNMENT_SCORE = 20;
export const MAXIMUM_E_VALUE = 1e-6;

/** Karlin-Altschul parameters of this scoring scheme, as tabulated for BLASTN. */
const KARLIN_K = 0.41;
const KARLIN_LAMBDA = 0.625;

/** Returns the lowest score that chance reaches at most `eValue` times in `cellCount` cells. */
export function computeScoreForEValue(cellCount: number, eValue: number): number {
  return Math.ceil(Math.log((KARLIN_K * cellCount) / eValue) / KARLIN_LAMBDA);
}

/** Returns the lowest significant score of a search on both strands. */
export function computeSignificantScore(readLength: number, referenceLength: number): number {
  const cellCount = readLength * 2 * referenceLength;
  return Math.max(MINIMUM_ALIGNMENT_SCORE, computeScoreForEValue(cellCount, MAXIMUM_E_VALUE));
}
