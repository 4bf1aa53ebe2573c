import type { Task } from '../../tasks/task';
import { MATCH_SCORE } from '../scoring';
import type { SearchTarget } from './searchTarget';
import { SYMBOL_BY_MASK, SYMBOL_COUNT } from './wordIndex';
import { encodeMasks } from '../baseMasks';

export const SEED_LENGTH = 11;
const SEED_PATTERN = new RegExp(`[ACGT]{${SEED_LENGTH}}`, 'g');

/** A piece of a repeat says little about where the read belongs, so it is not used as a seed. */
const MAXIMUM_BUCKET_SIZE = 256;
const MAXIMUM_HIT_COUNT = 16;
const SEEDS_PER_STEP = 50;

/** SEED_LENGTH unambiguous bases of the read. */
export interface Seed {
  readStart: number;
  /** The diagonal of each exact occurrence in the reference. */
  hitDiagonals: number[];
}

/** One strand of a read, cut into seeds that do not overlap. */
export interface SeededStrand {
  masks: Uint8Array;
  /** The score if every unambiguous base matched. */
  perfectScore: number;
  seeds: Seed[];
}

export function* seedStrand(bases: string, target: SearchTarget): Task<SeededStrand> {
  const masks = encodeMasks(bases);
  const seeds: Seed[] = [];
  let pieceCount = 0;
  for (const { index: readStart } of bases.matchAll(SEED_PATTERN)) {
    const hitDiagonals = findHitDiagonals(masks, readStart, target);
    if (hitDiagonals) seeds.push({ readStart, hitDiagonals });
    if (++pieceCount % SEEDS_PER_STEP === 0) yield readStart / masks.length;
  }
  return { masks, seeds, perfectScore: bases.replace(/[^ACGT]+/g, '').length * MATCH_SCORE };
}

/** Returns null for a piece that occurs too often. */
function findHitDiagonals(
  readMasks: Uint8Array,
  readStart: number,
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
    if (position < range.start || position + SEED_LENGTH > range.end) continue;
    let offset = wordLength;
    while (offset < SEED_LENGTH && masks[position + offset] === readMasks[readStart + offset]) {
      offset++;
    }
    if (offset === SEED_LENGTH) diagonals.push(position - readStart);
  }
  return diagonals.length > MAXIMUM_HIT_COUNT ? null : diagonals;
}
