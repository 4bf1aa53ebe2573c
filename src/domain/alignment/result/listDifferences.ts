import { areCodesCompatible, GAP, isBase } from '../../sequence/iupac';
import type { Task } from '../../tasks/task';
import type { Difference, DifferenceType } from '../alignment';
import type { AlignmentPath, GappedRows } from '../alignmentPath';
import { describeChange } from './describeChange';
import type { MappedRead } from './mappedRead';

const DIFFERENCES_PER_STEP = 200;

/** Lists the columns of `segment` that are not matches. Its rows start at `firstColumn`. */
export function* listDifferences(
  mappedRead: MappedRead,
  segment: AlignmentPath,
  { referenceRow, readRow }: GappedRows,
  firstColumn: number,
): Task<Difference[]> {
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
        ...describeChange(mappedRead, start, ref, read),
      });
      if (diffs.length % DIFFERENCES_PER_STEP === 0) yield index / readRow.length;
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
