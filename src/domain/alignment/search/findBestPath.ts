import { scaleProgress, type Task } from '../../tasks/task';
import type { ScoredPath } from '../alignmentPath';
import { findLowerBound } from './lowerBound';
import { searchStrand } from './searchStrand';
import type { SearchTarget } from './searchTarget';
import { seedStrand, type SeededStrand } from './seeds';

interface StrandPath extends ScoredPath {
  strandIndex: number;
}

/**
 * Returns exactly the path that filling the whole matrix for each of `strandBases` would give, or
 * null when it scores under `minimumScore`. Of equal scores, the earlier strand wins.
 */
export function* findBestPath(
  strandBases: readonly string[],
  target: SearchTarget,
  minimumScore: number,
): Task<StrandPath | null> {
  const strands: SeededStrand[] = [];
  for (const bases of strandBases)
    strands.push(yield* scaleProgress(seedStrand(bases, target), 0, 0));

  let requiredScore = Math.max(minimumScore, yield* findLowerBound(strands, target));
  let bestPath: StrandPath | null = null;
  for (const [strandIndex, strand] of strands.entries()) {
    const path = yield* scaleProgress(
      searchStrand(strand, target, requiredScore),
      strandIndex / strands.length,
      (strandIndex + 1) / strands.length,
    );
    if (path) {
      bestPath = { ...path, strandIndex };
      requiredScore = path.score + 1;
    }
  }
  return bestPath;
}

/**
 * As `findBestPath` for one strand, but returns null unless a seed extends to `minimumScore`. That
 * spares the slow proof that unrelated bases match nowhere, and may miss a weak match.
 */
export function* findSeededPath(
  bases: string,
  target: SearchTarget,
  minimumScore: number,
): Task<ScoredPath | null> {
  const strand = yield* scaleProgress(seedStrand(bases, target), 0, 0);
  const lowerBound = yield* findLowerBound([strand], target);
  return lowerBound < minimumScore ? null : yield* searchStrand(strand, target, lowerBound);
}
