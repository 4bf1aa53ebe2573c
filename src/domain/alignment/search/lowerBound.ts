import type { Task } from '../../tasks/task';
import { extendGreedily } from './greedyExtension';
import type { SearchTarget } from './searchTarget';
import type { SeededStrand } from './seeds';

const MAXIMUM_DIAGONAL_COUNT = 4;

/** Returns the score of a real path through a diagonal with the most hits, or 0 without any hit. */
export function* findLowerBound(
  strands: readonly SeededStrand[],
  target: SearchTarget,
): Task<number> {
  const highestHitCount = Math.max(
    ...strands.map(({ hitGroups }) => hitGroups[0]?.readStarts.length ?? 0),
  );
  let lowerBound = 0;
  for (const { masks, hitGroups } of strands) {
    const largestGroups = hitGroups.slice(0, MAXIMUM_DIAGONAL_COUNT);
    const likelyDiagonals = largestGroups.map(group => group.diagonal);
    const extension = { readMasks: masks, target, likelyDiagonals };
    for (const { diagonal, readStarts } of largestGroups) {
      if (readStarts.length < highestHitCount) break;
      const readIndex = readStarts[Math.floor(readStarts.length / 2)];
      const rightScore = yield* extendGreedily({ ...extension, step: 1 }, readIndex, diagonal);
      const leftScore = yield* extendGreedily({ ...extension, step: -1 }, readIndex - 1, diagonal);
      lowerBound = Math.max(lowerBound, leftScore + rightScore);
    }
  }
  return lowerBound;
}
