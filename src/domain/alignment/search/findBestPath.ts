import { scaleProgress, type Task } from '../../tasks/task';
import type { ScoredPath } from '../alignmentPath';
import { alignBand } from '../matrix/alignBand';
import type { AlignmentMode } from '../matrix/bandProblem';
import { MATCH_SCORE } from '../scoring';

export interface StrandPath extends ScoredPath {
  strandIndex: number;
}

/** Returns the best path of any of `strands`. Of equal scores, the earlier strand wins. */
export function* findBestPath(
  mode: AlignmentMode,
  strands: readonly Uint8Array[],
  referenceMasks: Uint8Array,
  minimumScore: number,
): Task<StrandPath | null> {
  let bestPath: StrandPath | null = null;
  for (const [strandIndex, readMasks] of strands.entries()) {
    const task = alignBand({
      mode,
      readMasks,
      referenceMasks,
      diagonals: { start: -readMasks.length, end: referenceMasks.length + 1 },
      minimumScore: bestPath ? bestPath.score + 1 : minimumScore,
      remainingBounds: new Int32Array(readMasks.length + 1).map(
        (_, row) => (readMasks.length - row) * MATCH_SCORE,
      ),
    });
    const path: ScoredPath | null = yield* scaleProgress(
      task,
      strandIndex / strands.length,
      (strandIndex + 1) / strands.length,
    );
    if (path) bestPath = { ...path, strandIndex };
  }
  return bestPath;
}
