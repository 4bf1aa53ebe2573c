import type { IndexRange } from '../sequence/indexRange';

/**
 * The reference range is replaced by `bases`. An insertion has an empty range and lies before
 * `start`, a deletion has no bases, and a substitution has one of each. The `end` of a deletion
 * across the origin exceeds the reference's length.
 */
export interface SequenceChange extends IndexRange {
  bases: string;
}

export function getChangeType({ start, end, bases }: SequenceChange): 'sub' | 'ins' | 'del' {
  if (start === end) return 'ins';
  return bases === '' ? 'del' : 'sub';
}
