import { containsIndex, type IndexRange } from '../../sequence/indexRange';
import { BEST_SCORE_BY_MASK } from '../baseMasks';
import { AMBIGUOUS_SCORE, MATCH_SCORE, MISMATCH_SCORE } from '../scoring';
import { SEED_LENGTH, type Seed, type SeededStrand } from './seeds';
import type { WordIndex } from './wordIndex';

/** A path may begin inside one seed and end inside another, which costs it less than a mismatch. */
const CLIPPED_SEED_COUNT = 2;
const CLIPPED_SEED_SCORE = (SEED_LENGTH - 1) * MATCH_SCORE;

/** Returns the least that a path loses by crossing a seed anywhere but at one of its hits. */
function getMissedSeedLoss(index: WordIndex): number {
  return MATCH_SCORE - (index.hasAmbiguityCodes ? AMBIGUOUS_SCORE : MISMATCH_SCORE);
}

export function listMissedSeeds(strand: SeededStrand, diagonals: IndexRange): Seed[] {
  const isInBand = (diagonal: number) => containsIndex(diagonals, diagonal);
  return strand.seeds.filter(seed => !seed.hitDiagonals.some(isInBand));
}

/** Returns an upper bound on the score of a path that misses `missedSeedCount` seeds. */
export function computeScoreBound(
  strand: SeededStrand,
  index: WordIndex,
  missedSeedCount: number,
): number {
  const crossedSeedCount = Math.max(0, missedSeedCount - CLIPPED_SEED_COUNT);
  return strand.perfectScore - crossedSeedCount * getMissedSeedLoss(index);
}

/** Computes `BandProblem.remainingBounds` for a band in which `missedSeeds` have no hit. */
export function computeRemainingBounds(
  { masks }: SeededStrand,
  index: WordIndex,
  missedSeeds: readonly Seed[],
): Int32Array {
  const loss = getMissedSeedLoss(index);
  const bounds = new Int32Array(masks.length + 1);
  let row = masks.length;
  let gain = 0;
  let bound = 0;
  for (let seedIndex = missedSeeds.length - 1; row > 0; seedIndex--) {
    const seedStart = seedIndex >= 0 ? missedSeeds[seedIndex].readStart : 0;
    while (row > seedStart) {
      gain += BEST_SCORE_BY_MASK[masks[--row]];
      if (gain > bound) bound = gain;
      bounds[row] = bound;
    }
    // From an earlier row, a path either crosses this seed at a loss or ends inside it.
    gain = Math.max(gain - loss, CLIPPED_SEED_SCORE);
  }
  return bounds;
}
