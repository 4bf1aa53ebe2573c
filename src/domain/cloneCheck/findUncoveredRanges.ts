import type { Reference } from '../reference/reference';
import { splitAtOrigin, wrapIndex } from '../sequence/circularRanges';
import type { IndexRange } from '../sequence/indexRange';
import { areCodesCompatible, isBase } from '../sequence/iupac';
import { RELIABLE_QUALITY } from '../sequence/read';
import { CHANCE_MATCH_LENGTH, getAlignedSpan } from './alignedSpan';
import type { MergedDifference } from './cloneCheck';
import { getObservation, type ReadEvidence } from './readEvidence';

/** One call at Q20 gives a base this much support, and any other call gives 1. */
const REQUIRED_SUPPORT = 2;

/**
 * Returns the bases whose reference call is neither read at Q20 nor agreed by two reads, without
 * those of a difference at Q20, which is a finding of its own.
 */
export function findUncoveredRanges(
  reads: readonly ReadEvidence[],
  differences: readonly MergedDifference[],
  reference: Reference,
): IndexRange[] {
  const support = sumSupport(reads, reference.sequence);
  const setSupport = (range: IndexRange, value: number) =>
    splitAtOrigin(range, support.length).forEach(({ start, end }) =>
      support.fill(value, start, end),
    );
  const getFlanks = (nextIndex: number) => ({ start: nextIndex - 1, end: nextIndex + 1 });

  for (const index of findUnspannedJunctions(reads, reference)) setSupport(getFlanks(index), 0);
  for (const { start, end, status } of differences) {
    if (status === 'unresolved') setSupport(start === end ? getFlanks(start) : { start, end }, 0);
  }
  for (const difference of differences) {
    if (difference.status === 'established' || difference.status === 'disputed')
      setSupport(difference, REQUIRED_SUPPORT);
  }
  return listUnsupportedRanges(support);
}

function sumSupport(reads: readonly ReadEvidence[], sequence: string): Uint16Array {
  const support = new Uint16Array(sequence.length);
  const countedDigests = new Set<string>();
  for (const { trace, start, observations } of reads) {
    // One file imported under two names is not two reads that agree.
    const weakSupport = countedDigests.has(trace.sha256) ? 0 : 1;
    countedDigests.add(trace.sha256);
    observations.forEach(({ code, quality }, offset) => {
      const index = (start + offset) % sequence.length;
      if (isBase(code) && areCodesCompatible(code, sequence[index])) {
        support[index] += quality >= RELIABLE_QUALITY ? REQUIRED_SUPPORT : weakSupport;
      }
    });
  }
  return support;
}

/**
 * Returns the alignment ends that another read continues but none spans by CHANCE_MATCH_LENGTH on
 * both sides. Every base there is covered, yet an insertion of any size could lie between the reads.
 */
function findUnspannedJunctions(
  reads: readonly ReadEvidence[],
  { sequence, circular }: Reference,
): number[] {
  const baseCount = sequence.length;
  const isRead = (index: number) => reads.some(evidence => getObservation(evidence, index));
  const isSpanned = (index: number) =>
    reads.some(({ start, alignment }) => {
      const distance = wrapIndex(index - CHANCE_MATCH_LENGTH - start, baseCount);
      return start + distance + CHANCE_MATCH_LENGTH < getAlignedSpan(alignment).end;
    });
  return reads
    .map(({ alignment }) => getAlignedSpan(alignment).end)
    .filter(end => circular || wrapIndex(end - 1, baseCount) + 1 + CHANCE_MATCH_LENGTH < baseCount)
    .filter(end => isRead(end) && isRead(end + CHANCE_MATCH_LENGTH) && !isSpanned(end));
}

function listUnsupportedRanges(support: Uint16Array): IndexRange[] {
  const ranges: IndexRange[] = [];
  for (let index = 0; index < support.length; index++) {
    if (support[index] >= REQUIRED_SUPPORT) continue;
    const previous: IndexRange | undefined = ranges[ranges.length - 1];
    if (previous?.end === index) previous.end++;
    else ranges.push({ start: index, end: index + 1 });
  }
  return ranges;
}
