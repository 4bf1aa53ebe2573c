import { formatInteger } from '../text/formatNumbers';

/** Identifies a base independently of trim, orientation and other edits. */
export interface ReadPosition {
  /** 0-based index in the file's calls. For an inserted base, the index of the call before it. */
  baseIndex: number;
  /** 0 for the call itself, n for the nth base inserted after it. */
  insertionOffset: number;
}

/** Returns the position of an edit, a letter or an origin, without its other fields. */
export function pickReadPosition({ baseIndex, insertionOffset }: ReadPosition): ReadPosition {
  return { baseIndex, insertionOffset };
}

export function compareReadPositions(first: ReadPosition, second: ReadPosition): number {
  return first.baseIndex - second.baseIndex || first.insertionOffset - second.insertionOffset;
}

/** Returns the 1-based label: "100" for a call, "100+1" for the base inserted after it. */
export function formatReadPosition({ baseIndex, insertionOffset }: ReadPosition): string {
  const baseNumber = formatInteger(baseIndex + 1);
  return insertionOffset === 0 ? baseNumber : `${baseNumber}+${insertionOffset}`;
}
