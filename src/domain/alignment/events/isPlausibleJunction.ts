import type { PreparedReference } from '../prepareReference';
import type { Junction } from './joinSegments';

/** Two ends count as adjacent when at most this many bases lie between them. */
const ADJACENCY_TOLERANCE = 20;
const MINIMUM_PLASMID_LENGTH = 1000;

/** False when two segments are better explained by something other than one event between them. */
export function isPlausibleJunction(
  junction: Junction,
  readLength: number,
  reference: PreparedReference,
): boolean {
  return !isDispersedRepeat(junction, readLength) && !deletesMostOfCircle(junction, reference);
}

/**
 * Segments are out of order on the reference when the read stops inside a tandem duplication. They
 * then meet on the read, and little of the read lies beyond the one that is cut short.
 */
function isDispersedRepeat({ left, right }: Junction, readLength: number): boolean {
  // The search for one segment stops at the far end of the other, which can hide where they meet.
  const mayBeAdjacent =
    Math.min(
      right.readStart - left.readEnd,
      Math.abs(right.referenceStart - left.referenceStart),
      Math.abs(right.referenceEnd - left.referenceEnd),
    ) <= ADJACENCY_TOLERANCE;
  const isLeftTruncated = mayBeAdjacent && left.readStart < left.readEnd - left.readStart;
  const isRightTruncated =
    mayBeAdjacent && readLength - right.readEnd < right.readEnd - right.readStart;
  return (
    (left.referenceStart >= right.referenceStart && !isLeftTruncated) ||
    (right.referenceEnd <= left.referenceEnd && !isRightTruncated)
  );
}

/** On a circle, a read across a long duplication also fits the deletion of everything else. */
function deletesMostOfCircle(
  { left, right }: Junction,
  { sequence, circular }: PreparedReference,
): boolean {
  const keptLength = sequence.length - (right.referenceStart - left.referenceEnd);
  return circular && keptLength < Math.min(sequence.length / 2, MINIMUM_PLASMID_LENGTH);
}
