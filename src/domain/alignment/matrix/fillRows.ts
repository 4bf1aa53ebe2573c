import { getRangeLength } from '../../sequence/indexRange';
import { PAIR_SCORES } from '../baseMasks';
import { GAP_EXTEND_SCORE, MATCH_SCORE, scoreGap } from '../scoring';
import type { BandProblem, MatrixCell } from './bandProblem';
import { getFillLimit, reserveRow, UNREACHABLE_SCORE, type ScoreRows } from './scoreRows';

const CELLS_PER_STEP = 10_000;

/**
 * Gotoh's recurrence over live cells: those from which `minimumScore` can still be reached. Appends
 * one step's worth of rows, up to `targetRow`, and updates `bestEnd`.
 *
 * This is one function because a good read has only a few live cells a row, and a call for each row
 * would cost more on Hermes than those cells do.
 */
export function fillRows(
  problem: BandProblem,
  rows: ScoreRows,
  targetRow: number,
  bestEnd: MatrixCell,
): void {
  const { readMasks, referenceMasks, diagonals, minimumScore, remainingBounds } = problem;
  const lastColumn = referenceMasks.length;
  const finalRow = readMasks.length;
  const rowWidth = Math.min(getRangeLength(diagonals), lastColumn + 1);
  reserveRow(rows, rowWidth);

  const { scores, insertionScores, offsets, liveStarts, liveEnds } = rows;
  const isLocal = problem.mode === 'local';
  const unreachable = UNREACHABLE_SCORE;
  const restartScore = isLocal ? 0 : unreachable;
  const matchScore = MATCH_SCORE;
  const extendScore = GAP_EXTEND_SCORE;
  const openScore = scoreGap(1);
  // What a cell in column 0 needs if the rest of the reference matches. Each column adds a match.
  const columnLiveScore = minimumScore - lastColumn * matchScore;

  let row = rows.lastRow;
  let offset = offsets[row];
  let start = liveStarts[row];
  let end = liveEnds[row];
  const fillLimit = Math.min(getFillLimit(rows, rowWidth), offset + end + CELLS_PER_STEP);

  while (row < targetRow && start < end && offset + end <= fillLimit) {
    const pairScores = PAIR_SCORES[readMasks[row]];
    const aboveOffset = offset;
    scores[aboveOffset + start - 1] = unreachable;
    scores[aboveOffset + end] = unreachable;
    insertionScores[end] = unreachable;

    row++;
    if (start < row + diagonals.start) start++;
    offset = aboveOffset + end + 1 - start;
    const columnLimit = row + diagonals.end <= lastColumn ? row + diagonals.end : lastColumn + 1;
    if (end < columnLimit) end++;

    let column = start;
    let deletionScore = unreachable;
    if (column === 0) {
      scores[offset + column++] = 0;
      deletionScore = openScore;
    }
    let diagonalScore = scores[aboveOffset + column - 1];
    let rowBestScore = 0;
    let rowBestColumn = 0;
    for (; column < end; column++) {
      const aboveScore = scores[aboveOffset + column];
      let insertionScore = insertionScores[column] + extendScore;
      if (aboveScore + openScore > insertionScore) insertionScore = aboveScore + openScore;
      insertionScores[column] = insertionScore;

      let score = diagonalScore + pairScores[referenceMasks[column - 1]];
      if (insertionScore > score) score = insertionScore;
      if (deletionScore > score) score = deletionScore;
      if (restartScore > score) score = restartScore;
      scores[offset + column] = score;
      if (score > rowBestScore) {
        rowBestScore = score;
        rowBestColumn = column;
      }

      deletionScore += extendScore;
      if (score + openScore > deletionScore) deletionScore = score + openScore;
      diagonalScore = aboveScore;
    }

    // Beyond the row above, only a deletion reaches a cell.
    const rowLiveScore = minimumScore - remainingBounds[row];
    for (; end < columnLimit; end++) {
      if (deletionScore < rowLiveScore || deletionScore < columnLiveScore + end * matchScore) break;
      scores[offset + end] = deletionScore > restartScore ? deletionScore : restartScore;
      insertionScores[end] = unreachable;
      deletionScore += extendScore;
    }

    if (!isLocal && row < finalRow) {
      rowBestScore = end > lastColumn ? scores[offset + lastColumn] : 0;
      rowBestColumn = lastColumn;
    }
    if (rowBestScore >= minimumScore) updateBestEnd(bestEnd, row, rowBestColumn, rowBestScore);

    // Drop the dead cells at both ends.
    for (; start < end; start++) {
      const score = scores[offset + start];
      if (score >= rowLiveScore && score >= columnLiveScore + start * matchScore) break;
    }
    for (; end > start; end--) {
      const score = scores[offset + end - 1];
      if (score >= rowLiveScore && score >= columnLiveScore + (end - 1) * matchScore) break;
    }
    offsets[row] = offset;
    liveStarts[row] = start;
    liveEnds[row] = end;
  }
  rows.lastRow = row;
}

/** Of equal scores, the lowest column wins, and then the lowest row, which is seen first. */
function updateBestEnd(bestEnd: MatrixCell, row: number, column: number, score: number): void {
  if (score > bestEnd.score || (score === bestEnd.score && column < bestEnd.column)) {
    bestEnd.row = row;
    bestEnd.column = column;
    bestEnd.score = score;
  }
}
