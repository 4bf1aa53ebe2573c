import type { AlignmentPath } from '../alignmentPath';
import { MATCH_SCORE, MISMATCH_SCORE } from '../scoring';
import { cropPath, extendEnd, extendStart } from './pathEditing';
import { trimWeakEnd, type PairScorer } from './trimWeakEnd';

/** Up to two mismatches beside a gap are differences of their own; more make it a replacement. */
const MAXIMUM_JUNCTION_LOSS = 2 * (MATCH_SCORE - MISMATCH_SCORE);

/** Two segments that follow each other on the read. */
export interface Junction {
  left: AlignmentPath;
  right: AlignmentPath;
}

/**
 * Adjusts the facing ends of two segments so that exactly one large event lies between them.
 * Returns null when no event can.
 */
export function joinSegments(segments: Junction, scorePair: PairScorer): Junction | null {
  const left = trimWeakEnd(segments.left, 'end', scorePair);
  const right = trimWeakEnd(segments.right, 'start', scorePair);
  const junction = left.readEnd <= right.readStart && removeReferenceOverlap({ left, right });
  if (!junction) return null;
  const joined = joinByGap(junction, scorePair) ?? joinByReplacement(junction, scorePair);
  const isEmpty =
    joined.left.readEnd === joined.right.readStart &&
    joined.left.referenceEnd === joined.right.referenceStart;
  return isEmpty ? null : joined;
}

/** Where both segments cover the same reference bases, the first copy becomes inserted bases. */
function removeReferenceOverlap(junction: Junction): Junction | null {
  if (junction.left.referenceEnd <= junction.right.referenceStart) return junction;
  const boundary = Math.max(junction.right.referenceStart, junction.left.referenceStart + 1);
  const left = cropPath(junction.left, junction.left.referenceStart, boundary);
  const right = cropPath(junction.right, boundary, junction.right.referenceEnd);
  return left && right && { left, right };
}

/** The number of pairs that fit between the two segments. */
function countFreePairs({ left, right }: Junction): number {
  return Math.min(right.readStart - left.readEnd, right.referenceStart - left.referenceEnd);
}

/** Opens a single gap at the leftmost of its best positions. Returns null if that fits poorly. */
function joinByGap(junction: Junction, scorePair: PairScorer): Junction | null {
  const { left, right } = junction;
  const freeCount = countFreePairs(junction);
  // The pair at `offset` from the end of `left` can lie on either segment's diagonal.
  const scoreOnLeft = (offset: number) =>
    scorePair(left.readEnd + offset, left.referenceEnd + offset);
  const scoreOnRight = (offset: number) =>
    scorePair(right.readStart - freeCount + offset, right.referenceStart - freeCount + offset);

  const firstOffset = 1 - left.runs[left.runs.length - 1].length;
  const lastOffset = freeCount + right.runs[0].length - 1;
  let gapOffset = firstOffset;
  let gain = 0;
  let bestGain = 0;
  for (let offset = firstOffset; offset < lastOffset; offset++) {
    gain += scoreOnLeft(offset) - scoreOnRight(offset);
    if (gain > bestGain) {
      bestGain = gain;
      gapOffset = offset + 1;
    }
  }

  let loss = 0;
  for (let offset = 0; offset < freeCount; offset++) {
    loss += MATCH_SCORE - (offset < gapOffset ? scoreOnLeft(offset) : scoreOnRight(offset));
    if (loss > MAXIMUM_JUNCTION_LOSS) return null;
  }
  return { left: extendEnd(left, gapOffset), right: extendStart(right, freeCount - gapOffset) };
}

/** Extends each segment up to its first difference. */
function joinByReplacement(junction: Junction, scorePair: PairScorer): Junction {
  const { left, right } = junction;
  const freeCount = countFreePairs(junction);
  const countMatches = (limit: number, scoreAt: (offset: number) => number) => {
    let count = 0;
    while (count < limit && scoreAt(count) === MATCH_SCORE) count++;
    return count;
  };
  const leftCount = countMatches(freeCount, offset =>
    scorePair(left.readEnd + offset, left.referenceEnd + offset),
  );
  const rightCount = countMatches(freeCount - leftCount, offset =>
    scorePair(right.readStart - 1 - offset, right.referenceStart - 1 - offset),
  );
  return { left: extendEnd(left, leftCount), right: extendStart(right, rightCount) };
}
