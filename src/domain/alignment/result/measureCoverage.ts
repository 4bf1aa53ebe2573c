import { getRangeLength, type IndexRange } from '../../sequence/indexRange';
import { RELIABLE_QUALITY } from '../../sequence/read';
import type { ReadCoverage, UnalignedEnd } from '../alignment';
import { toReadRange, type MappedRead } from './mappedRead';

/** Fewer unaligned bases than this may be a primer tail. */
const MINIMUM_UNMATCHED_LENGTH = 40;

export function measureCoverage(mappedRead: MappedRead): ReadCoverage {
  const { segments, strandBases } = mappedRead;
  const alignedBaseCount = segments.reduce((sum, path) => sum + path.readEnd - path.readStart, 0);
  const unalignedEnds = listUnalignedEnds(mappedRead);
  return {
    status: getCoverageStatus(unalignedEnds),
    alignedBaseCount,
    alignedShare: alignedBaseCount / strandBases.length,
    unalignedEnds,
  };
}

function getCoverageStatus(unalignedEnds: readonly UnalignedEnd[]): ReadCoverage['status'] {
  if (unalignedEnds.some(end => end.kind === 'unmatched')) return 'partial';
  return unalignedEnds.some(end => end.kind === 'pastReferenceEnd') ? 'pastReferenceEnd' : 'full';
}

/** True when the read would overhang an end of the reference if its alignment went on. */
export function overhangsReference(mappedRead: MappedRead): boolean {
  return getRangeLength(getFacingRange(mappedRead)) < mappedRead.strandBases.length;
}

/** Returns the part of `strandBases` that would face the reference if its alignment went on. */
function getFacingRange(mappedRead: MappedRead): IndexRange {
  const { segments, strandBases, referenceSequence } = mappedRead;
  if (mappedRead.isCircular) return { start: 0, end: strandBases.length };
  const first = segments[0];
  const last = segments[segments.length - 1];
  return {
    start: Math.max(0, first.readStart - first.referenceStart),
    end: Math.min(strandBases.length, last.readEnd + referenceSequence.length - last.referenceEnd),
  };
}

function listUnalignedEnds(mappedRead: MappedRead): UnalignedEnd[] {
  const { read, segments, strandBases, orientation } = mappedRead;
  const { readStart } = segments[0];
  const { readEnd } = segments[segments.length - 1];
  const facingRange = getFacingRange(mappedRead);
  const quals = read.effectiveQuals ?? read.quals;
  const strandQuals = orientation === 'fwd' ? quals : quals.slice().reverse();

  const ends = [
    {
      readRange: toReadRange(mappedRead, 0, readStart),
      kind: classifyEnd(readStart, strandQuals.slice(facingRange.start, readStart).reverse()),
    },
    {
      readRange: toReadRange(mappedRead, readEnd, strandBases.length),
      kind: classifyEnd(strandBases.length - readEnd, strandQuals.slice(readEnd, facingRange.end)),
    },
  ].filter(end => getRangeLength(end.readRange) > 0);
  return orientation === 'fwd' ? ends : ends.reverse();
}

/** `facingQuals` belong to the end's bases that face the reference, from the alignment outwards. */
function classifyEnd(baseCount: number, facingQuals: readonly number[]): UnalignedEnd['kind'] {
  // Every prefix counts, so that a long noisy tail cannot hide reliable bases that do not match.
  let qualitySum = 0;
  for (let length = 1; length <= facingQuals.length; length++) {
    qualitySum += facingQuals[length - 1];
    if (length >= MINIMUM_UNMATCHED_LENGTH && qualitySum >= length * RELIABLE_QUALITY) {
      return 'unmatched';
    }
  }
  return facingQuals.length < baseCount ? 'pastReferenceEnd' : 'clipped';
}
