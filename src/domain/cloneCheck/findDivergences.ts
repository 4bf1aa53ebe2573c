import { wrapIndex } from '../alignment/circularRanges';
import { countReliableBases } from '../trace/qualityStatistics';
import { getAlignedSpan, listMismatchedEnds } from './alignedSpan';
import { getObservation, type ReadEvidence } from './readEvidence';

/** A single miscall near a read's end clips fewer bases than this. */
const MINIMUM_DIVERGENT_LENGTH = 6;

/**
 * Returns the reference index of each alignment end beyond which the read goes on at Q20 with other
 * bases, while another of `reads` covers the reference there. Such an end is too short for a partial
 * match, but can be the only sign of a tandem duplication between the two reads.
 */
export function findDivergences(
  { read, alignment }: ReadEvidence,
  reads: readonly ReadEvidence[],
): number[] {
  const span = getAlignedSpan(alignment);
  return listMismatchedEnds(alignment).flatMap(({ readRange, side }) => {
    const endQuals = read.effectiveQuals.slice(readRange.start, readRange.end);
    const nearestQuals = (readRange.start === 0 ? endQuals.reverse() : endQuals).slice(
      0,
      MINIMUM_DIVERGENT_LENGTH,
    );
    if (countReliableBases(nearestQuals) < MINIMUM_DIVERGENT_LENGTH) return [];
    const [lastIndex, nextIndex] =
      side === 'left' ? [span.start, span.start - 1] : [span.end - 1, span.end];
    const isCoveredBeyond = reads.some(evidence => getObservation(evidence, nextIndex));
    return isCoveredBeyond ? wrapIndex(lastIndex, alignment.referenceLength) : [];
  });
}
