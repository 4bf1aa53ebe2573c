import { listAffectedRanges } from '../annotation/variant';
import type { Feature, Reference } from '../reference/reference';
import { hasOverlap, intersectRanges, mergeRanges } from '../reference/referenceRanges';
import { containsIndex, type IndexRange } from '../sequence/indexRange';
import type { CheckedRead, CloneCheck } from './cloneCheck';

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
  const isInScope = (index: number) => scopeRanges.some(range => containsIndex(range, index));
  const findings = {
    differences: check.differences.filter(difference =>
      hasOverlap(listAffectedRanges(difference, reference.sequence), scopeRanges),
    ),
    mixedSites: check.mixedSites.filter(site => isInScope(site.referenceIndex)),
    standingFlagIndexes: check.standingFlagIndexes.filter(isInScope),
    uncoveredRanges: intersectRanges(check.uncoveredRanges, scopeRanges),
    suspectReads: check.reads.filter(read => hasOverlap(read.suspectRanges, scopeRanges)),
  };
  return { ...findings, verdict: decideVerdict(findings), feature, scopeRanges };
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
