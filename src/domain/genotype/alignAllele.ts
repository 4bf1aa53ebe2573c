import type { SequenceChange } from '../alignment/alignment';
import { alignReadTask } from '../alignment/alignRead';
import { listChanges } from '../alignment/listChanges';
import type { PreparedReference } from '../alignment/prepareReference';
import { GAP } from '../sequence/iupac';
import { RELIABLE_QUALITY } from '../sequence/read';
import type { Task } from '../tasks/task';
import type { Allele } from './genotype';
import { getIndelEnd, type AlleleModel } from './readTemplate';

export type AlignedAllele = Omit<Allele, 'share' | 'refPosBounds'>;

/**
 * Aligns an allele like any read, so that its indel is located by the same rules. Returns null
 * unless the alignment spans the indel of `model` and has gaps of that net size.
 */
export function* alignAllele(
  sequence: string,
  model: AlleleModel,
  reference: PreparedReference,
): Task<AlignedAllele | null> {
  const quals = new Array<number>(sequence.length).fill(RELIABLE_QUALITY);
  const alignment = yield* alignReadTask({ bases: sequence, quals }, reference);
  if (!alignment) return null;
  const { readRange } = alignment;
  if (readRange.start >= model.breakpoint || readRange.end <= getIndelEnd(model)) return null;
  const indels = model.shift === 0 ? [] : findIndels(listChanges(alignment), model);
  return indels && { sequence, shift: model.shift, indels, alignment };
}

/** Takes gaps in order of distance from the breakpoint until they add up to the shift. */
function findIndels(changes: SequenceChange[], model: AlleleModel): SequenceChange[] | null {
  const getDistance = ({ readIndex }: SequenceChange) =>
    Math.max(model.breakpoint - readIndex, readIndex - getIndelEnd(model));
  const gaps = changes
    .filter(change => getLengthChange(change) !== 0)
    .sort((first, second) => getDistance(first) - getDistance(second));

  let shift = 0;
  for (const [index, gap] of gaps.entries()) {
    shift += getLengthChange(gap);
    if (shift === model.shift) {
      return gaps.slice(0, index + 1).sort((first, second) => first.column - second.column);
    }
  }
  return null;
}

function getLengthChange({ ref, read }: SequenceChange): number {
  return (read === GAP ? 0 : read.length) - (ref === GAP ? 0 : ref.length);
}
