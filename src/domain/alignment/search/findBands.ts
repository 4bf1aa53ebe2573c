import type { IndexRange } from '../../sequence/indexRange';
import type { Task } from '../../tasks/task';
import { widenDiagonals } from '../matrix/bandProblem';
import { scanAnchors } from './scanAnchors';
import type { SearchTarget } from './searchTarget';
import type { SeededStrand } from './seeds';
import { computeScoreBound } from './upperBounds';

/** Returns disjoint bands of diagonals. Each path that scores `minimumScore` lies within one. */
export function* findBands(
  strand: SeededStrand,
  target: SearchTarget,
  minimumScore: number,
): Task<IndexRange[]> {
  const spareScore = strand.perfectScore - minimumScore;
  if (spareScore < 0) return [];

  const needsSeedHit = computeScoreBound(strand, target.index, strand.seeds.length) < minimumScore;
  const diagonals = needsSeedHit
    ? new Set(strand.seeds.flatMap(seed => seed.hitDiagonals))
    : yield* scanAnchors(strand, target, minimumScore);
  if (!diagonals) {
    return [{ start: target.range.start - strand.masks.length, end: target.range.end + 1 }];
  }

  const bands: IndexRange[] = [];
  for (const diagonal of [...diagonals].sort((first, second) => first - second)) {
    const band = widenDiagonals({ start: diagonal, end: diagonal + 1 }, spareScore);
    const previousBand = bands[bands.length - 1];
    if (previousBand && band.start <= previousBand.end) previousBand.end = band.end;
    else bands.push(band);
  }
  return bands;
}
