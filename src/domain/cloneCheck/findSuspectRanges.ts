import type { Alignment } from '../alignment/alignment';
import { listChanges } from '../alignment/listChanges';
import { splitAtOrigin } from '../sequence/circularRanges';
import { getRangeLength, type IndexRange } from '../sequence/indexRange';
import { RELIABLE_QUALITY } from '../sequence/read';
import { getAlignedSpan } from './alignedSpan';
import type { CheckedRead } from './cloneCheck';

/** A read that does not align is a failed reaction below this many Q20 bases, and else other DNA. */
const MINIMUM_UNRELATED_BASE_COUNT = 40;

type ReadFindings = Omit<CheckedRead, 'suspectRanges'>;

/** Returns the reference bases that a problem of `read` puts in doubt: all, if it has no position. */
export function findSuspectRanges(read: ReadFindings, referenceLength: number): IndexRange[] {
  const { alignment, divergences } = read;
  if (hasUnlocatedProblem(read)) return [{ start: 0, end: referenceLength }];
  if (!alignment) return [];

  const ranges = divergences.map(({ referenceIndex: start }) => ({ start, end: start + 1 }));
  if (alignment.coverage.status === 'partial' || divergences.some(end => end.isInverted)) {
    ranges.push(projectReadRange(alignment, { start: 0, end: alignment.readLength }));
  }
  if (read.genotype?.slippage) {
    const mixedStart = read.genotype.mixedStart - read.firstBaseIndex;
    const { length } = read.genotype.slippage;
    const start = Math.min(mixedStart, alignment.readRange.end) - length;
    ranges.push(projectReadRange(alignment, { start, end: mixedStart + length }));
  }
  return ranges.flatMap(range => splitAtOrigin(range, referenceLength));
}

function hasUnlocatedProblem(read: ReadFindings): boolean {
  const { alignment, genotype } = read;
  if (!alignment)
    return genotype !== null || read.reliableBaseCount >= MINIMUM_UNRELATED_BASE_COUNT;
  if (!read.isMultiMapped) return genotype !== null && !genotype.slippage;
  return (
    genotype !== null ||
    alignment.coverage.status === 'partial' ||
    listChanges(alignment).some(change => change.effectiveQ >= RELIABLE_QUALITY)
  );
}

/** Maps `range` of the read to the reference, counting from the nearer end of the alignment. */
function projectReadRange(alignment: Alignment, range: IndexRange): IndexRange {
  const { readRange, orientation } = alignment;
  const span = getAlignedSpan(alignment);
  const [startOffset, endOffset] = [range.start, range.end].map(index =>
    index - readRange.start < readRange.end - index
      ? index - readRange.start
      : getRangeLength(span) + index - readRange.end,
  );
  return orientation === 'fwd'
    ? { start: span.start + startOffset, end: span.start + endOffset }
    : { start: span.end - endOffset, end: span.end - startOffset };
}
