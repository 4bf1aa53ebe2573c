import type { SequenceChange } from '../alignment/alignment';
import { splitAtOrigin, wrapIndex } from '../sequence/circularRanges';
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

/** Counts the positions to the right of a leftmost indel that would give the same sequence. */
export function countEquivalentShifts(variant: Variant, sequence: string): number {
  const type = getVariantType(variant);
  if (type !== 'ins' && type !== 'del') return 0;
  const getReferenceBase = (index: number) => sequence[wrapIndex(index, sequence.length)];
  const getChangedBase = (offset: number) =>
    variant.bases[offset] ?? getReferenceBase(variant.end + offset - variant.bases.length);
  let shift = 0;
  while (
    shift < sequence.length &&
    getChangedBase(shift) === getReferenceBase(variant.start + shift)
  )
    shift++;
  return shift;
}

/**
 * Returns the reference bases that `variant` changes in any of its equivalent positions. For an
 * insertion, these are the bases on either side.
 */
export function listAffectedRanges(variant: Variant, sequence: string): IndexRange[] {
  const flankLength = getVariantType(variant) === 'ins' ? 1 : 0;
  const end = variant.end + countEquivalentShifts(variant, sequence) + flankLength;
  return splitAtOrigin({ start: variant.start - flankLength, end }, sequence.length);
}
