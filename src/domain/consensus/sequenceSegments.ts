import { containsIndex, type IndexRange } from '../sequence/indexRange';
import { GAP, isBase } from '../sequence/iupac';
import type { Conflict, Consensus } from './consensus';

export type SegmentKind = 'ambiguous' | 'resolved' | 'agreed' | 'singleRead';

interface SequenceSegment {
  kind: SegmentKind;
  bases: string;
}

/** Lists the conflicts that left a base in `range` of the sequence. */
export function listConflictsInRange(consensus: Consensus, range: IndexRange): Conflict[] {
  return consensus.conflicts.filter(
    conflict => conflict.result !== GAP && containsIndex(range, conflict.pos - 1),
  );
}

/** Splits `range` of the sequence into runs of bases that have the same kind of support. */
export function listSequenceSegments(consensus: Consensus, range: IndexRange): SequenceSegment[] {
  const { sequence, overlapRange } = consensus;
  const conflictIndexes = listConflictsInRange(consensus, range).map(conflict => conflict.pos - 1);

  function getKind(index: number): SegmentKind {
    if (!isBase(sequence[index])) return 'ambiguous';
    if (conflictIndexes.includes(index)) return 'resolved';
    return containsIndex(overlapRange, index) ? 'agreed' : 'singleRead';
  }

  const segments: SequenceSegment[] = [];
  for (let index = range.start; index < Math.min(range.end, sequence.length); index++) {
    const kind = getKind(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.kind === kind) lastSegment.bases += sequence[index];
    else segments.push({ kind, bases: sequence[index] });
  }
  return segments;
}
