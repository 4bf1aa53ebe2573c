import type { Orientation } from '../sequence/read';
import type { NumberRule } from '../text/parseNumber';
import { compareReadPositions, type ReadPosition } from '../trace/readPosition';
import type { Edit } from './edit';

export interface EditedCalls {
  calls: string;
  /** Sorted by position. The insertions after one call have consecutive offsets from 1. */
  edits: readonly Edit[];
}

/** Left or right on the screen. */
export type StepDirection = 'previous' | 'next';

/** True when a step on the screen goes toward higher positions in the file. */
export function isAscendingStep(direction: StepDirection, orientation: Orientation): boolean {
  return (direction === 'next') === (orientation === 'fwd');
}

export function findEdit(trace: EditedCalls, position: ReadPosition): Edit | undefined {
  return trace.edits.find(edit => compareReadPositions(edit, position) === 0);
}

/** True for each call, deleted or not, and for each inserted base. */
export function hasPosition(trace: EditedCalls, position: ReadPosition): boolean {
  if (position.insertionOffset > 0) return findEdit(trace, position) !== undefined;
  return position.baseIndex >= 0 && position.baseIndex < trace.calls.length;
}

/** Returns the adjacent position on the screen, deleted calls included, or null at either end. */
export function stepPosition(
  trace: EditedCalls,
  position: ReadPosition,
  direction: StepDirection,
  orientation: Orientation,
): ReadPosition | null {
  const adjacent = isAscendingStep(direction, orientation)
    ? getFollowingPosition(trace, position)
    : getPrecedingPosition(trace, position);
  return hasPosition(trace, adjacent) ? adjacent : null;
}

/**
 * Returns the position of a base inserted to the right of `position` on the screen. An insertion
 * is numbered after the call before it, so the result is null before the file's first call.
 */
export function getInsertionPosition(
  trace: EditedCalls,
  position: ReadPosition,
  orientation: Orientation,
): ReadPosition | null {
  const preceding = orientation === 'fwd' ? position : stepPosition(trace, position, 'next', 'rev');
  if (!preceding) return null;
  return { baseIndex: preceding.baseIndex, insertionOffset: preceding.insertionOffset + 1 };
}

/** Returns `position`, or the last position before it when its inserted base has been removed. */
export function clampPosition(trace: EditedCalls, position: ReadPosition): ReadPosition {
  const { baseIndex } = position;
  const insertionOffset = Math.min(position.insertionOffset, countInsertions(trace, baseIndex));
  return { baseIndex, insertionOffset };
}

function getFollowingPosition(trace: EditedCalls, { baseIndex, insertionOffset }: ReadPosition) {
  return insertionOffset < countInsertions(trace, baseIndex)
    ? { baseIndex, insertionOffset: insertionOffset + 1 }
    : { baseIndex: baseIndex + 1, insertionOffset: 0 };
}

function getPrecedingPosition(trace: EditedCalls, { baseIndex, insertionOffset }: ReadPosition) {
  return insertionOffset > 0
    ? { baseIndex, insertionOffset: insertionOffset - 1 }
    : { baseIndex: baseIndex - 1, insertionOffset: countInsertions(trace, baseIndex - 1) };
}

function countInsertions(trace: EditedCalls, baseIndex: number): number {
  return trace.edits.filter(edit => edit.baseIndex === baseIndex && edit.insertionOffset > 0)
    .length;
}

/** The rule for a typed, 1-based position. */
export function getPositionRule(baseCount: number): NumberRule {
  return { minimum: 1, maximum: baseCount, isInteger: true };
}
