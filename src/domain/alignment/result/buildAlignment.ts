import { areCodesCompatible, GAP, isBase } from '../../sequence/iupac';
import type { Alignment, Difference, DifferenceType } from '../alignment';
import { buildGappedRows, type AlignmentPath, type GappedRows } from '../alignmentPath';
import { sliceCircular, splitAtOrigin } from '../circularRanges';
import { describeChange } from './describeChange';
import { measureCoverage } from './measureCoverage';
import { toReadRange, type PlacedRead } from './placedRead';

export function buildAlignment(placedRead: PlacedRead): Alignment {
  const { segments, strandBases, referenceSequence } = placedRead;
  const [path] = segments;
  const rows = buildGappedRows(
    path.runs,
    strandBases.slice(path.readStart, path.readEnd),
    sliceCircular(referenceSequence, path.referenceStart, path.referenceEnd),
  );
  const diffs = listDifferences(placedRead, path, rows, 0);
  const alignedColumnCount = rows.readRow.length;
  const matchCount = alignedColumnCount - diffs.length;
  return {
    score: placedRead.score,
    orientation: placedRead.orientation,
    identity: matchCount / alignedColumnCount,
    matchCount,
    alignedColumnCount,
    referenceLength: referenceSequence.length,
    referenceRanges: splitAtOrigin(
      { start: path.referenceStart, end: path.referenceEnd },
      referenceSequence.length,
    ),
    readLength: strandBases.length,
    readRange: toReadRange(placedRead, path.readStart, path.readEnd),
    ...rows,
    diffs,
    largeEvents: [],
    coverage: measureCoverage(placedRead),
  };
}

function listDifferences(
  placedRead: PlacedRead,
  segment: AlignmentPath,
  { referenceRow, readRow }: GappedRows,
  firstColumn: number,
): Difference[] {
  const diffs: Difference[] = [];
  let strandIndex = segment.readStart;
  let referenceIndex = segment.referenceStart;
  for (let index = 0; index < readRow.length; index++) {
    const ref = referenceRow[index];
    const read = readRow[index];
    if (ref !== read || !isBase(read)) {
      const start = { column: firstColumn + index, strandIndex, referenceIndex };
      diffs.push({
        type: classifyColumn(ref, read),
        ...describeChange(placedRead, start, ref, read),
      });
    }
    if (ref !== GAP) referenceIndex++;
    if (read !== GAP) strandIndex++;
  }
  return diffs;
}

function classifyColumn(ref: string, read: string): DifferenceType {
  if (ref === GAP) return 'ins';
  if (read === GAP) return 'del';
  return areCodesCompatible(ref, read) ? 'amb' : 'sub';
}
