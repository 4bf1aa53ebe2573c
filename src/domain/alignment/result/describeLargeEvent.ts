import { sliceCircular } from '../../sequence/circularRanges';
import { areCodesCompatible, GAP } from '../../sequence/iupac';
import type { LargeEvent } from '../alignment';
import type { AlignmentPath, GappedRows } from '../alignmentPath';
import { describeChange } from './describeChange';
import type { MappedRead } from './mappedRead';

/** Leaves room for miscalls in the inserted copy. */
const MINIMUM_DUPLICATION_IDENTITY = 0.9;

/** Describes what lies between two consecutive segments, and gives its columns. */
export function describeLargeEvent(
  mappedRead: MappedRead,
  left: AlignmentPath,
  right: AlignmentPath,
  column: number,
): { event: LargeEvent; rows: GappedRows } {
  const { strandBases, referenceSequence } = mappedRead;
  const deleted = sliceCircular(referenceSequence, left.referenceEnd, right.referenceStart);
  const inserted = strandBases.slice(left.readEnd, right.readStart);
  const type = classifyEvent(deleted, inserted);
  const start = { column, strandIndex: left.readEnd, referenceIndex: left.referenceEnd };
  return {
    event: {
      type,
      ...describeChange(mappedRead, start, deleted || GAP, inserted || GAP),
      columnCount: deleted.length + inserted.length,
      isTandemDuplication:
        type === 'ins' && repeatsReference(inserted, referenceSequence, left.referenceEnd),
    },
    rows: {
      referenceRow: deleted + GAP.repeat(inserted.length),
      readRow: GAP.repeat(deleted.length) + inserted,
    },
  };
}

function classifyEvent(deleted: string, inserted: string): LargeEvent['type'] {
  if (deleted === '') return 'ins';
  return inserted === '' ? 'del' : 'replacement';
}

/**
 * A miscall can hold the insertion inside the repeated unit. It then starts as the bases after
 * `referenceIndex` and ends as the bases before it, so each base is compared with both.
 */
function repeatsReference(inserted: string, reference: string, referenceIndex: number): boolean {
  const { length } = inserted;
  const before = sliceCircular(reference, referenceIndex - length, referenceIndex);
  const after = sliceCircular(reference, referenceIndex, referenceIndex + length);
  const repeatedBases = [...inserted].filter(
    (base, index) =>
      areCodesCompatible(base, after[index]) || areCodesCompatible(base, before[index]),
  );
  return repeatedBases.length >= length * MINIMUM_DUPLICATION_IDENTITY;
}
