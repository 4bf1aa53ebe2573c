import type { Alignment } from '../alignment/alignment';
import { sliceCircular } from '../sequence/circularRanges';
import { reverseComplement } from '../sequence/iupac';
import { getAlignedSpan } from './alignedSpan';

/** True when the read lies wholly inside an exact repeat, so that its copy is unknown. */
export function hasMultipleMappings(alignment: Alignment, sequence: string): boolean {
  const { start, end } = getAlignedSpan(alignment);
  const alignedBases = sliceCircular(sequence, start, end);
  const searchedBases = sliceCircular(sequence, start + 1, end - 1 + sequence.length);
  return (
    searchedBases.includes(alignedBases) || searchedBases.includes(reverseComplement(alignedBases))
  );
}
