import { wrapIndex } from '../../sequence/circularRanges';
import { GAP } from '../../sequence/iupac';
import { computeMeanQuality } from '../../trace/qualityStatistics';
import type { Difference } from '../alignment';
import { toReadIndex, toReadRange, type MappedRead } from './mappedRead';

/** A change's first column, and the number of bases of each sequence before it. */
interface ChangeStart {
  column: number;
  strandIndex: number;
  referenceIndex: number;
}

/** Returns the positions and qualities of the change from `ref` to `read`. Either may be GAP. */
export function describeChange(
  mappedRead: MappedRead,
  { column, strandIndex, referenceIndex }: ChangeStart,
  ref: string,
  read: string,
): Omit<Difference, 'type'> {
  const { quals, effectiveQuals = quals } = mappedRead.read;
  const isDeletion = read === GAP;
  const { start, end } = isDeletion
    ? toReadRange(mappedRead, strandIndex - 1, strandIndex + 1)
    : toReadRange(mappedRead, strandIndex, strandIndex + read.length);
  const computeQuality = (values: readonly number[]) =>
    isDeletion
      ? Math.min(values[start], values[end - 1])
      : Math.round(computeMeanQuality(values.slice(start, end)));

  const reportedIndex = ref === GAP ? referenceIndex - 1 : referenceIndex;
  return {
    refPos: wrapIndex(reportedIndex, mappedRead.referenceSequence.length) + 1,
    ref,
    read,
    q: computeQuality(quals),
    effectiveQ: computeQuality(effectiveQuals),
    readIndex: toReadIndex(mappedRead, isDeletion ? strandIndex - 1 : strandIndex),
    column,
  };
}
