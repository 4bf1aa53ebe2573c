import type { PathOperation, PathRun } from '../alignmentPath';
import { PAIR_SCORES } from '../baseMasks';
import { GAP_EXTEND_SCORE, GAP_OPEN_SCORE, scoreGap } from '../scoring';
import type { BandProblem, MatrixCell } from './bandProblem';
import { getCellScore, type ScoreRows } from './scoreRows';

/** A path followed backwards as far as one cell. `score` is that of the part still to follow. */
export interface Traceback extends MatrixCell {
  isInsideInsertion: boolean;
  /** Last run first. */
  runs: PathRun[];
}

export function isTracebackComplete(problem: BandProblem, traceback: Traceback): boolean {
  if (problem.mode === 'local') return traceback.score === 0;
  return traceback.row === 0 || traceback.column === 0;
}

/**
 * Follows the path back through the stored rows, deriving each move from the scores. Of equal moves
 * it takes a pair, then the shortest deletion, then the shortest insertion, so gaps end up leftmost.
 */
export function traceStoredRows(problem: BandProblem, rows: ScoreRows, traceback: Traceback): void {
  while (traceback.row > rows.firstRow && !isTracebackComplete(problem, traceback)) {
    const hasMoved =
      !traceback.isInsideInsertion &&
      (tracePairs(problem, rows, traceback) || traceDeletion(rows, traceback));
    if (!hasMoved) traceInsertedBase(rows, traceback);
  }
}

function tracePairs(problem: BandProblem, rows: ScoreRows, traceback: Traceback): boolean {
  const { readMasks, referenceMasks } = problem;
  const isLocal = problem.mode === 'local';
  let { row, column, score } = traceback;
  while (row > rows.firstRow && column > 0 && !(isLocal && score === 0)) {
    const previousScore = score - PAIR_SCORES[readMasks[row - 1]][referenceMasks[column - 1]];
    if (getCellScore(rows, row - 1, column - 1) !== previousScore) break;
    score = previousScore;
    row--;
    column--;
  }
  if (row === traceback.row) return false;
  appendRun(traceback.runs, 'pair', traceback.row - row);
  Object.assign(traceback, { row, column, score });
  return true;
}

function traceDeletion(rows: ScoreRows, traceback: Traceback): boolean {
  const { row, column, score } = traceback;
  for (let length = 1; column - length >= rows.liveStarts[row]; length++) {
    const previousScore = score - scoreGap(length);
    if (getCellScore(rows, row, column - length) === previousScore) {
      appendRun(traceback.runs, 'del', length);
      traceback.column -= length;
      traceback.score = previousScore;
      return true;
    }
  }
  return false;
}

function traceInsertedBase(rows: ScoreRows, traceback: Traceback): void {
  appendRun(traceback.runs, 'ins', 1);
  traceback.row--;
  traceback.score -= GAP_EXTEND_SCORE;
  const scoreBeforeGap = traceback.score - GAP_OPEN_SCORE;
  traceback.isInsideInsertion =
    getCellScore(rows, traceback.row, traceback.column) !== scoreBeforeGap;
  if (!traceback.isInsideInsertion) traceback.score = scoreBeforeGap;
}

function appendRun(runs: PathRun[], operation: PathOperation, length: number): void {
  const lastRun = runs[runs.length - 1];
  if (lastRun?.operation === operation) lastRun.length += length;
  else runs.push({ operation, length });
}
