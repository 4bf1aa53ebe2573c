import type { IndexRange } from '../../sequence/indexRange';
import { GAP_EXTEND_SCORE, GAP_OPEN_SCORE, MATCH_SCORE } from '../scoring';

/** 'overlap' starts on the first row or column and ends on the last row or column. */
export type AlignmentMode = 'local' | 'overlap';

/**
 * A part of the score matrix to search. The cell at (row, column) follows `row` read bases and
 * `column` reference bases, and lies on the diagonal `column - row`.
 */
export interface BandProblem {
  mode: AlignmentMode;
  readMasks: Uint8Array;
  referenceMasks: Uint8Array;
  /** The part of `referenceMasks` that a path may use. */
  referenceRange: IndexRange;
  diagonals: IndexRange;
  /** Positive. Paths that score less are not found. */
  minimumScore: number;
  /** By row, an upper bound on what a path can still gain. It never rises from row to row. */
  remainingBounds: Int32Array;
}

export interface MatrixCell {
  row: number;
  column: number;
  score: number;
}

/** Returns the length of the longest gap that costs at most `spareScore`. */
export function getLongestGap(spareScore: number): number {
  return Math.max(0, Math.floor((spareScore + GAP_OPEN_SCORE) / -GAP_EXTEND_SCORE));
}

/** Returns the band that gaps costing at most `spareScore` can reach from `diagonal`. */
export function widenDiagonal(diagonal: number, spareScore: number): IndexRange {
  const gapLength = getLongestGap(spareScore);
  return { start: diagonal - gapLength, end: diagonal + gapLength + 1 };
}

/** Keeps only the diagonals from which a path can arrive at `cell` with its score. */
export function narrowToCell(
  problem: BandProblem,
  { row, column, score }: MatrixCell,
): BandProblem {
  const reach = widenDiagonal(column - row, row * MATCH_SCORE - score);
  return {
    ...problem,
    diagonals: {
      start: Math.max(reach.start, problem.diagonals.start),
      end: Math.min(reach.end, problem.diagonals.end),
    },
  };
}
