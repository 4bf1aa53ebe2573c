import type { IndexRange } from './indexRange';

/** Maps any integer to its index on a circle of `length` bases. */
export function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

/** Cuts `range`, whose ends may lie outside the circle, at each crossing of the origin. */
export function splitAtOrigin(range: IndexRange, length: number): IndexRange[] {
  const parts: IndexRange[] = [];
  for (let index = range.start; index < range.end;) {
    const start = wrapIndex(index, length);
    const end = Math.min(length, start + range.end - index);
    parts.push({ start, end });
    index += end - start;
  }
  return parts;
}

export function sliceCircular(sequence: string, start: number, end: number): string {
  return splitAtOrigin({ start, end }, sequence.length)
    .map(part => sequence.slice(part.start, part.end))
    .join('');
}
