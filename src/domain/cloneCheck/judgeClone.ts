import type { Alignment } from '../alignment/alignment';
import { splitAtOrigin } from '../alignment/circularRanges';
import { listChanges } from '../alignment/listChanges';
import { locateVariant } from '../annotation/featureCoordinates';
import type { Feature, Reference } from '../reference/reference';
import { intersectRanges, mergeRanges } from '../reference/referenceRanges';
import { containsIndex, type IndexRange } from '../sequence/indexRange';
import { RELIABLE_QUALITY } from '../sequence/read';
import { getAlignedSpan } from './alignedSpan';
import type { CheckedRead, CloneCheck } from './cloneCheck';

/** A read that does not align is a failed reaction below this many Q20 bases, and other DNA from it on. */
const MINIMUM_FOREIGN_BASE_COUNT = 40;

export type CloneVerdict = 'differs' | 'needsLook' | 'notCovered' | 'confirmed';

/** A verdict with the findings of a check that lie in its scope. */
export interface Judgement extends Pick<
  CloneCheck,
  'differences' | 'mixedSites' | 'standingFlagIndexes' | 'uncoveredRanges'
> {
  verdict: CloneVerdict;
  /** Null for the whole reference. */
  feature: Feature | null;
  scopeRanges: IndexRange[];
  /** Reads that match only in part, turn mixed, or are good but do not align. */
  suspectReads: CheckedRead[];
}

/** Gives the verdict for `reference.features[featureIndex]`, or for the whole reference. */
export function judgeClone(
  check: CloneCheck,
  reference: Reference,
  featureIndex: number | null,
): Judgement {
  const baseCount = reference.sequence.length;
  const feature = featureIndex === null ? null : reference.features[featureIndex];
  const scopeRanges = feature ? mergeRanges(feature.parts) : [{ start: 0, end: baseCount }];
  const isInScope = (index: number) => isInRanges(scopeRanges, index);
  const findings = {
    differences: check.differences.filter(
      difference => !feature || locateVariant(feature, difference, baseCount),
    ),
    mixedSites: check.mixedSites.filter(site => isInScope(site.referenceIndex)),
    standingFlagIndexes: check.standingFlagIndexes.filter(isInScope),
    uncoveredRanges: intersectRanges(check.uncoveredRanges, scopeRanges),
    suspectReads: check.reads.filter(read => isSuspect(read, scopeRanges)),
  };
  return { ...findings, verdict: decideVerdict(findings), feature, scopeRanges };
}

function isInRanges(ranges: readonly IndexRange[], index: number): boolean {
  return ranges.some(range => containsIndex(range, index));
}

function decideVerdict(
  findings: Omit<Judgement, 'verdict' | 'feature' | 'scopeRanges'>,
): CloneVerdict {
  const { differences, suspectReads, standingFlagIndexes, uncoveredRanges } = findings;
  if (differences.some(({ status }) => status === 'established')) return 'differs';
  const hasDispute = differences.some(({ status }) => status === 'disputed');
  if (hasDispute || suspectReads.length > 0 || standingFlagIndexes.length > 0) return 'needsLook';
  return uncoveredRanges.length > 0 ? 'notCovered' : 'confirmed';
}

/** A problem without a known position, such as a mixture, counts for every feature. */
function isSuspect(read: CheckedRead, scopeRanges: readonly IndexRange[]): boolean {
  if (read.genotype) return true;
  if (!read.alignment) return read.reliableBaseCount >= MINIMUM_FOREIGN_BASE_COUNT;
  const isPartial = read.alignment.coverage.status === 'partial';
  if (read.fitsElsewhere) {
    return (
      isPartial || listChanges(read.alignment).some(change => change.effectiveQ >= RELIABLE_QUALITY)
    );
  }
  if (!isPartial) return read.divergenceIndexes.some(index => isInRanges(scopeRanges, index));
  return intersectRanges(projectWholeRead(read.alignment), scopeRanges).length > 0;
}

/** Returns the reference that the read would cover if its unaligned ends matched. */
function projectWholeRead(alignment: Alignment): IndexRange[] {
  const { readRange, readLength, orientation, referenceLength } = alignment;
  const endLengths = [readRange.start, readLength - readRange.end];
  const [leftLength, rightLength] = orientation === 'fwd' ? endLengths : endLengths.reverse();
  const { start, end } = getAlignedSpan(alignment);
  return splitAtOrigin({ start: start - leftLength, end: end + rightLength }, referenceLength);
}
