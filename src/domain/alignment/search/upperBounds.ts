import { containsIndex, type IndexRange } from '../../sequence/indexRange';
import { BEST_SCORE_BY_MASK } from '../baseMasks';
import { AMBIGUOUS_SCORE, MATCH_SCORE, MISMATCH_SCORE } from '../scoring';
import type { Seed, SeededStrand } from './seeds';
import type { WordIndex } from './wordIndex';

/** A path that crosses a seed anywhere but at one of its hits loses at least a mismatch there. */
export const MISSED_SEED_LOSS = MATCH_SCORE - MISMATCH_SCORE;
/** Each ambiguity code in the reference can make one such loss this much smaller. */
const AMBIGUITY_DISCOUNT = AMBIGUOUS_SCORE - MISMATCH_SCORE;
/** A path may begin inside one seed and end inside another, and so cross neither. */
const CLIPPED_SEED_COUNT = 2;

export function listMissedSeeds(strand: SeededStrand, diagonals: IndexRange): Seed[] {
  const isInBand = (diagonal: number) => containsIndex(diagonals, diagonal);
  return strand.seeds.filter(seed => !seed.hitDiagonals.some(isInBand));
}

function computeLeastLoss(index: WordIndex, crossedSeedCount: number): number {
  const seedCount = Math.max(0, crossedSeedCount);
  return (
    seedCount * MISSED_SEED_LOSS -
    Math.min(seedCount, index.ambiguityCodeCount) * AMBIGUITY_DISCOUNT
  );
}

/** Returns an upper bound on the score of a path that misses `missedSeedCount` seeds. */
export function computeScoreBound(
  strand: SeededStrand,
  index: WordIndex,
  missedSeedCount: number,
): number {
  return strand.perfectScore - computeLeastLoss(index, missedSeedCount - CLIPPED_SEED_COUNT);
}

/** Computes `BandProblem.remainingBounds` for a band in which `missedSeeds` have no hit. */
export function computeRemainingBounds(
  { masks, seedLength }: SeededStrand,
  index: WordIndex,
  missedSeeds: readonly Seed[],
): Int32Array {
  const bounds = new Int32Array(masks.length + 1);
  let row = masks.length;
  let perfectGain = 0;
  let bound = 0;
  let crossedSeedCount = 0;
  for (let seedIndex = missedSeeds.length - 1; row > 0; seedIndex--) {
    const seedStart = seedIndex >= 0 ? missedSeeds[seedIndex].readStart : 0;
    const loss = computeLeastLoss(index, crossedSeedCount);
    while (row > seedStart) {
      perfectGain += BEST_SCORE_BY_MASK[masks[--row]];
      if (perfectGain - loss > bound) bound = perfectGain - loss;
      bounds[row] = bound;
    }
    // At the very end of the read, stopping inside the seed costs less than crossing it.
    if (perfectGain - seedLength * MATCH_SCORE >= MISSED_SEED_LOSS) crossedSeedCount++;
  }
  return bounds;
}
