import { scaleProgress, type Task } from '../../tasks/task';
import type { ScoredPath } from '../alignmentPath';
import { narrowToCell, type BandProblem, type MatrixCell } from './bandProblem';
import { fillRows } from './fillRows';
import {
  reserveColumns,
  restoreSnapshot,
  snapshotLastRow,
  UNREACHABLE_SCORE,
  type RowSnapshot,
  type ScoreRows,
} from './scoreRows';
import { isTracebackComplete, traceStoredRows, type Traceback } from './traceback';

/**
 * Returns the best path within `problem.diagonals`, or null when none reaches `minimumScore`.
 * `rows` is working memory. Rows that do not fit in it are computed again for the traceback.
 */
export function* alignBand(problem: BandProblem, rows: ScoreRows): Task<ScoredPath | null> {
  const { readMasks, referenceMasks, referenceRange, diagonals } = problem;
  const windowStart = Math.max(referenceRange.start, diagonals.start);
  const windowEnd = Math.min(referenceRange.end, readMasks.length + diagonals.end - 1);
  if (windowStart >= windowEnd) return null;
  const windowProblem = {
    ...problem,
    referenceMasks: referenceMasks.subarray(windowStart, windowEnd),
    referenceRange: { start: 0, end: windowEnd - windowStart },
    diagonals: { start: diagonals.start - windowStart, end: diagonals.end - windowStart },
  };

  reserveColumns(rows, windowEnd - windowStart);
  const snapshots = [createBoundaryRow(windowProblem)];
  const end = yield* fillFromSnapshot(windowProblem, rows, snapshots, readMasks.length);
  if (end.score < problem.minimumScore) return null;

  const traceback: Traceback = { ...end, isInsideInsertion: false, runs: [] };
  while (!isTracebackComplete(windowProblem, traceback)) {
    if (traceback.row <= rows.firstRow) {
      while (snapshots[snapshots.length - 1].row >= traceback.row) snapshots.pop();
      const narrowProblem = narrowToCell(windowProblem, traceback);
      yield* scaleProgress(fillFromSnapshot(narrowProblem, rows, snapshots, traceback.row), 1, 1);
    }
    traceStoredRows(windowProblem, rows, traceback);
  }
  return {
    score: end.score,
    readStart: traceback.row,
    readEnd: end.row,
    referenceStart: windowStart + traceback.column,
    referenceEnd: windowStart + end.column,
    runs: traceback.runs.reverse(),
  };
}

/** Returns the first row that meets the band. A path may start at any of its cells. */
function createBoundaryRow({ diagonals, referenceMasks }: BandProblem): RowSnapshot {
  const row = Math.max(0, 1 - diagonals.end);
  const cellCount = Math.min(row + diagonals.end, referenceMasks.length + 1);
  return {
    row,
    liveStart: 0,
    scores: new Int32Array(cellCount),
    insertionScores: new Int32Array(cellCount).fill(UNREACHABLE_SCORE),
  };
}

/**
 * Computes the rows from the last snapshot to `targetRow`, and returns the best end among them.
 * Once rows are being discarded, it adds a snapshot each time the distance left has halved, so the
 * number of snapshots is logarithmic in the read's length.
 */
function* fillFromSnapshot(
  problem: BandProblem,
  rows: ScoreRows,
  snapshots: RowSnapshot[],
  targetRow: number,
): Task<MatrixCell> {
  const bestEnd = { row: 0, column: 0, score: 0 };
  restoreSnapshot(rows, cropSnapshot(snapshots[snapshots.length - 1], problem));
  while (rows.lastRow < targetRow && rows.liveStarts[rows.lastRow] < rows.liveEnds[rows.lastRow]) {
    const snapshotRow = snapshots[snapshots.length - 1].row;
    if (rows.firstRow > snapshotRow && rows.lastRow >= (snapshotRow + targetRow) / 2) {
      snapshots.push(snapshotLastRow(rows));
    }
    fillRows(problem, rows, targetRow, bestEnd);
    yield rows.lastRow / targetRow;
  }
  return bestEnd;
}

/** Returns the part of `snapshot` in the band, or the boundary row of a band that starts later. */
function cropSnapshot(snapshot: RowSnapshot, problem: BandProblem): RowSnapshot {
  const { row, liveStart } = snapshot;
  const { diagonals } = problem;
  if (row + diagonals.end <= 0) return createBoundaryRow(problem);
  const start = Math.max(0, row + diagonals.start - liveStart);
  const end = row + diagonals.end - liveStart;
  return {
    row,
    liveStart: liveStart + start,
    scores: snapshot.scores.subarray(start, end),
    insertionScores: snapshot.insertionScores.subarray(start, end),
  };
}
