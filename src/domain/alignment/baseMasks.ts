import { BASES, getBaseMask, MASK_BY_CHAR_CODE } from '../sequence/iupac';
import { AMBIGUOUS_SCORE, MATCH_SCORE, MISMATCH_SCORE } from './scoring';

const ALL_MASKS = Array.from({ length: 16 }, (_, mask) => mask);
const BASE_MASKS = BASES.map(getBaseMask);

/** The score of a column, indexed by the mask of one code and then by that of the other. */
export const PAIR_SCORES = ALL_MASKS.map(firstMask =>
  ALL_MASKS.map(secondMask => scorePair(firstMask, secondMask)),
);

/** The most that a code can score in any column, indexed by its mask. */
export const BEST_SCORE_BY_MASK = PAIR_SCORES.map(scores => Math.max(0, ...scores));

function scorePair(firstMask: number, secondMask: number): number {
  if ((firstMask & secondMask) === 0) return MISMATCH_SCORE;
  return firstMask === secondMask && BASE_MASKS.includes(firstMask) ? MATCH_SCORE : AMBIGUOUS_SCORE;
}

export function encodeMasks(sequence: string): Uint8Array {
  const { length } = sequence;
  const masks = new Uint8Array(length);
  for (let index = 0; index < length; index++) {
    masks[index] = MASK_BY_CHAR_CODE[sequence.charCodeAt(index)];
  }
  return masks;
}
