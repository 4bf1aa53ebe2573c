import type { IndexRange } from '../../sequence/indexRange';
import type { AlignmentMode } from '../matrix/bandProblem';
import type { WordIndex } from './wordIndex';

/** What a read is aligned to, and how. */
export interface SearchTarget {
  mode: AlignmentMode;
  index: WordIndex;
  /** The part of the indexed sequence that a path may use. */
  range: IndexRange;
}
