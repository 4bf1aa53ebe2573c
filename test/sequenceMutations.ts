import { drawInteger, drawSequence, type Random } from '../src/domain/sample/random';

export function drawItem<Item>(random: Random, items: ArrayLike<Item>): Item {
  return items[drawInteger(random, 0, items.length - 1)];
}

/** Returns a base that differs from each of `excludedBases`, of which there are at most three. */
export function getOtherBase(...excludedBases: string[]): string {
  return [...'ACGT'].filter(base => !excludedBases.includes(base))[0];
}

/** Replaces `deletedCount` bases of `sequence` at `index` with `inserted`. */
export function spliceBases(sequence: string, index: number, deletedCount: number, inserted = '') {
  return sequence.slice(0, index) + inserted + sequence.slice(index + deletedCount);
}

export function substituteBase(sequence: string, index: number): string {
  return spliceBases(sequence, index, 1, getOtherBase(sequence[index]));
}

/** Returns the circle `sequence` as it reads from `originIndex`. */
export function rotateSequence(sequence: string, originIndex: number): string {
  return sequence.slice(originIndex) + sequence.slice(0, originIndex);
}

/** Makes `share` × length changes. Of ten, eight are substitutions and two are one-base indels. */
export function addDifferences(random: Random, sequence: string, share: number): string {
  return replaceRandomBases(random, sequence, share, base => {
    const kind = random();
    if (kind < 0.1) return '';
    if (kind < 0.2) return base + drawSequence(random, 1);
    return drawItem(random, 'ACGT'.replace(base, ''));
  });
}

/** Turns `share` of the bases into ambiguity codes, which need not include the base they replace. */
export function addAmbiguityCodes(
  random: Random,
  sequence: string,
  share: number,
  codes = 'NNNNRYSWKMBDHV',
): string {
  return replaceRandomBases(random, sequence, share, () => drawItem(random, codes));
}

function replaceRandomBases(
  random: Random,
  sequence: string,
  share: number,
  replaceBase: (base: string) => string,
): string {
  const bases = [...sequence];
  const indexes = new Set<number>();
  while (indexes.size < Math.round(bases.length * share)) {
    indexes.add(drawInteger(random, 0, bases.length - 1));
  }
  for (const index of indexes) bases[index] = replaceBase(bases[index]);
  return bases.join('');
}
