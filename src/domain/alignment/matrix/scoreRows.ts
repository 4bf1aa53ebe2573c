/** Lower than any real score, and far enough from the Int32 limit to take any gap cost. */
export const UNREACHABLE_SCORE = -(2 ** 30);

const INITIAL_CELL_CAPACITY = 2 ** 13;
const CAPACITY_GROWTH_FACTOR = 4;
/** 4 MB of scores. */
const DEFAULT_CELL_LIMIT = 2 ** 20;
/** A row is stored with a spare cell on each side. */
const ROW_PADDING = 2;

/** The live cells of the most recent rows of a score matrix, packed into one buffer. */
export interface ScoreRows {
  /** The best score of a path to (row, column) is `scores[offsets[row] + column]`. */
  scores: Int32Array;
  offsets: Int32Array;
  /** By row, the half-open range of live columns. */
  liveStarts: Int32Array;
  liveEnds: Int32Array;
  /** By column, the best score in `lastRow` of a path that ends in an insertion. */
  insertionScores: Int32Array;
  /** The rows in `scores`, both inclusive. */
  firstRow: number;
  lastRow: number;
  /** The size past which `scores` grows only to hold two rows. */
  cellLimit: number;
}

/** A copy of one row, from which the rows after it can be computed again. */
export interface RowSnapshot {
  row: number;
  liveStart: number;
  scores: Int32Array;
  insertionScores: Int32Array;
}

export function createScoreRows(readLength: number, cellLimit = DEFAULT_CELL_LIMIT): ScoreRows {
  const rowCount = readLength + 1;
  return {
    scores: new Int32Array(Math.min(INITIAL_CELL_CAPACITY, cellLimit)),
    offsets: new Int32Array(rowCount),
    liveStarts: new Int32Array(rowCount),
    liveEnds: new Int32Array(rowCount),
    insertionScores: new Int32Array(0),
    firstRow: 0,
    lastRow: 0,
    cellLimit,
  };
}

export function reserveColumns(rows: ScoreRows, referenceLength: number): void {
  const capacity = referenceLength + ROW_PADDING;
  if (rows.insertionScores.length < capacity) rows.insertionScores = new Int32Array(capacity);
}

export function getCellScore(rows: ScoreRows, row: number, column: number): number {
  const isLive = column >= rows.liveStarts[row] && column < rows.liveEnds[row];
  return isLive ? rows.scores[rows.offsets[row] + column] : UNREACHABLE_SCORE;
}

export function snapshotLastRow(rows: ScoreRows): RowSnapshot {
  const row = rows.lastRow;
  const liveStart = rows.liveStarts[row];
  const liveEnd = rows.liveEnds[row];
  return {
    row,
    liveStart,
    scores: rows.scores.slice(rows.offsets[row] + liveStart, rows.offsets[row] + liveEnd),
    insertionScores: rows.insertionScores.slice(liveStart, liveEnd),
  };
}

/** Makes `snapshot` the only stored row. */
export function restoreSnapshot(rows: ScoreRows, snapshot: RowSnapshot): void {
  const { row, liveStart, scores } = snapshot;
  growBuffer(rows, scores.length + ROW_PADDING);
  rows.scores.set(scores, 1);
  rows.insertionScores.set(snapshot.insertionScores, liveStart);
  rows.offsets[row] = 1 - liveStart;
  rows.liveStarts[row] = liveStart;
  rows.liveEnds[row] = liveStart + scores.length;
  rows.firstRow = rows.lastRow = row;
}

/**
 * Makes room for another row of `rowWidth` cells: in a larger buffer while the limit allows,
 * and otherwise by discarding all rows but the last.
 */
export function reserveRow(rows: ScoreRows, rowWidth: number): void {
  const { scores, offsets, lastRow } = rows;
  const lastRowStart = offsets[lastRow] + rows.liveStarts[lastRow];
  const lastRowEnd = offsets[lastRow] + rows.liveEnds[lastRow];
  const additionalCount = rowWidth + ROW_PADDING;
  if (lastRowEnd + additionalCount <= Math.max(rows.cellLimit, scores.length)) {
    growBuffer(rows, lastRowEnd + additionalCount);
    return;
  }
  scores.set(scores.subarray(lastRowStart, lastRowEnd), 1);
  offsets[lastRow] = 1 - rows.liveStarts[lastRow];
  rows.firstRow = lastRow;
  growBuffer(rows, 1 + lastRowEnd - lastRowStart + additionalCount);
}

/** Returns the largest buffer index at which a row may end if one of `rowWidth` is to follow. */
export function getFillLimit(rows: ScoreRows, rowWidth: number): number {
  return rows.scores.length - rowWidth - ROW_PADDING;
}

function growBuffer(rows: ScoreRows, minimumCapacity: number): void {
  const { scores, cellLimit } = rows;
  if (scores.length >= minimumCapacity) return;
  const grownCapacity = Math.min(scores.length * CAPACITY_GROWTH_FACTOR, cellLimit);
  rows.scores = new Int32Array(Math.max(minimumCapacity, grownCapacity));
  rows.scores.set(scores);
}
