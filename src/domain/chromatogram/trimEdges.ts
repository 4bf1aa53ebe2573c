import { clamp } from '../math/clamp';
import type { IndexRange } from '../sequence/indexRange';
import type { ChromatogramLayout } from './chromatogramLayout';
import { findNearestLetter, getSpanOfCalls } from './layoutQueries';

/** Returns the index of the boundary between two calls that is nearest to `x`. */
export function findNearestCallBoundary(layout: ChromatogramLayout, x: number): number {
  const { baseIndex } = findNearestLetter(layout, x);
  const { startX, endX } = getSpanOfCalls(layout, { start: baseIndex, end: baseIndex + 1 });
  const isInLeftHalf = x < (startX + endX) / 2;
  return isInLeftHalf === (layout.orientation === 'fwd') ? baseIndex : baseIndex + 1;
}

/** Moves one edge of a non-empty `keptRange` to `boundary`, retaining at least one call. */
export function moveTrimEdge(
  keptRange: IndexRange,
  edge: keyof IndexRange,
  boundary: number,
  callCount: number,
): IndexRange {
  const { start, end } = keptRange;
  return edge === 'start'
    ? { start: clamp(boundary, 0, end - 1), end }
    : { start, end: clamp(boundary, start + 1, callCount) };
}
