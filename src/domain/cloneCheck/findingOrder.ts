import { getAnchorIndex } from '../annotation/variant';
import { compareFeatures } from '../reference/rankFeatures';
import { hasOverlap, mergeRanges } from '../sequence/indexRange';
import type { CloneCheck, MergedDifference } from './cloneCheck';
import type { JudgedCheck } from './judgedCheck';

const STATUSES_BY_SEVERITY = ['established', 'disputed', 'unresolved', 'overruled'] as const;

type Findings = Pick<CloneCheck, 'differences' | 'standingFlagIndexes'>;

/** Returns the reference indexes of the standing flags and all but overruled differences, sorted. */
export function listFindingIndexes({ differences, standingFlagIndexes }: Findings): number[] {
  const differenceIndexes = differences
    .filter(({ status }) => status !== 'overruled')
    .map(getAnchorIndex);
  return [...differenceIndexes, ...standingFlagIndexes].sort((first, second) => first - second);
}

/** Returns the nearest finding's index within `maximumDistance`, or else `referenceIndex` itself. */
export function snapToFinding(
  findings: Findings,
  referenceIndex: number,
  maximumDistance: number,
): number {
  const getDistance = (index: number) => Math.abs(index - referenceIndex);
  const [nearestIndex = referenceIndex] = listFindingIndexes(findings)
    .filter(index => getDistance(index) <= maximumDistance)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearestIndex;
}

/** Returns the differences that decide a verdict first. Each status stays in reference order. */
export function sortBySeverity(differences: readonly MergedDifference[]): MergedDifference[] {
  return STATUSES_BY_SEVERITY.flatMap(status =>
    differences.filter(difference => difference.status === status),
  );
}

/** Returns the features that overlap a read first, and each group in `compareFeatures` order. */
export function sortFeatureIndexes({ record, reference: { features } }: JudgedCheck): number[] {
  const readRanges = mergeRanges(
    record.body.reads.flatMap(read => read.alignment?.referenceRanges ?? []),
  );
  const indexes = [...features.keys()].sort((first, second) =>
    compareFeatures(features[first], features[second]),
  );
  const isReached = (index: number) => hasOverlap(features[index].parts, readRanges);
  return [...indexes.filter(isReached), ...indexes.filter(index => !isReached(index))];
}
