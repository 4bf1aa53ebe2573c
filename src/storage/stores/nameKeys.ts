const SORTED_DIGIT_COUNT = 20;

/** Folds case and accents, which SQLite's own comparisons do only for ASCII. */
export function getSearchKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Pads numbers, so that "clone2" sorts before "clone10". */
export function getSortKey(name: string): string {
  return getSearchKey(name).replace(/\d+/g, digits => digits.padStart(SORTED_DIGIT_COUNT, '0'));
}
