import type { Task } from '../../tasks/task';
import { PAIR_SCORES } from '../baseMasks';
import { MATCH_SCORE, scoreGap } from '../scoring';
import type { SearchTarget } from './searchTarget';

const PAIRS_PER_STEP = 200;
const LOOKAHEAD_LENGTH = 12;
const SHORT_SHIFTS = [1, -1, 2, -2, 3, -3];
/** When gaps are compared, none counts as worse than this, or a long one would never be taken. */
const LOWEST_COMPARED_GAP_SCORE = scoreGap(6);

interface Extension {
  readMasks: Uint8Array;
  target: SearchTarget;
  /** Diagonals with seed hits, which the path may move to by a gap of any length. */
  likelyDiagonals: readonly number[];
  /** 1 extends to the right and -1 to the left. */
  step: 1 | -1;
}

/**
 * Walks from the pair at `readIndex` on `diagonal` to the end of either sequence, taking at each
 * mismatch the gap, if any, that looks best. Returns the score of that path or, for a local
 * alignment, of its best prefix.
 */
export function* extendGreedily(
  extension: Extension,
  readIndex: number,
  diagonal: number,
): Task<number> {
  const { readMasks, target, step } = extension;
  const referenceMasks = target.index.masks;
  let referenceIndex = readIndex + diagonal;
  let remainingCount = countRemainingPairs(extension, readIndex, referenceIndex);
  let score = 0;
  let bestScore = 0;
  for (let pairCount = 1; remainingCount > 0; pairCount++) {
    if (pairCount % PAIRS_PER_STEP === 0) yield 0;
    let pairScore = PAIR_SCORES[readMasks[readIndex]][referenceMasks[referenceIndex]];
    const shift = pairScore < 0 ? chooseShift(extension, readIndex, referenceIndex) : 0;
    if (shift !== 0) {
      if (shift > 0) referenceIndex += shift * step;
      else readIndex -= shift * step;
      score += scoreGap(Math.abs(shift));
      pairScore = PAIR_SCORES[readMasks[readIndex]][referenceMasks[referenceIndex]];
      remainingCount = countRemainingPairs(extension, readIndex, referenceIndex);
    }
    score += pairScore;
    if (score > bestScore) bestScore = score;
    readIndex += step;
    referenceIndex += step;
    remainingCount--;
  }
  return target.mode === 'local' ? bestScore : score;
}

/** Returns the number of reference bases (positive) or read bases (negative) to skip. */
function chooseShift(extension: Extension, readIndex: number, referenceIndex: number): number {
  const { likelyDiagonals, step } = extension;
  let bestShift = 0;
  let bestScore = scoreLookahead(extension, readIndex, referenceIndex);
  if (bestScore >= LOOKAHEAD_LENGTH * MATCH_SCORE + scoreGap(1)) return 0;

  const diagonal = referenceIndex - readIndex;
  const longShifts = likelyDiagonals.map(likelyDiagonal => (likelyDiagonal - diagonal) * step);
  for (const shift of SHORT_SHIFTS.concat(longShifts)) {
    const lookaheadScore =
      shift > 0
        ? scoreLookahead(extension, readIndex, referenceIndex + shift * step)
        : scoreLookahead(extension, readIndex - shift * step, referenceIndex);
    const score = lookaheadScore + Math.max(scoreGap(Math.abs(shift)), LOWEST_COMPARED_GAP_SCORE);
    if (score > bestScore) {
      bestScore = score;
      bestShift = shift;
    }
  }
  return bestShift;
}

/** Returns the score of the best prefix of the next pairs. */
function scoreLookahead(extension: Extension, readIndex: number, referenceIndex: number): number {
  const { readMasks, target, step } = extension;
  const referenceMasks = target.index.masks;
  const remainingCount = countRemainingPairs(extension, readIndex, referenceIndex);
  let score = 0;
  let bestScore = 0;
  for (let count = Math.min(LOOKAHEAD_LENGTH, remainingCount); count > 0; count--) {
    score += PAIR_SCORES[readMasks[readIndex]][referenceMasks[referenceIndex]];
    if (score > bestScore) bestScore = score;
    readIndex += step;
    referenceIndex += step;
  }
  return bestScore;
}

function countRemainingPairs(
  { readMasks, target: { range }, step }: Extension,
  readIndex: number,
  referenceIndex: number,
): number {
  return step === 1
    ? Math.min(readMasks.length - readIndex, range.end - referenceIndex)
    : Math.min(readIndex, referenceIndex - range.start) + 1;
}
