import { getRangeLength } from '../../sequence/indexRange';
import { scaleProgress, type Task } from '../../tasks/task';
import type { ScoredPath } from '../alignmentPath';
import { alignBand } from '../matrix/alignBand';
import { getLongestGap, narrowToCell, type BandProblem } from '../matrix/bandProblem';
import { createScoreRows, type ScoreRows } from '../matrix/scoreRows';
import { MATCH_SCORE } from '../scoring';
import { findBands } from './findBands';
import type { SearchTarget } from './searchTarget';
import type { SeededStrand } from './seeds';
import { computeRemainingBounds, computeScoreBound, listMissedSeeds } from './upperBounds';

/** A row is computed in one step, so its width sets how long a step can block. */
const STRIPE_WIDTH = 16_000;

/** Returns the best path of one strand, or null when it scores under `minimumScore`. */
export function* searchStrand(
  strand: SeededStrand,
  target: SearchTarget,
  minimumScore: number,
): Task<ScoredPath | null> {
  const { mode, index, range } = target;
  const bands = yield* scaleProgress(findBands(strand, target, minimumScore), 0, 0.5);
  const getProgress = (bandIndex: number) => 0.5 + bandIndex / bands.length / 2;

  const rows = createScoreRows(strand.masks.length);
  let requiredScore = minimumScore;
  let bestPath: ScoredPath | null = null;
  for (const [bandIndex, diagonals] of bands.entries()) {
    yield getProgress(bandIndex);
    const missedSeeds = listMissedSeeds(strand, diagonals);
    if (computeScoreBound(strand, index, missedSeeds.length) < requiredScore) continue;
    const problem = {
      mode,
      readMasks: strand.masks,
      referenceMasks: index.masks,
      referenceRange: range,
      diagonals,
      minimumScore: requiredScore,
      remainingBounds: computeRemainingBounds(strand, index, missedSeeds),
    };
    const task = alignInStripes(problem, rows);
    const path = yield* scaleProgress(task, getProgress(bandIndex), getProgress(bandIndex + 1));
    if (path && isBetterPath(path, bestPath)) {
      bestPath = path;
      requiredScore = path.score;
    }
  }
  return bestPath;
}

/**
 * Locates the best end in stripes that overlap enough for each path to lie within one. Paths that
 * tie for that end may lie in different stripes, so a last band around it decides between them.
 */
function* alignInStripes(problem: BandProblem, rows: ScoreRows): Task<ScoredPath | null> {
  const { diagonals, readMasks } = problem;
  const width = getRangeLength(diagonals);
  if (width <= STRIPE_WIDTH) return yield* alignBand(problem, rows);

  let bestPath: ScoredPath | null = null;
  for (let offset = 0; offset < width; offset += STRIPE_WIDTH) {
    const minimumScore: number = bestPath?.score ?? problem.minimumScore;
    const margin = getLongestGap(readMasks.length * MATCH_SCORE - minimumScore);
    const start = diagonals.start + offset;
    const stripe = { start, end: Math.min(diagonals.end, start + STRIPE_WIDTH + margin) };
    const task = alignBand({ ...problem, diagonals: stripe, minimumScore }, rows);
    const path = yield* scaleProgress(
      task,
      offset / width,
      Math.min(1, (offset + STRIPE_WIDTH) / width),
    );
    if (path && isBetterPath(path, bestPath)) bestPath = path;
  }
  if (!bestPath) return null;
  const { readEnd: row, referenceEnd: column, score } = bestPath;
  const lastProblem = narrowToCell({ ...problem, minimumScore: score }, { row, column, score });
  return yield* scaleProgress(alignBand(lastProblem, rows), 1, 1);
}

/** Of equal scores, the path that ends first on the reference is better, then first on the read. */
function isBetterPath(path: ScoredPath, other: ScoredPath | null): boolean {
  if (!other) return true;
  const order =
    other.score - path.score ||
    path.referenceEnd - other.referenceEnd ||
    path.readEnd - other.readEnd;
  return order < 0;
}
