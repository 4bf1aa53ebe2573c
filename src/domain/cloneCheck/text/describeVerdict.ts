import { describeAnnotation } from '../../annotation/describeAnnotation';
import { formatRanges } from '../../reference/describeReference';
import { sumRangeLengths } from '../../reference/referenceRanges';
import { formatList } from '../../text/formatList';
import { formatInteger, formatPercent } from '../../text/formatNumbers';
import type { CheckedRead, MergedDifference } from '../cloneCheck';
import { judgeClone, type CloneVerdict, type Judgement } from '../judgeClone';
import { getNamedRead, type JudgedCheck } from '../judgedCheck';
import { describeWithPosition } from './describeDifference';
import { describeReadProblem } from './describeRead';

const MAXIMUM_LISTED_COUNT = 3;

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
  if (standingFlagIndexes.length > 0) {
    const positions = standingFlagIndexes.map(index => formatInteger(index + 1));
    const subject = positions.length === 1 ? 'A mixed peak' : 'Mixed peaks';
    reasons.push(`${subject} at ${formatList(positions, MAXIMUM_LISTED_COUNT)}.`);
  }
  if (uncoveredRanges.length > 0)
    reasons.push(`Not covered: ${formatRanges(uncoveredRanges, MAXIMUM_LISTED_COUNT)}.`);
  const failedReads = check.record.body.reads.filter(
    read => !read.alignment && !suspectReads.includes(read),
  );
  reasons.push(...describeReads(failedReads, check));
  if (check.judgement.feature) {
    const { verdict: overallVerdict } = judgeClone(check.record.body, check.reference, null);
    reasons.push(`Whole reference: ${CLONE_VERDICT_LABELS[overallVerdict].toLowerCase()}.`);
  }
  return reasons;
}

function describeDifferences({ judgement, reference: { sequence } }: JudgedCheck): string[] {
  const established = judgement.differences.filter(({ status }) => status === 'established');
  const disputed = judgement.differences.filter(({ status }) => status === 'disputed');
  const describeAll = (differences: readonly MergedDifference[]) =>
    formatList(
      differences.map(difference => describeWithPosition(difference, sequence)),
      MAXIMUM_LISTED_COUNT,
    );

  const sentences: string[] = [];
  if (established.length > 0) {
    const meaning = established.length === 1 ? describeAnnotation(established[0].annotation) : '';
    sentences.push(`${describeAll(established)}${meaning && ` in ${meaning}`}.`);
  }
  if (disputed.length > 0) sentences.push(`Good reads disagree on ${describeAll(disputed)}.`);
  return sentences;
}

/** Names the reads under each distinct problem. */
function describeReads(reads: readonly CheckedRead[], { record }: JudgedCheck): string[] {
  return [...new Set(reads.map(describeReadProblem))].map(problem => {
    const names = reads
      .filter(read => describeReadProblem(read) === problem)
      .map(read => getNamedRead(record, read.traceId).name);
    return `${problem}: ${formatList(names, MAXIMUM_LISTED_COUNT)}.`;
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
