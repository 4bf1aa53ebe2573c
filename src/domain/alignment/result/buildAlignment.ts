import { sliceCircular, splitAtOrigin } from '../../sequence/circularRanges';
import type { Task } from '../../tasks/task';
import type { Alignment, Difference, LargeEvent } from '../alignment';
import { buildGappedRows } from '../alignmentPath';
import { describeLargeEvent } from './describeLargeEvent';
import { listDifferences } from './listDifferences';
import { measureCoverage } from './measureCoverage';
import { toReadRange, type PlacedRead } from './placedRead';

export function* buildAlignment(placedRead: PlacedRead): Task<Alignment> {
  const { segments, strandBases, referenceSequence } = placedRead;
  const columns = yield* buildColumns(placedRead);
  const matchCount = columns.alignedColumnCount - columns.diffs.length;
  const first = segments[0];
  const last = segments[segments.length - 1];
  return {
    score: placedRead.score,
    orientation: placedRead.orientation,
    identity: matchCount / columns.alignedColumnCount,
    matchCount,
    referenceLength: referenceSequence.length,
    referenceRanges: splitAtOrigin(
      { start: first.referenceStart, end: last.referenceEnd },
      referenceSequence.length,
    ),
    readLength: strandBases.length,
    readRange: toReadRange(placedRead, first.readStart, last.readEnd),
    ...columns,
    coverage: measureCoverage(placedRead),
  };
}

function* buildColumns(placedRead: PlacedRead) {
  const { segments, strandBases, referenceSequence } = placedRead;
  const largeEvents: LargeEvent[] = [];
  let diffs: Difference[] = [];
  let referenceRow = '';
  let readRow = '';
  let alignedColumnCount = 0;

  for (const [index, segment] of segments.entries()) {
    yield index / segments.length;
    if (index > 0) {
      const { event, rows } = describeLargeEvent(
        placedRead,
        segments[index - 1],
        segment,
        readRow.length,
      );
      largeEvents.push(event);
      referenceRow += rows.referenceRow;
      readRow += rows.readRow;
    }
    const rows = buildGappedRows(
      segment.runs,
      strandBases.slice(segment.readStart, segment.readEnd),
      sliceCircular(referenceSequence, segment.referenceStart, segment.referenceEnd),
    );
    diffs = diffs.concat(yield* listDifferences(placedRead, segment, rows, readRow.length));
    referenceRow += rows.referenceRow;
    readRow += rows.readRow;
    alignedColumnCount += rows.readRow.length;
  }
  return { referenceRow, readRow, alignedColumnCount, diffs, largeEvents };
}
