import { wrapIndex } from '../sequence/circularRanges';
import { reverseComplement } from '../sequence/iupac';
import { countReliableBases } from '../trace/qualityStatistics';
import { getAlignedSpan, listMismatchedEnds } from './alignedSpan';
import type { Divergence } from './cloneCheck';
import { getObservation, type ReadEvidence } from './readEvidence';

/** A single miscall near a read's end clips fewer bases than this. */
const MINIMUM_DIVERGENT_LENGTH = 6;
/** One of 1,300 random ends of this length shares a word of WORD_LENGTH with a 5 kb strand. */
const SEARCHED_END_LENGTH = 40;
const WORD_LENGTH = 14;

/**
 * Returns the ends of a partial match, and two kinds of shorter unaligned end. One matches the
 * opposite strand, as the vector beside an inverted insert does. The other is at Q20 where another
 * of `reads` covers the reference, which can be the only sign of a tandem duplication.
 */
export function findDivergences(
  { read, alignment }: ReadEvidence,
  reads: readonly ReadEvidence[],
  sequence: string,
): Divergence[] {
  const span = getAlignedSpan(alignment);
  return listMismatchedEnds(alignment).flatMap(({ readRange: { start, end }, kind, side }) => {
    const getNearestBounds = (unalignedCount: number, alignedCount = 0) =>
      start === 0
        ? [Math.max(0, end - unalignedCount), end + alignedCount]
        : [start - alignedCount, start + unalignedCount];
    const [lastIndex, nextIndex] =
      side === 'left' ? [span.start, span.start - 1] : [span.end - 1, span.end];

    // The alignment can pass the junction by chance, so a word needs only one unaligned base.
    const bases = read.bases.slice(...getNearestBounds(SEARCHED_END_LENGTH, WORD_LENGTH - 1));
    const oppositeBases = alignment.orientation === 'fwd' ? reverseComplement(bases) : bases;
    const isInverted = sharesWord(oppositeBases, sequence);
    const quals = read.effectiveQuals.slice(...getNearestBounds(MINIMUM_DIVERGENT_LENGTH));
    const contradictsOtherRead =
      countReliableBases(quals) === MINIMUM_DIVERGENT_LENGTH &&
      reads.some(evidence => getObservation(evidence, nextIndex));
    if (kind !== 'unmatched' && !isInverted && !contradictsOtherRead) return [];
    return { referenceIndex: wrapIndex(lastIndex, sequence.length), isInverted };
  });
}

function sharesWord(bases: string, sequence: string): boolean {
  const wrappedSequence = sequence + sequence.slice(0, WORD_LENGTH - 1);
  for (let start = 0; start + WORD_LENGTH <= bases.length; start++) {
    if (wrappedSequence.includes(bases.slice(start, start + WORD_LENGTH))) return true;
  }
  return false;
}
