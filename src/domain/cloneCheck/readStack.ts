import type { Alignment } from '../alignment/alignment';
import { listAlignmentColumns } from '../alignment/alignmentColumns';
import { wrapIndex } from '../sequence/circularRanges';
import { getRangeLength } from '../sequence/indexRange';
import { areCodesCompatible, GAP } from '../sequence/iupac';
import type { Orientation } from '../sequence/read';
import type { ReadPosition } from '../trace/readPosition';
import { buildTraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import { getAlignedSpan } from './alignedSpan';
import { getCheckedRange } from './checkedRange';
import type { CheckedRead } from './cloneCheck';

/** Reference bases shown on either side of the focus, even where no read reaches. */
const MINIMUM_CONTEXT_LENGTH = 40;

export interface StackRow {
  traceId: string;
  orientation: Orientation;
  /** For each stack column, the index in the checked read, or null. */
  readIndexes: (number | null)[];
  /** The stack columns in which the read departs from the reference. */
  differingColumns: number[];
}

/** Reads on shared columns: one for each reference base, and one for each base that any read inserts. */
export interface ReadStack {
  /** Null in an insertion column. */
  referenceIndexes: (number | null)[];
  rows: StackRow[];
  focusColumn: number;
}

interface PositionedRead {
  traceId: string;
  alignment: Alignment;
  /** Continuous around the focus, so past either end of the reference across the origin. */
  start: number;
  end: number;
}

/** Lines up those of `reads` that cover the reference base `focusIndex` or end right beside it. */
export function buildReadStack(
  reads: readonly CheckedRead[],
  baseCount: number,
  focusIndex: number,
): ReadStack {
  const firstIndex = Math.max(0, focusIndex - 1);
  const lastIndex = Math.min(baseCount - 1, focusIndex + 1);
  const coveringReads = reads.flatMap(({ traceId, alignment }) => {
    if (!alignment) return [];
    const span = getAlignedSpan(alignment);
    const start = lastIndex - wrapIndex(lastIndex - span.start, baseCount);
    const end = start + getRangeLength(span);
    return end > firstIndex ? { traceId, alignment, start, end } : [];
  });
  const start = Math.min(
    Math.max(0, focusIndex - MINIMUM_CONTEXT_LENGTH),
    ...coveringReads.map(read => read.start),
  );
  const end = Math.max(
    Math.min(baseCount, focusIndex + MINIMUM_CONTEXT_LENGTH),
    ...coveringReads.map(read => read.end),
  );

  const insertionLengths = measureInsertions(coveringReads);
  const referenceIndexes: (number | null)[] = [];
  const columnByOffset: number[] = [];
  for (let index = start; index < end; index++) {
    for (let count = insertionLengths.get(index) ?? 0; count > 0; count--)
      referenceIndexes.push(null);
    columnByOffset.push(referenceIndexes.length);
    referenceIndexes.push(wrapIndex(index, baseCount));
  }
  const getColumn = (index: number) => columnByOffset[index - start];
  return {
    referenceIndexes,
    rows: coveringReads.map(read => buildRow(read, referenceIndexes.length, getColumn)),
    focusColumn: getColumn(focusIndex),
  };
}

/** Returns the length of the longest insertion before each reference base that has one. */
function measureInsertions(reads: readonly PositionedRead[]): Map<number, number> {
  const lengths = new Map<number, number>();
  for (const { alignment, start } of reads) {
    let index = start;
    let length = 0;
    for (const code of alignment.referenceRow) {
      length = code === GAP ? length + 1 : 0;
      if (code === GAP) lengths.set(index, Math.max(length, lengths.get(index) ?? 0));
      else index++;
    }
  }
  return lengths;
}

function buildRow(
  { traceId, alignment, start }: PositionedRead,
  columnCount: number,
  getColumn: (index: number) => number,
): StackRow {
  const readIndexes = new Array<number | null>(columnCount).fill(null);
  const differingColumns: number[] = [];
  let nextIndex = start;
  let column = 0;
  listAlignmentColumns(alignment).forEach(({ referenceIndex, readIndex }, rowIndex) => {
    column = referenceIndex === null ? column + 1 : getColumn(nextIndex++);
    readIndexes[column] = readIndex;
    if (!areCodesCompatible(alignment.referenceRow[rowIndex], alignment.readRow[rowIndex]))
      differingColumns.push(column);
  });
  return { traceId, orientation: alignment.orientation, readIndexes, differingColumns };
}

/** Returns the trace position in each column. `trace` must be unchanged since the check. */
export function listRowPositions(row: StackRow, trace: TraceRecord): (ReadPosition | null)[] {
  const { origins } = buildTraceRead(trace, getCheckedRange(trace));
  return row.readIndexes.map(readIndex => {
    if (readIndex === null) return null;
    const { baseIndex, insertionOffset } = origins[readIndex];
    return { baseIndex, insertionOffset };
  });
}

/** Returns the entry of `positions` that is nearest to `column` and not a gap. */
export function findNearestPosition(
  positions: readonly (ReadPosition | null)[],
  column: number,
): ReadPosition | undefined {
  for (let distance = 0; distance < positions.length; distance++) {
    const position = positions[column - distance] ?? positions[column + distance];
    if (position) return position;
  }
  return undefined;
}
