import { describeAnnotation } from '../../annotation/describeAnnotation';
import { groupBy } from '../../collections/groupBy';
import {
  getRangeLength,
  mergeRanges,
  sumRangeLengths,
  type IndexRange,
} from '../../sequence/indexRange';
import { formatList, formatRanges } from '../../text/formatList';
import { formatCount, formatInteger } from '../../text/formatNumbers';
import type { CheckedRead, MergedDifference } from '../cloneCheck';
import type { CloneVerdict, Judgement } from '../judgeClone';
import { getNamedRead, type JudgedCheck } from '../judgedCheck';
import { describeWithPosition } from './describeDifference';
import { describeConfirmedFeatures, describeDifferingFeatures } from './describeFeatures';
import { describeReadProblem } from './describeRead';

const MAXIMUM_LISTED_COUNT = 3;
/** More findings of one kind than this are counted instead. */
const MAXIMUM_DESCRIBED_COUNT = 2;
const CLAUSE_PREFIXES = { inside: ' in ', edge: ', at the ', whole: ', with ' };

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
  const { verdict, feature, scopeRanges, standingFlagIndexes, uncoveredRanges, suspectReads } =
    check.judgement;
  const reasons = describeDifferences(check);
  if (!feature) reasons.push(...describeDifferingFeatures(check));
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
  if (verdict !== 'differs') reasons.push(...listCaveats(check));
  if (feature) {
    const label = CLONE_VERDICT_LABELS[check.judgement.referenceVerdict];
    reasons.push(`Whole reference: ${label.toLowerCase()}.`);
  } else if (verdict === 'needsLook' || verdict === 'notCovered') {
    reasons.push(...describeConfirmedFeatures(check));
  }
  return reasons;
}

/** An edit, or an ambiguity code in the reference, can turn a difference into a match. */
function listCaveats({ record, reference, judgement }: JudgedCheck): string[] {
  const caveats: string[] = [];
  const editCount = record.body.reads.reduce((sum, read) => sum + read.editCount, 0);
  if (editCount > 0) caveats.push(`The reads include ${formatCount(editCount, 'edit')}.`);
  const ambiguousCount = judgement.scopeRanges
    .map(({ start, end }) => reference.sequence.slice(start, end).replace(/[ACGT]+/g, ''))
    .join('').length;
  if (ambiguousCount > 0) {
    caveats.push(
      `The reference leaves ${formatCount(ambiguousCount, 'base')} open, as N or another code.`,
    );
  }
  return caveats;
}

function describeDifferences({ judgement, reference: { sequence } }: JudgedCheck): string[] {
  const established = judgement.differences.filter(({ status }) => status === 'established');
  const disputed = judgement.differences.filter(({ status }) => status === 'disputed');
  const listAll = (differences: readonly MergedDifference[]) =>
    differences.map(difference => describeWithPosition(difference, sequence)).join(' and ');

  const sentences: string[] = [];
  if (established.length > MAXIMUM_DESCRIBED_COUNT) {
    sentences.push(
      `${formatInteger(established.length)} differences. The first is ${listAll([established[0]])}.`,
    );
  } else if (established.length > 0) {
    const meaning = established.length === 1 ? formatAnnotationClause(established[0]) : '';
    sentences.push(`${listAll(established)}${meaning}.`);
  }
  if (disputed.length > 0) {
    const subject =
      disputed.length > MAXIMUM_DESCRIBED_COUNT
        ? `${formatInteger(disputed.length)} positions`
        : listAll(disputed);
    sentences.push(`Good reads disagree on ${subject}.`);
  }
  return sentences;
}

function formatAnnotationClause({ annotation }: MergedDifference): string {
  if (annotation.length === 0) return '';
  return CLAUSE_PREFIXES[annotation[0].extent] + describeAnnotation(annotation);
}

function describeFlags(referenceIndexes: readonly number[]): string {
  if (referenceIndexes.length > MAXIMUM_DESCRIBED_COUNT) {
    return `${formatInteger(referenceIndexes.length)} mixed peaks that no other read clears.`;
  }
  const positions = referenceIndexes.map(index => formatInteger(index + 1));
  return `A mixed peak at ${positions.join(' and at ')}.`;
}

function describeUncovered(ranges: readonly IndexRange[]): string {
  if (ranges.length <= MAXIMUM_LISTED_COUNT) return `Not covered: ${formatRanges(ranges)}.`;
  const longestRanges = [...ranges]
    .sort((first, second) => getRangeLength(second) - getRangeLength(first))
    .slice(0, MAXIMUM_DESCRIBED_COUNT);
  const omittedCount = formatInteger(ranges.length - longestRanges.length);
  return `Not covered: ${formatRanges(mergeRanges(longestRanges))} and ${omittedCount} more.`;
}

/** Names the reads under each distinct problem. */
function describeReads(reads: readonly CheckedRead[], { record }: JudgedCheck): string[] {
  return groupBy(reads, read => describeReadProblem(read) ?? '').map(group => {
    const names = group.map(read => getNamedRead(record, read.traceId).name);
    return `${formatList(names, MAXIMUM_LISTED_COUNT)}: ${describeReadProblem(group[0])}.`;
  });
}
