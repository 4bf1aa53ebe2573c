import { BEST_SCORE_BY_MASK, PAIR_SCORES } from '../baseMasks';
import { UNREACHABLE_SCORE } from '../matrix/scoreRows';
import { GAP_EXTEND_SCORE, MATCH_SCORE, scoreGap } from '../scoring';
import type { SeededStrand } from './seeds';
import { SYMBOL_MASKS } from './wordIndex';

/** Net scores are integers in units of 1/SCORE_SCALE of a point. */
const SCORE_SCALE = 1024;
const OPEN_SCORE = scoreGap(1) * SCORE_SCALE;
const EXTEND_SCORE = GAP_EXTEND_SCORE * SCORE_SCALE;

/** An anchor is worth this many more matches than the longest run that chance gives. */
const ANCHOR_EXTRA_LENGTH = 4;

/**
 * Sparse columns of a score matrix in which every unambiguous read base pays a fixed cost. Only
 * cells with a positive net score are stored. Each column has a slot of `slotSize` entries.
 */
export interface NetScoreColumns {
  /** Some part of every path that reaches the minimum score nets this much. */
  anchorScore: number;
  /** By reference symbol and read index, the net score of a pair. */
  pairScores: Int32Array[];
  /** By read index, the net score of using that base, before its column's own score. */
  baseScores: Int32Array;
  slotSize: number;
  cellCounts: Int32Array;
  rows: Int32Array;
  scores: Int32Array;
  deletionScores: Int32Array;
  /** True when a cell of the column computed last reached `anchorScore`. */
  hasAnchor: boolean;
}

/** Slot 0 holds the column before any reference base, where a path may start on every row. */
export function createNetScoreColumns(
  { masks, perfectScore }: SeededStrand,
  referenceLength: number,
  minimumScore: number,
  slotCount: number,
): NetScoreColumns {
  const baseCount = perfectScore / MATCH_SCORE;
  const anchorLength = Math.ceil(Math.log2(baseCount * referenceLength) / 2) + ANCHOR_EXTRA_LENGTH;
  const spareScore = minimumScore - anchorLength * MATCH_SCORE;
  // The extra base keeps the cost under a match's score when only a perfect path will do.
  const scoreRate = spareScore > 0 ? spareScore / (baseCount - anchorLength + 1) : 0;
  const baseCost = Math.floor(scoreRate * SCORE_SCALE);
  const baseScoreByMask = BEST_SCORE_BY_MASK.map(bestScore => (bestScore > 0 ? -baseCost : 0));

  const slotSize = masks.length + 1;
  const cellCounts = new Int32Array(slotCount);
  const rows = new Int32Array(slotCount * slotSize);
  cellCounts[0] = masks.length;
  for (let row = 0; row < masks.length; row++) rows[row] = row;
  return {
    anchorScore: minimumScore * SCORE_SCALE - baseCount * baseCost,
    pairScores: SYMBOL_MASKS.map(symbolMask =>
      mapMasks(
        masks,
        PAIR_SCORES[symbolMask].map((score, mask) => score * SCORE_SCALE + baseScoreByMask[mask]),
      ),
    ),
    baseScores: mapMasks(masks, baseScoreByMask),
    slotSize,
    cellCounts,
    rows,
    scores: new Int32Array(rows.length),
    deletionScores: new Int32Array(rows.length),
    hasAnchor: false,
  };
}

/** The extra last entry stops a path from running past the end of the read. */
function mapMasks(masks: Uint8Array, scoreByMask: readonly number[]): Int32Array {
  const { length } = masks;
  const scores = new Int32Array(length + 1);
  for (let index = 0; index < length; index++) scores[index] = scoreByMask[masks[index]];
  scores[length] = UNREACHABLE_SCORE;
  return scores;
}

/** Gotoh's recurrence for the column after `sourceSlot`. Returns the number of cells it stored. */
export function advanceColumn(
  columns: NetScoreColumns,
  sourceSlot: number,
  targetSlot: number,
  symbol: number,
): number {
  const { rows, scores, deletionScores, baseScores, anchorScore, slotSize } = columns;
  const pairScores = columns.pairScores[symbol];
  const openScore = OPEN_SCORE;
  const extendScore = EXTEND_SCORE;
  let source = sourceSlot * slotSize;
  const sourceEnd = source + columns.cellCounts[sourceSlot];
  const targetStart = targetSlot * slotSize;
  let target = targetStart;
  columns.hasAnchor = false;

  while (source < sourceEnd) {
    // One stretch of consecutive rows, which lasts while a pair or an insertion reaches the next.
    let row = rows[source];
    let hasSourceCell = true;
    let score = 0;
    let insertionScore = 0;
    for (;;) {
      let pairScore = 0;
      let deletionScore = 0;
      if (hasSourceCell) {
        const sourceScore = scores[source];
        pairScore = sourceScore + pairScores[row];
        // A deletion's score is at most its cell's, so a low cell has none to extend.
        if (sourceScore + extendScore > 0) {
          deletionScore = deletionScores[source] + extendScore;
          if (sourceScore + openScore > deletionScore) deletionScore = sourceScore + openScore;
          if (deletionScore > score) score = deletionScore;
        }
        source++;
      }
      if (score > 0) {
        if (score >= anchorScore) columns.hasAnchor = true;
        rows[target] = row;
        scores[target] = score;
        deletionScores[target++] = deletionScore;
        insertionScore += extendScore;
        if (score + openScore > insertionScore) insertionScore = score + openScore;
        if (insertionScore > 0) insertionScore += baseScores[row];
      }
      score = pairScore > insertionScore ? pairScore : insertionScore;
      if (score <= 0) break;
      row++;
      hasSourceCell = source < sourceEnd && rows[source] === row;
    }
  }
  columns.cellCounts[targetSlot] = target - targetStart;
  return target - targetStart;
}

export function listColumnRows(
  { rows, cellCounts, slotSize }: NetScoreColumns,
  slot: number,
): Int32Array {
  return rows.subarray(slot * slotSize, slot * slotSize + cellCounts[slot]);
}
