import { describeGenotype } from '../../genotype/describeGenotype';
import { ORIENTATION_LABELS } from '../../sequence/read';
import { formatRanges } from '../../text/formatList';
import { formatCount, formatInteger, formatPercent } from '../../text/formatNumbers';
import type { CheckedRead } from '../cloneCheck';

export const ESTIMATED_QUALITY_NOTE =
  'Reads without quality values were judged by a quality estimated from their signal.';

/** Returns text such as "Forward · 2,210–2,930 · 99.4% identity". */
export function describeReadAlignment({
  alignment,
  baseCount,
  editCount,
  hasQualities,
}: CheckedRead): string {
  const facts = alignment
    ? [
        ORIENTATION_LABELS[alignment.orientation],
        formatRanges(alignment.referenceRanges),
        `${formatPercent(alignment.identity, 1)} identity`,
        `${formatPercent(alignment.coverage.alignedShare)} aligned`,
      ]
    : [formatCount(baseCount, 'base')];
  if (editCount > 0) facts.push(formatCount(editCount, 'edit'));
  if (!hasQualities) facts.push('no quality values');
  return facts.join(' · ');
}

/** Returns null for a read that aligns cleanly. */
export function describeReadProblem(read: CheckedRead): string | null {
  const { alignment, baseCount, isMultiMapped, divergences, genotype } = read;
  const problems: string[] = [];
  if (!alignment) problems.push(baseCount === 0 ? 'No usable sequence' : 'Does not align');
  if (alignment?.coverage.status === 'partial') problems.push('Matches only in part');
  for (const { referenceIndex, isInverted } of divergences) {
    const position = formatInteger(referenceIndex + 1);
    problems.push(
      isInverted
        ? `Changes strand at ${position}, so the insert may be reversed`
        : `Stops matching at ${position}`,
    );
  }
  if (isMultiMapped) problems.push('Fits more than one place');
  if (genotype) problems.push(describeGenotype(genotype).title);
  return problems.length > 0 ? problems.join('. ') : null;
}
