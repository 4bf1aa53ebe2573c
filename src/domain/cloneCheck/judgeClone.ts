import { listAffectedRanges } from '../annotation/variant';
import type { Feature, Reference } from '../reference/reference';
import {
  containsIndex,
  hasOverlap,
  intersectRanges,
  mergeRanges,
  type IndexRange,
} from '../sequence/indexRange';
import type { CheckedRead, CloneCheck, MergedDifference } from './cloneCheck';

export type CloneVerdict = 'differs' | 'needsLook' | 'notCovered' | 'confirmed';

/** A verdict with the findings of a check that lie in its scope. */
export interface Judgement extends Pick<
  CloneCheck,
  'differences' | 'mixedSites' | 'standingFlagIndexes' | 'uncoveredRanges'
> {
  verdict: CloneVerdict;
  referenceVerdict: CloneVerdict;
  /** Parallel to the reference's features. */
  featureVerdicts: CloneVerdict[];
  /** Null for the whole reference. */
  feature: Feature | null;
  scopeRanges: IndexRange[];
  /** Reads that match only in part, turn mixed, or are good but do not align. */
  suspectReads: CheckedRead[];
}

/** Gives the verdict for `reference.features[featureIndex]`, or for the whole reference. */
export function judgeClone(
  check: CloneCheck,
  { sequence, features }: Reference,
  featureIndex: number | null,
): Judgement {
  const feature = featureIndex === null ? null : features[featureIndex];
  const scopeRanges = feature ? mergeRanges(feature.parts) : [{ start: 0, end: sequence.length }];
  const isInScope = (index: number) => scopeRanges.some(range => containsIndex(range, index));
  const verdictRanges = listVerdictRanges(check, sequence);
  const getVerdict = (judgedRanges: readonly IndexRange[]) =>
    verdictRanges.find(({ ranges }) => hasOverlap(ranges, judgedRanges))?.verdict ?? 'confirmed';
  return {
    verdict: getVerdict(scopeRanges),
    referenceVerdict: getVerdict([{ start: 0, end: sequence.length }]),
    featureVerdicts: features.map(({ parts }) => getVerdict(parts)),
    feature,
    scopeRanges,
    differences: check.differences.filter(difference =>
      hasOverlap(listAffectedRanges(difference, sequence), scopeRanges),
    ),
    mixedSites: check.mixedSites.filter(site => isInScope(site.referenceIndex)),
    standingFlagIndexes: check.standingFlagIndexes.filter(isInScope),
    uncoveredRanges: intersectRanges(check.uncoveredRanges, scopeRanges),
    suspectReads: check.reads.filter(read => hasOverlap(read.suspectRanges, scopeRanges)),
  };
}

/** Returns the reference bases to which each verdict but 'confirmed' applies, by precedence. */
function listVerdictRanges(check: CloneCheck, sequence: string) {
  const listDifferenceRanges = (status: MergedDifference['status']) =>
    check.differences
      .filter(difference => difference.status === status)
      .flatMap(difference => listAffectedRanges(difference, sequence));
  const doubtfulRanges = [
    ...listDifferenceRanges('disputed'),
    ...check.reads.flatMap(read => read.suspectRanges),
    ...check.standingFlagIndexes.map(start => ({ start, end: start + 1 })),
  ];
  return [
    { verdict: 'differs', ranges: listDifferenceRanges('established') },
    { verdict: 'needsLook', ranges: doubtfulRanges },
    { verdict: 'notCovered', ranges: check.uncoveredRanges },
  ] as const;
}
