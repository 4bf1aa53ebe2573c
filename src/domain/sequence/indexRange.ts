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
