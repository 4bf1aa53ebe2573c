import type { IndexRange } from '../sequence/indexRange';
import { GAP, isBase } from '../sequence/iupac';
import type { ByRole } from './consensus';
import type { OrientedRead } from './orientedRead';
import type { ColumnCall } from './resolveColumn';

/** A read with its part of the overlap alignment. */
export interface AlignedRead extends OrientedRead {
  range: IndexRange;
  /** The bases of `range`, with gaps. */
  row: string;
}

export interface OverlapColumn {
  /** Index in the overlap's rows. */
  index: number;
  /** For each read, the number of its bases before this column. */
  readIndexes: ByRole<number>;
  calls: ByRole<ColumnCall>;
}

/**
 * Lists every column but the plain matches, where both reads have the same unambiguous base and at
 * most one is flagged. Between two listed columns the reads therefore run in step.
 */
export function listIrregularColumns({ forward, reverse }: ByRole<AlignedRead>): OverlapColumn[] {
  const { row: forwardRow } = forward;
  const { row: reverseRow } = reverse;
  const columns: OverlapColumn[] = [];
  let forwardIndex = forward.range.start;
  let reverseIndex = reverse.range.start;

  for (let index = 0; index < forwardRow.length; index++) {
    const forwardCode = forwardRow[index];
    const reverseCode = reverseRow[index];
    const isPlainMatch =
      forwardCode === reverseCode &&
      isBase(forwardCode) &&
      !(forward.isFlagged(forwardIndex) && reverse.isFlagged(reverseIndex));
    if (!isPlainMatch) {
      columns.push({
        index,
        readIndexes: { forward: forwardIndex, reverse: reverseIndex },
        calls: {
          forward: getColumnCall(forward, forwardCode, forwardIndex),
          reverse: getColumnCall(reverse, reverseCode, reverseIndex),
        },
      });
    }
    if (forwardCode !== GAP) forwardIndex++;
    if (reverseCode !== GAP) reverseIndex++;
  }
  return columns;
}

function getColumnCall(read: OrientedRead, code: string, readIndex: number): ColumnCall {
  return code === GAP ? read.getGapCall(readIndex) : read.getCall(readIndex);
}
