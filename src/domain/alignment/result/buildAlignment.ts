import { sliceCircular, splitAtOrigin } from '../../sequence/circularRanges';
import type { Task } from '../../tasks/task';
import type { Alignment, Difference, LargeEvent } from '../alignment';
import { buildGappedRows } from '../alignmentPath';
import { describeLargeEvent } from './describeLargeEvent';
import { listDifferences } from './listDifferences';
import { toReadRange, type MappedRead } from './mappedRead';
import { measureCoverage } from './measureCoverage';

export function* buildAlignment(mappedRead: MappedRead): Task<Alignment> {
  const { segments, strandBases, referenceSequence } = mappedRead;
  const columns = yield* buildColumns(mappedRead);
  const matchCount = columns.alignedColumnCount - columns.diffs.length;
  const first = segments[0];
  const last = segments[segments.length - 1];
  return {
    score: mappedRead.score,
    orientation: mappedRead.orientation,
    identity: matchCount / columns.alignedColumnCount,
    matchCount,
    referenceLength: referenceSequence.length,
    referenceRanges: splitAtOrigin(
      { start: first.referenceStart, end: last.referenceEnd },
      referenceSequence.length,
    ),
    readLength: strandBases.length,
    readRange: toReadRange(mappedRead, first.readStart, last.readEnd),
    ...columns,
    coverage: measureCoverage(mappedRead),
  };
}

function* buildColumns(mappedRead: MappedRead) {
  const { segments, strandBases, referenceSequence } = mappedRead;
  const largeEvents: LargeEvent[] = [];
  let diffs: Difference[] = [];
  let referenceRow = '';
  let readRow = '';
  let alignedColumnCount = 0;

  for (const [index, segment] of segments.entries()) {
    yield index / segments.length;
    if (index > 0) {
      const { event, rows } = describeLargeEvent(
        mappedRead,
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
    diffs = diffs.concat(yield* listDifferences(mappedRead, segment, rows, readRow.length));
    referenceRow += rows.referenceRow;
    readRow += rows.readRow;
    alignedColumnCount += rows.readRow.length;
  }
  return { referenceRow, readRow, alignedColumnCount, diffs, largeEvents };
}
