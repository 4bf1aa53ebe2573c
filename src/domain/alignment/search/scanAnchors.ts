import { getRangeLength } from '../../sequence/indexRange';
import type { Task } from '../../tasks/task';
import { MATCH_SCORE } from '../scoring';
import {
  advanceColumn,
  createNetScoreColumns,
  listColumnRows,
  type NetScoreColumns,
} from './netScoreColumns';
import type { SearchTarget } from './searchTarget';
import type { SeededStrand } from './seeds';
import { SYMBOL_BY_MASK, SYMBOL_COUNT } from './wordIndex';

const CELLS_PER_STEP = 3000;
/** More anchors than this could not be merged into bands within one step. */
const MAXIMUM_ANCHOR_COUNT = 4000;

/** The scan's budget as shares of the whole matrix: one from the start, one that progress earns. */
const INITIAL_BUDGET_SHARE = 1 / 64;
const EARNED_BUDGET_SHARE = 1 / 3;

/** A depth-first walk over the word index as a trie. */
interface Scan {
  target: SearchTarget;
  columns: NetScoreColumns;
  /** The next node: the words that share their first `depth` symbols with `word`. */
  word: number;
  depth: number;
  /** By depth, the number of words under a node. */
  wordCounts: number[];
  /** The index entries of the current leaf that are still to follow. */
  entry: number;
  entryEnd: number;
  /** How far the current entry has been followed past its word, and the slot of that column. */
  followedLength: number;
  slot: number;
  visitedCellCount: number;
  anchorDiagonals: Set<number>;
}

/**
 * Finds diagonals such that every path that scores `minimumScore` touches one of them. Returns null
 * when filling the whole matrix is cheaper, as it is for a repeat against a repeat.
 */
export function* scanAnchors(
  strand: SeededStrand,
  target: SearchTarget,
  minimumScore: number,
): Task<Set<number> | null> {
  const { wordLength, bucketStarts, positions } = target.index;
  // An anchor within one word would have no single reference position.
  if (minimumScore <= wordLength * MATCH_SCORE) return null;

  const scan: Scan = {
    target,
    columns: createNetScoreColumns(strand, positions.length, minimumScore, wordLength + 3),
    word: 0,
    depth: 1,
    wordCounts: Array.from(
      { length: wordLength + 1 },
      (_, depth) => SYMBOL_COUNT ** (wordLength - depth),
    ),
    entry: 0,
    entryEnd: 0,
    followedLength: 0,
    slot: wordLength,
    visitedCellCount: 0,
    anchorDiagonals: new Set(),
  };
  const matrixCellCount = strand.masks.length * getRangeLength(target.range);
  while (continueScan(scan)) {
    const fraction = (bucketStarts[scan.word] - (scan.entryEnd - scan.entry)) / positions.length;
    const budgetShare = INITIAL_BUDGET_SHARE + EARNED_BUDGET_SHARE * fraction;
    if (scan.visitedCellCount > matrixCellCount * budgetShare) return null;
    if (scan.anchorDiagonals.size > MAXIMUM_ANCHOR_COUNT) return null;
    yield fraction;
  }
  return scan.anchorDiagonals;
}

/** Does one step's worth of the scan. Returns false once it is complete. */
function continueScan(scan: Scan): boolean {
  const cellLimit = scan.visitedCellCount + CELLS_PER_STEP;
  const wordCount = scan.wordCounts[0];
  while (scan.visitedCellCount < cellLimit) {
    if (scan.entry < scan.entryEnd) followOccurrence(scan);
    else if (scan.word < wordCount) visitNode(scan);
    else return false;
  }
  return true;
}

/** Computes the node's column in the slot of its depth, and descends only if it has any cell. */
function visitNode(scan: Scan): void {
  const { columns, word, depth, wordCounts } = scan;
  const { bucketStarts, wordLength } = scan.target.index;
  const nextWord = word + wordCounts[depth];
  if (bucketStarts[word] < bucketStarts[nextWord]) {
    const symbol = (word / wordCounts[depth]) % SYMBOL_COUNT;
    scan.visitedCellCount += columns.cellCounts[depth - 1];
    if (advanceColumn(columns, depth - 1, depth, symbol) > 0) {
      if (depth < wordLength) {
        scan.depth++;
        return;
      }
      scan.entry = bucketStarts[word];
      scan.entryEnd = bucketStarts[nextWord];
    }
  }
  scan.word = nextWord;
  while (scan.depth > 1 && nextWord % wordCounts[scan.depth - 1] === 0) scan.depth--;
}

/** Continues from a leaf's column along the reference, in two spare slots, for at most one step. */
function followOccurrence(scan: Scan): void {
  const { columns, anchorDiagonals } = scan;
  const { index, range } = scan.target;
  const { masks, wordLength } = index;
  const position = index.positions[scan.entry];
  let { slot } = scan;
  let column = position + wordLength + scan.followedLength;
  let cellCount = position >= range.start ? columns.cellCounts[slot] : 0;
  let visitedCellCount = 1;

  while (cellCount > 0 && column < range.end && visitedCellCount < CELLS_PER_STEP) {
    const nextSlot = slot === wordLength + 1 ? wordLength + 2 : wordLength + 1;
    visitedCellCount += cellCount;
    cellCount = advanceColumn(columns, slot, nextSlot, SYMBOL_BY_MASK[masks[column++]]);
    slot = nextSlot;
    if (columns.hasAnchor) {
      // Stopping abandons the other cells, so their diagonals must be reported too.
      for (const row of listColumnRows(columns, slot)) anchorDiagonals.add(column - row);
      cellCount = 0;
    } else if (cellCount === 1) {
      const row = columns.rows[slot * columns.slotSize];
      if (anchorDiagonals.has(column - row)) cellCount = 0;
    }
  }

  const isComplete = cellCount === 0 || column >= range.end;
  if (isComplete) scan.entry++;
  scan.followedLength = isComplete ? 0 : column - position - wordLength;
  scan.slot = isComplete ? wordLength : slot;
  scan.visitedCellCount += visitedCellCount;
}
