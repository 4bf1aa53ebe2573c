import type { IndexRange } from '../sequence/indexRange';
import type { Orientation, Read } from '../sequence/read';

/** A TraceRead fits as it is. */
export interface AlignableRead extends Read {
  /** Qualities for verdicts, estimated when the read has none. Defaults to `quals`. */
  effectiveQuals?: readonly number[];
}

export type DifferenceType = 'sub' | 'ins' | 'del' | 'amb';

/** One column that is not a match. Both bases are on the reference's strand. */
export interface Difference {
  /** 1-based. For an insertion, the reference base before it. */
  refPos: number;
  type: DifferenceType;
  /** GAP for an insertion. */
  ref: string;
  /** GAP for a deletion. */
  read: string;
  /** From `quals`. For a deletion, the lower of its two neighbours'. */
  q: number;
  /** As `q`, but from `effectiveQuals`. For verdicts only: never shown or exported. */
  effectiveQ: number;
  /** Index in the read as given. For a deletion, that of the base in the column before the gap. */
  readIndex: number;
  /** Index in the alignment's rows. */
  column: number;
}

/**
 * A difference of any length. `ref` and `read` hold all of its bases, or GAP, and the positions are
 * those of its first column. The qualities of several read bases are their rounded mean.
 */
export interface SequenceChange extends Omit<Difference, 'type'> {
  /** In a 'replacement', unrelated read bases stand where reference bases are missing. */
  type: DifferenceType | 'replacement';
  columnCount: number;
}

/** What lies between two parts of a read that align separately. */
export interface LargeEvent extends SequenceChange {
  type: 'ins' | 'del' | 'replacement';
  /** True for an insertion that repeats the reference bases beside it. */
  isTandemDuplication: boolean;
}

export interface UnalignedEnd {
  /** In the read as given. */
  readRange: IndexRange;
  /**
   * 'unmatched': enough reliable bases to make the result a partial match.
   * 'pastReferenceEnd': the read continues where a linear reference stops.
   * 'clipped': too short or too poor to mean anything, such as a primer tail.
   */
  kind: 'unmatched' | 'pastReferenceEnd' | 'clipped';
}

export interface ReadCoverage {
  /** 'partial' when an end is 'unmatched', else 'pastReferenceEnd' when an end is, else 'full'. */
  status: 'full' | 'partial' | 'pastReferenceEnd';
  /** Read bases in aligned columns. Those of large events do not count. */
  alignedBaseCount: number;
  /** `alignedBaseCount` over the read's length, 0 to 1. */
  alignedShare: number;
  /** At most two, in read order. */
  unalignedEnds: UnalignedEnd[];
}

/** JSON-serialisable. Columns run along the reference's forward strand. */
export interface Alignment {
  /** The score of the best local alignment. Parts joined to it by large events add nothing. */
  score: number;
  orientation: Orientation;
  /** `matchCount` over `alignedColumnCount`, 0 to 1. */
  identity: number;
  matchCount: number;
  /** Columns outside large events. */
  alignedColumnCount: number;
  referenceLength: number;
  /**
   * The reference bases in the rows, in column order: one range, and another after each crossing of
   * the origin. Bases that face a clipped end of the read are outside it.
   */
  referenceRanges: IndexRange[];
  readLength: number;
  /** The read bases in the rows, as indexes in the read as given. */
  readRange: IndexRange;
  referenceRow: string;
  /** Reverse-complemented when `orientation` is 'rev'. */
  readRow: string;
  /** One entry for each differing column outside large events. See also `listChanges`. */
  diffs: Difference[];
  /** In the rows, an event is its reference bases against gaps, then its read bases against gaps. */
  largeEvents: LargeEvent[];
  coverage: ReadCoverage;
}
