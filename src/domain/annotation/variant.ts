import type { SequenceChange } from '../alignment/alignment';
import type { IndexRange } from '../sequence/indexRange';
import { GAP } from '../sequence/iupac';

/**
 * A change independent of any read: the reference range is replaced by `bases`. An insertion has an
 * empty range and lies before `start`. Across the origin, `end` exceeds the reference's length.
 */
export interface Variant extends IndexRange {
  bases: string;
}

export function getVariantType({
  start,
  end,
  bases,
}: Variant): Exclude<SequenceChange['type'], 'amb'> {
  if (start === end) return 'ins';
  if (bases === '') return 'del';
  return end - start === 1 && bases.length === 1 ? 'sub' : 'replacement';
}

export function toVariant({ refPos, ref, read }: SequenceChange): Variant {
  if (ref === GAP) return { start: refPos, end: refPos, bases: read };
  return { start: refPos - 1, end: refPos - 1 + ref.length, bases: read === GAP ? '' : read };
}

/** The reference base at which a variant is reported: its first, or the one before an insertion. */
export function getAnchorIndex({ start, end }: Variant): number {
  return start === end ? start - 1 : start;
}
