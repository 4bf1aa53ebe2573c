import { sumRangeLengths } from '../../sequence/indexRange';
import { formatInteger, formatPercent } from '../../text/formatNumbers';
import type { JudgedCheck } from '../judgedCheck';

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
