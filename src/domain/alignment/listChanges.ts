import { GAP } from '../sequence/iupac';
import { computeMeanQuality } from '../trace/qualityStatistics';
import type { Alignment, Difference, SequenceChange } from './alignment';

/**
 * Lists every difference and large event in column order, with each gap as one change. A gap looks
 * the same whether one local alignment spans it or it is a large event between two.
 */
export function listChanges(alignment: Pick<Alignment, 'diffs' | 'largeEvents'>): SequenceChange[] {
  const groups: Difference[][] = [];
  alignment.diffs.forEach((difference, index) => {
    if (index > 0 && isSameGap(alignment.diffs[index - 1], difference)) {
      groups[groups.length - 1].push(difference);
    } else {
      groups.push([difference]);
    }
  });
  return [...groups.map(mergeGapColumns), ...alignment.largeEvents].sort(
    (first, second) => first.column - second.column,
  );
}

function isSameGap(previous: Difference, next: Difference): boolean {
  const isGap = next.type === 'ins' || next.type === 'del';
  return isGap && next.type === previous.type && next.column === previous.column + 1;
}

function mergeGapColumns(group: readonly Difference[]): SequenceChange {
  const [first] = group;
  return {
    ...first,
    ref: first.type === 'ins' ? GAP : group.map(difference => difference.ref).join(''),
    read: first.type === 'del' ? GAP : group.map(difference => difference.read).join(''),
    q: Math.round(computeMeanQuality(group.map(difference => difference.q))),
    effectiveQ: Math.round(computeMeanQuality(group.map(difference => difference.effectiveQ))),
    columnCount: group.length,
  };
}
