import type { Task } from '../../tasks/task';
import { extendGreedily } from './greedyExtension';
import type { SearchTarget } from './searchTarget';
import type { SeededStrand } from './seeds';

const MAXIMUM_EXTENSION_COUNT = 4;
const MAXIMUM_LIKELY_DIAGONAL_COUNT = 4;

/** The hits of one strand that share a diagonal. */
interface HitGroup {
  strand: SeededStrand;
  diagonal: number;
  readStarts: number[];
}

/** Returns the score of a real path through the diagonal with the most hits, or 0 without any. */
export function* findLowerBound(
  strands: readonly SeededStrand[],
  target: SearchTarget,
): Task<number> {
  const groups = strands
    .flatMap(groupHits)
    .sort((first, second) => second.readStarts.length - first.readStarts.length);
  const largestGroups = groups
    .slice(0, MAXIMUM_EXTENSION_COUNT)
    .filter(group => group.readStarts.length === groups[0].readStarts.length);

  let lowerBound = 0;
  for (const { strand, diagonal, readStarts } of largestGroups) {
    const likelyDiagonals = groups
      .filter(group => group.strand === strand)
      .slice(0, MAXIMUM_LIKELY_DIAGONAL_COUNT)
      .map(group => group.diagonal);
    const extension = { readMasks: strand.masks, target, likelyDiagonals };
    const readIndex = readStarts[Math.floor(readStarts.length / 2)];
    const rightScore = yield* extendGreedily({ ...extension, step: 1 }, readIndex, diagonal);
    const leftScore = yield* extendGreedily({ ...extension, step: -1 }, readIndex - 1, diagonal);
    lowerBound = Math.max(lowerBound, leftScore + rightScore);
  }
  return lowerBound;
}

function groupHits(strand: SeededStrand): HitGroup[] {
  const groupByDiagonal = new Map<number, HitGroup>();
  for (const { readStart, hitDiagonals } of strand.seeds) {
    for (const diagonal of hitDiagonals) {
      const group = groupByDiagonal.get(diagonal);
      if (group) group.readStarts.push(readStart);
      else groupByDiagonal.set(diagonal, { strand, diagonal, readStarts: [readStart] });
    }
  }
  return [...groupByDiagonal.values()];
}
