import type { IndexRange } from '../../sequence/indexRange';
import type { Orientation } from '../../sequence/read';
import type { AlignableRead } from '../alignment';
import type { AlignmentPath } from '../alignmentPath';

/** A read with the local alignments that map it to a reference. */
export interface MappedRead {
  read: AlignableRead;
  orientation: Orientation;
  /** The read's bases on the reference's strand, which the segments' read indexes refer to. */
  strandBases: string;
  referenceSequence: string;
  isCircular: boolean;
  /** The score of the best segment, and the sum over all segments. */
  score: number;
  totalScore: number;
  /**
   * In ascending order on both sequences, with a large event between each two. On a circle the
   * reference indexes keep counting past the origin, so they may lie outside the sequence.
   */
  segments: AlignmentPath[];
}

/** Converts an index in `strandBases` to one in the read as given. */
export function toReadIndex({ orientation, strandBases }: MappedRead, strandIndex: number): number {
  return orientation === 'fwd' ? strandIndex : strandBases.length - 1 - strandIndex;
}

/** Converts a range of `strandBases` to one of the read as given. */
export function toReadRange(mappedRead: MappedRead, start: number, end: number): IndexRange {
  const { length } = mappedRead.strandBases;
  return mappedRead.orientation === 'fwd'
    ? { start, end }
    : { start: length - end, end: length - start };
}
