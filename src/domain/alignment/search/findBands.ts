import { mergeRanges } from '../../reference/referenceRanges';
import type { IndexRange } from '../../sequence/indexRange';
import type { Task } from '../../tasks/task';
import { widenDiagonal } from '../matrix/bandProblem';
import { MATCH_SCORE } from '../scoring';
import { scanAnchors } from './scanAnchors';
import type { SearchTarget } from './searchTarget';
import type { SeededStrand } from './seeds';
import { computeScoreBound, MISSED_SEED_LOSS } from './upperBounds';

/** Returns disjoint bands of diagonals. Each path that scores `minimumScore` lies within one. */
export function* findBands(
  strand: SeededStrand,
  target: SearchTarget,
  minimumScore: number,
): Task<IndexRange[]> {
  const { masks, perfectScore } = strand;
  const { start, end } = target.range;
  if (perfectScore < minimumScore) return [];
  const diagonals =
    selectHitDiagonals(strand, target, minimumScore) ??
    (yield* scanAnchors(strand, target, minimumScore));
  if (!diagonals) return [{ start: start - masks.length, end: end + 1 }];

  const bands: IndexRange[] = [];
  for (const diagonal of diagonals) {
    // A path that touches a diagonal has no more pairs than that diagonal has.
    const pairCount = Math.min(masks.length, end - diagonal) - Math.max(0, start - diagonal);
    const spareScore = Math.min(perfectScore, pairCount * MATCH_SCORE) - minimumScore;
    if (spareScore >= 0) bands.push(widenDiagonal(diagonal, spareScore));
  }
  return mergeRanges(bands);
}

/**
 * Returns diagonals such that every path that scores `minimumScore` has a seed hit on one of them,
 * or null when such a path needs no hit at all.
 */
function selectHitDiagonals(
  strand: SeededStrand,
  { index }: SearchTarget,
  minimumScore: number,
): number[] | null {
  const scoreWithoutHits = computeScoreBound(strand, index, strand.seeds.length);
  const requiredHitCount = Math.ceil((minimumScore - scoreWithoutHits) / MISSED_SEED_LOSS);
  if (requiredHitCount <= 0) return null;

  // The smallest groups are left out for as long as they cannot supply that many hits together.
  let remainingHitCount = strand.hitGroups.reduce((sum, group) => sum + group.readStarts.length, 0);
  const diagonals: number[] = [];
  for (const { diagonal, readStarts } of strand.hitGroups) {
    if (remainingHitCount < requiredHitCount) break;
    diagonals.push(diagonal);
    remainingHitCount -= readStarts.length;
  }
  return diagonals;
}
