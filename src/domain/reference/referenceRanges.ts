import type { IndexRange } from '../sequence/indexRange';

/** Maps any integer, negative ones included, onto a circle of `baseCount` bases. */
export function wrapIndex(index: number, baseCount: number): number {
  return ((index % baseCount) + baseCount) % baseCount;
}

/** Returns a range that may run past either end of a circle as one or two ranges inside it. */
export function splitAtOrigin(range: IndexRange, baseCount: number): IndexRange[] {
  const start = wrapIndex(range.start, baseCount);
  const end = start + Math.min(range.end - range.start, baseCount);
  if (end <= baseCount) return [{ start, end }];
  return [
    { start, end: baseCount },
    { start: 0, end: end - baseCount },
  ];
}

/** Returns the non-empty intersection of each range in `first` with each range in `second`. */
export function intersectRanges(
  first: readonly IndexRange[],
  second: readonly IndexRange[],
): IndexRange[] {
  const intersections: IndexRange[] = [];
  for (const firstRange of first) {
    for (const secondRange of second) {
      const start = Math.max(firstRange.start, secondRange.start);
      const end = Math.min(firstRange.end, secondRange.end);
      if (start < end) intersections.push({ start, end });
    }
  }
  return intersections;
}

/** Returns the union of `ranges` as sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges: readonly IndexRange[]): IndexRange[] {
  const merged: IndexRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous: IndexRange | undefined = merged[merged.length - 1];
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

export function sumRangeLengths(ranges: readonly IndexRange[]): number {
  return ranges.reduce((sum, range) => sum + range.end - range.start, 0);
}
