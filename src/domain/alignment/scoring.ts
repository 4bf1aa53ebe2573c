export const MATCH_SCORE = 2;
export const MISMATCH_SCORE = -3;
/** An ambiguity code against a code with which it shares a base. */
export const AMBIGUOUS_SCORE = 0;
/** A gap of k bases scores GAP_OPEN_SCORE + k × GAP_EXTEND_SCORE. */
export const GAP_OPEN_SCORE = -5;
export const GAP_EXTEND_SCORE = -2;

const MINIMUM_ALIGNMENT_SCORE = 20;
const MAXIMUM_E_VALUE = 1e-6;

/** Eight matches. Unrelated bases add this much to the end of a path less than once in 10,000. */
export const SIGNIFICANT_EXTENSION_SCORE = 16;

/** Karlin-Altschul parameters of this scoring scheme, as tabulated for BLASTN. */
const KARLIN_K = 0.41;
const KARLIN_LAMBDA = 0.625;

export function scoreGap(length: number): number {
  return GAP_OPEN_SCORE + length * GAP_EXTEND_SCORE;
}

/** Returns the lowest significant score of a search on both strands. */
export function computeSignificantScore(readLength: number, referenceLength: number): number {
  const cellCount = readLength * 2 * referenceLength;
  const chanceScore = Math.log((KARLIN_K * cellCount) / MAXIMUM_E_VALUE) / KARLIN_LAMBDA;
  return Math.max(MINIMUM_ALIGNMENT_SCORE, Math.ceil(chanceScore));
}
