import { BASES } from '../sequence/iupac';

/** Returns a uniform value in [0, 1). */
export type Random = () => number;

/** A seeded generator: a Weyl sequence passed through MurmurHash3's 32-bit finaliser. */
export function createRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}

/** Both bounds are inclusive. */
export function drawInteger(random: Random, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function drawSequence(random: Random, length: number): string {
  return Array.from({ length }, () => BASES[drawInteger(random, 0, 3)]).join('');
}
