/** A 0-based, half-open interval. `formatRange` gives the 1-based, inclusive form that users see. */
export interface IndexRange {
  start: number;
  end: number;
}

export function getRangeLength(range: IndexRange): number {
  return range.end - range.start;
}

export function containsIndex(range: IndexRange, index: number): boolean {
  return index >= range.start && index < range.end;
}

/** Returns the smallest range that contains both indexes, given in either order. */
export function getRangeBetween(firstIndex: number, secondIndex: number): IndexRange {
  return { start: Math.min(firstIndex, secondIndex), end: Math.max(firstIndex, secondIndex) + 1 };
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

export function hasOverlap(first: readonly IndexRange[], second: readonly IndexRange[]): boolean {
  return first.some(({ start, end }) =>
    second.some(other => start < other.end && other.start < end),
  );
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
