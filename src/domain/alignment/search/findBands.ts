import { mergeRanges, type IndexRange } from '../../sequence/indexRange';
import type { Task } from '../../tasks/task';
import { widenDiagonal } from '../matrix/bandProblem';
import { MATCH_SCORE, scoreGap } from '../scoring';
import { scanAnchors } from './scanAnchors';
import type { SearchTarget } from './searchTarget';
import type { SeededStrand } from './seeds';
import { computeScoreBound, MISSED_SEED_LOSS } from './upperBounds';

/** A diagonal that some paths touch, and their maximum distance from it. */
interface Anchor {
  diagonal: number;
  maximumShift: number;
}

/** Returns disjoint bands of diagonals. Each path that scores `minimumScore` lies within one. */
export function* findBands(
  strand: SeededStrand,
  target: SearchTarget,
  minimumScore: number,
): Task<IndexRange[]> {
  const { masks, perfectScore } = strand;
  const { start, end } = target.range;
  if (perfectScore < minimumScore) return [];

  let anchors = selectSeedAnchors(strand, target, minimumScore);
  if (!anchors) {
    const diagonals = yield* scanAnchors(strand, target, minimumScore);
    if (!diagonals) return [{ start: start - masks.length, end: end + 1 }];
    anchors = Array.from(diagonals, diagonal => ({ diagonal, maximumShift: Infinity }));
  }

  const bands: IndexRange[] = [];
  for (const { diagonal, maximumShift } of anchors) {
    // A path that touches a diagonal has no more pairs than that diagonal has.
    const pairCount = Math.min(masks.length, end - diagonal) - Math.max(0, start - diagonal);
    const spareScore = Math.min(perfectScore, pairCount * MATCH_SCORE) - minimumScore;
    if (spareScore >= 0)
      bands.push(widenDiagonal(diagonal, Math.min(spareScore, -scoreGap(maximumShift))));
  }
  return mergeRanges(bands);
}

/**
 * Assigns each path that scores `minimumScore` to the largest group in which it has a seed hit.
 * Returns null when such a path needs no hit at all.
 */
function selectSeedAnchors(
  strand: SeededStrand,
  { index }: SearchTarget,
  minimumScore: number,
): Anchor[] | null {
  const scoreWithoutHits = computeScoreBound(strand, index, strand.seeds.length);
  if (scoreWithoutHits >= minimumScore) return null;

  let remainingHitCount = strand.hitGroups.reduce((sum, group) => sum + group.readStarts.length, 0);
  const anchors: Anchor[] = [];
  for (const { diagonal, readStarts } of strand.hitGroups) {
    const surplus = scoreWithoutHits + remainingHitCount * MISSED_SEED_LOSS - minimumScore;
    if (surplus < 0) break;
    // Each base of a gap costs at least one point beyond the loss of the seeds that the gap breaks.
    anchors.push({ diagonal, maximumShift: surplus });
    remainingHitCount -= readStarts.length;
  }
  return anchors;
}
