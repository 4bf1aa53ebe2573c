import type { AlignmentPath } from '../alignmentPath';
import { scoreGap, SIGNIFICANT_EXTENSION_SCORE } from '../scoring';
import { cropPath, locateRuns } from './pathEditing';

/** An end that scores this much is real, whatever lies further in. */
const CERTAIN_END_SCORE = 2 * SIGNIFICANT_EXTENSION_SCORE;

export type PairScorer = (readIndex: number, referenceIndex: number) => number;

type Side = 'start' | 'end';

/** A local alignment runs past a breakpoint by chance. Removes as much as chance could have added. */
export function trimWeakEnd(path: AlignmentPath, side: Side, scorePair: PairScorer): AlignmentPath {
  const referenceIndex = findOutermostReliablePair(path, side, scorePair);
  const trimmedPath =
    side === 'start'
      ? cropPath(path, referenceIndex, path.referenceEnd)
      : cropPath(path, path.referenceStart, referenceIndex + 1);
  return trimmedPath ?? path;
}

/** Returns the pair's reference index. */
function findOutermostReliablePair(path: AlignmentPath, side: Side, scorePair: PairScorer): number {
  const runs = side === 'start' ? locateRuns(path) : locateRuns(path).reverse();
  let outerScore = 0;
  let referenceIndex = 0;
  for (const { operation, length, readStart, referenceStart } of runs) {
    if (operation !== 'pair') {
      outerScore += scoreGap(length);
      continue;
    }
    for (let count = 0; count < length; count++) {
      const offset = side === 'start' ? count : length - 1 - count;
      if (outerScore <= SIGNIFICANT_EXTENSION_SCORE) referenceIndex = referenceStart + offset;
      outerScore += scorePair(readStart + offset, referenceStart + offset);
      if (outerScore >= CERTAIN_END_SCORE) return referenceIndex;
    }
  }
  return referenceIndex;
}
