import { getRangeLength } from '../../sequence/indexRange';
import { RELIABLE_QUALITY } from '../../sequence/read';
import { computeMeanQuality } from '../../trace/qualityStatistics';
import type { ReadCoverage, UnalignedEnd } from '../alignment';
import { toReadRange, type PlacedRead } from './placedRead';

/** Fewer unaligned bases than this may be a primer tail. */
const MINIMUM_UNMATCHED_LENGTH = 40;

export function measureCoverage(placedRead: PlacedRead): ReadCoverage {
  const { segments, strandBases } = placedRead;
  const alignedBaseCount = segments.reduce((sum, path) => sum + path.readEnd - path.readStart, 0);
  const unalignedEnds = listUnalignedEnds(placedRead);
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

function listUnalignedEnds(placedRead: PlacedRead): UnalignedEnd[] {
  const { read, segments, strandBases, referenceSequence, isCircular } = placedRead;
  const first = segments[0];
  const last = segments[segments.length - 1];

  // The read bases that would face a reference base if the alignment went on without gaps.
  const facingRange = isCircular
    ? { start: 0, end: strandBases.length }
    : toReadRange(
        placedRead,
        first.readStart - first.referenceStart,
        last.readEnd + referenceSequence.length - last.referenceEnd,
      );

  return [
    toReadRange(placedRead, 0, first.readStart),
    toReadRange(placedRead, last.readEnd, strandBases.length),
  ]
    .filter(readRange => getRangeLength(readRange) > 0)
    .sort((firstRange, secondRange) => firstRange.start - secondRange.start)
    .map(readRange => {
      const facingQuals = (read.effectiveQuals ?? read.quals).slice(
        Math.max(readRange.start, facingRange.start),
        Math.min(readRange.end, facingRange.end),
      );
      return { readRange, kind: classifyEnd(getRangeLength(readRange), facingQuals) };
    });
}

function classifyEnd(baseCount: number, facingQuals: readonly number[]): UnalignedEnd['kind'] {
  const isUnmatched =
    facingQuals.length >= MINIMUM_UNMATCHED_LENGTH &&
    computeMeanQuality(facingQuals) >= RELIABLE_QUALITY;
  if (isUnmatched) return 'unmatched';
  return facingQuals.length < baseCount ? 'pastReferenceEnd' : 'clipped';
}
