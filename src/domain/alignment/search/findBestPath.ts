import { scaleProgress, type Task } from '../../tasks/task';
import type { ScoredPath } from '../alignmentPath';
import { alignBand } from '../matrix/alignBand';
import { findBands } from './findBands';
import { findLowerBound } from './lowerBound';
import type { SearchTarget } from './searchTarget';
import { seedStrand, type SeededStrand } from './seeds';
import { computeRemainingBounds, computeScoreBound, listMissedSeeds } from './upperBounds';

export interface StrandPath extends ScoredPath {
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

function* searchStrand(
  strand: SeededStrand,
  target: SearchTarget,
  minimumScore: number,
): Task<ScoredPath | null> {
  const { mode, index, range } = target;
  const bands = yield* scaleProgress(findBands(strand, target, minimumScore), 0, 0.5);
  const getProgress = (bandIndex: number) => 0.5 + bandIndex / bands.length / 2;

  let requiredScore = minimumScore;
  let bestPath: ScoredPath | null = null;
  for (const [bandIndex, diagonals] of bands.entries()) {
    yield getProgress(bandIndex);
    const missedSeeds = listMissedSeeds(strand, diagonals);
    if (computeScoreBound(strand, index, missedSeeds.length) < requiredScore) continue;
    const task = alignBand({
      mode,
      readMasks: strand.masks,
      referenceMasks: index.masks,
      referenceRange: range,
      diagonals,
      minimumScore: requiredScore,
      remainingBounds: computeRemainingBounds(strand, index, missedSeeds),
    });
    const path = yield* scaleProgress(task, getProgress(bandIndex), getProgress(bandIndex + 1));
    if (path && (!bestPath || comparePaths(path, bestPath) < 0)) {
      bestPath = path;
      requiredScore = path.score;
    }
  }
  return bestPath;
}

/** Orders the preferred path first. */
function comparePaths(first: ScoredPath, second: ScoredPath): number {
  return (
    second.score - first.score ||
    first.referenceEnd - second.referenceEnd ||
    first.readEnd - second.readEnd
  );
}
