import { GAP } from '../sequence/iupac';
import type { Alignment } from './alignment';

/** Null stands for a gap. */
interface AlignmentColumn {
  /** In the reference's own coordinates: it returns to 0 at the origin. */
  referenceIndex: number | null;
  /** In the read as given: it counts down when the orientation is 'rev'. */
  readIndex: number | null;
}

/** Returns one entry for each character of the alignment's rows. */
export function listAlignmentColumns(alignment: Alignment): AlignmentColumn[] {
  const { referenceRow, readRow, readRange, referenceLength } = alignment;
  const readStep = alignment.orientation === 'fwd' ? 1 : -1;
  let readIndex = readStep === 1 ? readRange.start : readRange.end - 1;
  let referenceIndex = alignment.referenceRanges[0].start;

  const columns: AlignmentColumn[] = [];
  for (let column = 0; column < readRow.length; column++) {
    const hasReferenceBase = referenceRow[column] !== GAP;
    const hasReadBase = readRow[column] !== GAP;
    columns.push({
      referenceIndex: hasReferenceBase ? referenceIndex : null,
      readIndex: hasReadBase ? readIndex : null,
    });
    if (hasReferenceBase) referenceIndex = (referenceIndex + 1) % referenceLength;
    if (hasReadBase) readIndex += readStep;
  }
  return columns;
}
