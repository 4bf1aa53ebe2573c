import type { Task } from '../../tasks/task';
import { encodeMasks } from '../baseMasks';
import { MATCH_SCORE } from '../scoring';
import type { SearchTarget } from './searchTarget';
import { SYMBOL_BY_MASK, SYMBOL_COUNT } from './wordIndex';

const LOCAL_SEED_LENGTH = 11;
/** A partial overlap needs tighter bounds, so its seeds are only this much longer than a word. */
const OVERLAP_SEED_EXTRA_LENGTH = 2;

/** A k-mer of a repeat does not locate the read, so it is not used as a seed. */
const MAXIMUM_BUCKET_SIZE = 256;
const MAXIMUM_HIT_COUNT = 16;
const SEEDS_PER_STEP = 50;

/** A stretch of unambiguous bases of the read. */
export interface Seed {
  readStart: number;
  /** The diagonal of each exact occurrence in the reference. */
  hitDiagonals: number[];
}

/** The hits that share a diagonal. */
interface HitGroup {
  diagonal: number;
  readStarts: number[];
}

/** One strand of a read, cut into seeds that do not overlap. */
export interface SeededStrand {
  masks: Uint8Array;
  /** The score if every unambiguous base matched. */
  perfectScore: number;
  seedLength: number;
  seeds: Seed[];
  /** Largest first. */
  hitGroups: HitGroup[];
}

export function* seedStrand(bases: string, target: SearchTarget): Task<SeededStrand> {
  const masks = encodeMasks(bases);
  const seedLength =
    target.mode === 'local'
      ? LOCAL_SEED_LENGTH
      : target.index.wordLength + OVERLAP_SEED_EXTRA_LENGTH;
  const seeds: Seed[] = [];
  let kmerCount = 0;
  let perfectScore = 0;
  for (const run of bases.matchAll(/[ACGT]+/g)) {
    perfectScore += run[0].length * MATCH_SCORE;
    const lastStart = run.index + run[0].length - seedLength;
    for (let readStart = run.index; readStart <= lastStart; readStart += seedLength) {
      const hitDiagonals = findHitDiagonals(masks, readStart, seedLength, target);
      if (hitDiagonals) seeds.push({ readStart, hitDiagonals });
      if (++kmerCount % SEEDS_PER_STEP === 0) yield readStart / masks.length;
    }
  }
  return { masks, perfectScore, seedLength, seeds, hitGroups: groupHits(seeds) };
}

/** Returns null for a k-mer that occurs too often. */
function findHitDiagonals(
  readMasks: Uint8Array,
  readStart: number,
  seedLength: number,
  { index, range }: SearchTarget,
): number[] | null {
  const { masks, wordLength, bucketStarts, positions } = index;
  let word = 0;
  for (let offset = 0; offset < wordLength; offset++) {
    word = word * SYMBOL_COUNT + SYMBOL_BY_MASK[readMasks[readStart + offset]];
  }
  const bucketEnd = bucketStarts[word + 1];
  if (bucketEnd - bucketStarts[word] > MAXIMUM_BUCKET_SIZE) return null;

  const diagonals: number[] = [];
  for (let entry = bucketStarts[word]; entry < bucketEnd; entry++) {
    const position = positions[entry];
    if (position < range.start || position + seedLength > range.end) continue;
    let offset = wordLength;
    while (offset < seedLength && masks[position + offset] === readMasks[readStart + offset]) {
      offset++;
    }
    if (offset === seedLength) diagonals.push(position - readStart);
  }
  return diagonals.length > MAXIMUM_HIT_COUNT ? null : diagonals;
}

function groupHits(seeds: readonly Seed[]): HitGroup[] {
  const groupByDiagonal = new Map<number, HitGroup>();
  for (const { readStart, hitDiagonals } of seeds) {
    for (const diagonal of hitDiagonals) {
      const group = groupByDiagonal.get(diagonal);
      if (group) group.readStarts.push(readStart);
      else groupByDiagonal.set(diagonal, { diagonal, readStarts: [readStart] });
    }
  }
  return [...groupByDiagonal.values()].sort(
    (first, second) => second.readStarts.length - first.readStarts.length,
  );
}
