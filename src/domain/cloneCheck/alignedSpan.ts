import type { Alignment } from '../alignment/alignment';
import { toVariant } from '../annotation/variant';
import { splitAtOrigin, wrapIndex } from '../sequence/circularRanges';
import { getRangeLength, sumRangeLengths, type IndexRange } from '../sequence/indexRange';

/** An alignment can run this many bases into unrelated sequence by chance. */
export const CHANCE_MATCH_LENGTH = 10;

/** The reference from the alignment's first column to its last. `end` counts on past the origin. */
export function getAlignedSpan({ referenceRanges }: Alignment): IndexRange {
  const { start } = referenceRanges[0];
  return { start, end: start + sumRangeLengths(referenceRanges) };
}

/** The aligned span without its large deletions, in column order and cut at the origin. */
export function listReadRanges(alignment: Alignment): IndexRange[] {
  const span = getAlignedSpan(alignment);
  const ranges: IndexRange[] = [];
  let start = span.start;
  for (const variant of alignment.largeEvents.map(toVariant)) {
    if (getRangeLength(variant) === 0) continue;
    const end = start + wrapIndex(variant.start - start, alignment.referenceLength);
    ranges.push({ start, end });
    start = end + getRangeLength(variant);
  }
  ranges.push({ start, end: span.end });
  return ranges.flatMap(range => splitAtOrigin(range, alignment.referenceLength));
}

/** Returns the read's unaligned ends that face reference bases, each with its side of the span. */
export function listMismatchedEnds({ coverage, orientation }: Alignment) {
  return coverage.unalignedEnds
    .filter(end => end.kind !== 'pastReferenceEnd')
    .map(end => {
      const isLeft = (end.readRange.start === 0) === (orientation === 'fwd');
      return { ...end, side: isLeft ? 'left' : 'right' } as const;
    });
}
