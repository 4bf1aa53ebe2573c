import { describeAnnotation } from '../../annotation/describeAnnotation';
import { formatRanges } from '../../reference/describeReference';
import { isPrimerSite } from '../../reference/reference';
import { mergeRanges, sumRangeLengths } from '../../reference/referenceRanges';
import { getRangeLength, type IndexRange } from '../../sequence/indexRange';
import { formatList } from '../../text/formatList';
import { formatCount, formatInteger, formatPercent } from '../../text/formatNumbers';
import type { CheckedRead, MergedDifference } from '../cloneCheck';
import { rankFeatures } from '../findingOrder';
import type { CloneVerdict, Judgement } from '../judgeClone';
import { getNamedRead, type JudgedCheck } from '../judgedCheck';
import { describeWithPosition } from './describeDifference';
import { describeReadProblem } from './describeRead';

const MAXIMUM_LISTED_COUNT = 3;
/** More findings of one kind than this are counted instead. */
const MAXIMUM_SPELLED_COUNT = 2;

export const CLONE_VERDICT_LABELS: Record<CloneVerdict, string> = {
  differs: 'Differs',
  needsLook: 'Needs a look',
  notCovered: 'Not fully covered',
  confirmed: 'Confirmed',
};

/** Names a chosen feature, so that its verdict cannot be taken for the whole clone's. */
export function formatVerdictTitle({ verdict, feature }: Judgement): string {
  const label = CLONE_VERDICT_LABELS[verdict];
  return feature ? `${label}: ${feature.name}` : label;
}

/** Returns a sentence for each kind of finding, the one that decided the verdict first. */
export function listVerdictReasons(check: JudgedCheck): string[] {
  const { verdict, scopeRanges, standingFlagIndexes, uncoveredRanges, suspectReads } =
    check.judgement;
  const reasons = describeDifferences(check);
  if (verdict === 'confirmed') {
    reasons.push(
      `All ${formatInteger(sumRangeLengths(scopeRanges))} bases match, each read at Q20 or by two reads.`,
    );
  }
  reasons.push(...describeReads(suspectReads, check));
  if (standingFlagIndexes.length > 0) reasons.push(describeFlags(standingFlagIndexes));
  if (uncoveredRanges.length > 0) reasons.push(describeUncovered(uncoveredRanges));
  const failedReads = check.record.body.reads.filter(
    read => !read.alignment && !suspectReads.includes(read),
  );
  reasons.push(...describeReads(failedReads, check));
  return [...reasons, ...describeEdits(check), ...describeOtherScopes(check)];
}

/** An edit can turn a real difference into a match. */
function describeEdits({ record, judgement }: JudgedCheck): string[] {
  const editCount = record.body.reads.reduce((sum, read) => sum + read.editCount, 0);
  if (judgement.verdict === 'differs' || editCount === 0) return [];
  return [`The reads include ${formatCount(editCount, 'edit')}.`];
}

/** Gives the whole reference's verdict beside a feature's, and the features' beside the whole's. */
function describeOtherScopes(check: JudgedCheck): string[] {
  const { feature, referenceVerdict, featureVerdicts } = check.judgement;
  if (feature) return [`Whole reference: ${CLONE_VERDICT_LABELS[referenceVerdict].toLowerCase()}.`];
  if (referenceVerdict === 'confirmed') return [];

  const listedVerdict = referenceVerdict === 'differs' ? 'differs' : 'confirmed';
  const names = rankFeatures(check)
    .filter(index => featureVerdicts[index] === listedVerdict)
    .map(index => check.reference.features[index])
    .filter(listedFeature => !isPrimerSite(listedFeature))
    .map(({ name }) => name);
  if (names.length === 0) return [];
  return [`${CLONE_VERDICT_LABELS[listedVerdict]} in ${formatList(names, MAXIMUM_LISTED_COUNT)}.`];
}

function describeDifferences({ judgement, reference: { sequence } }: JudgedCheck): string[] {
  const established = judgement.differences.filter(({ status }) => status === 'established');
  const disputed = judgement.differences.filter(({ status }) => status === 'disputed');
  const listAll = (differences: readonly MergedDifference[]) =>
    differences.map(difference => describeWithPosition(difference, sequence)).join(' and ');

  const sentences: string[] = [];
  if (established.length > MAXIMUM_SPELLED_COUNT) {
    sentences.push(
      `${formatInteger(established.length)} differences. The first is ${listAll([established[0]])}.`,
    );
  } else if (established.length > 0) {
    const meaning = established.length === 1 ? describeAnnotation(established[0].annotation) : '';
    sentences.push(`${listAll(established)}${meaning && ` in ${meaning}`}.`);
  }
  if (disputed.length > 0) {
    const subject =
      disputed.length > MAXIMUM_SPELLED_COUNT
        ? `${formatInteger(disputed.length)} positions`
        : listAll(disputed);
    sentences.push(`Good reads disagree on ${subject}.`);
  }
  return sentences;
}

function describeFlags(referenceIndexes: readonly number[]): string {
  if (referenceIndexes.length > MAXIMUM_SPELLED_COUNT) {
    return `${formatInteger(referenceIndexes.length)} mixed peaks that no other read clears.`;
  }
  const positions = referenceIndexes.map(index => formatInteger(index + 1));
  return `A mixed peak at ${positions.join(' and at ')}.`;
}

function describeUncovered(ranges: readonly IndexRange[]): string {
  if (ranges.length <= MAXIMUM_LISTED_COUNT) return `Not covered: ${formatRanges(ranges)}.`;
  const longestRanges = [...ranges]
    .sort((first, second) => getRangeLength(second) - getRangeLength(first))
    .slice(0, MAXIMUM_SPELLED_COUNT);
  const omittedCount = formatInteger(ranges.length - longestRanges.length);
  return `Not covered: ${formatRanges(mergeRanges(longestRanges))} and ${omittedCount} more.`;
}

/** Names the reads under each distinct problem. */
function describeReads(reads: readonly CheckedRead[], { record }: JudgedCheck): string[] {
  return [...new Set(reads.map(describeReadProblem))].map(problem => {
    const names = reads
      .filter(read => describeReadProblem(read) === problem)
      .map(read => getNamedRead(record, read.traceId).name);
    return `${formatList(names, MAXIMUM_LISTED_COUNT)}: ${problem}.`;
  });
}

export function listCheckStats({
  record,
  judgement,
}: JudgedCheck): { label: string; value: string }[] {
  const { reads } = record.body;
  const uncoveredShare =
    sumRangeLengths(judgement.uncoveredRanges) / sumRangeLengths(judgement.scopeRanges);
  const differenceCount = judgement.differences.filter(
    ({ status }) => status === 'established',
  ).length;
  return [
    {
      label: differenceCount === 1 ? 'Difference' : 'Differences',
      value: formatInteger(differenceCount),
    },
    { label: 'Covered', value: formatPercent(1 - uncoveredShare) },
    {
      label: 'Reads aligned',
      value: `${reads.filter(read => read.alignment).length} of ${reads.length}`,
    },
  ];
}
