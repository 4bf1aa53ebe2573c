import type { Alignment } from '../alignment/alignment';
import type { AnnotatedMixedSite } from '../annotation/annotateMixedSite';
import type { Annotation } from '../annotation/annotateVariants';
import type { Variant } from '../annotation/variant';
import type { Genotype } from '../genotype/genotype';
import type { IndexRange } from '../sequence/indexRange';

/** A 384-well plate. */
export const MAXIMUM_READ_COUNT = 384;

/** An end of an alignment beyond which the read continues with other bases. */
export interface Divergence {
  /** The last aligned base. */
  referenceIndex: number;
  /** True when the other bases match the reference's opposite strand. */
  isInverted: boolean;
}

export interface CheckedRead {
  traceId: string;
  /** False when its qualities in this check are estimates, which are never shown or exported. */
  hasQualities: boolean;
  /** These four describe the bases of `getCheckedRange`. */
  firstBaseIndex: number;
  baseCount: number;
  reliableBaseCount: number;
  editCount: number;
  /** Null when the read does not align. */
  alignment: Alignment | null;
  /** True when it aligns equally well to another copy of a repeat. It is then no evidence. */
  isMultiMapped: boolean;
  divergences: Divergence[];
  /** Null unless the read turns mixed. */
  genotype: Genotype | null;
  /** The reference bases that a problem of this read keeps from being confirmed. */
  suspectRanges: IndexRange[];
}

/** One read's support for a difference, or its contradiction of it. */
export interface ReadCall {
  traceId: string;
  quality: number;
}

export interface MergedDifference extends Variant {
  /** Each is sorted by descending quality. */
  supporting: ReadCall[];
  contradicting: ReadCall[];
  /**
   * 'established': supported at Q20 and not contradicted at Q20. 'disputed': both at Q20.
   * 'overruled': supported below Q20 only, and outweighed. 'unresolved': not outweighed.
   */
  status: 'established' | 'disputed' | 'unresolved' | 'overruled';
  annotation: Annotation;
}

/** What several reads say about one reference. JSON-serialisable. */
export interface CloneCheck {
  reads: CheckedRead[];
  /** In reference order, as are `mixedSites` and the indexes and ranges below. */
  differences: MergedDifference[];
  mixedSites: AnnotatedMixedSite[];
  /** Reference indexes with a flag that no other read clears. */
  standingFlagIndexes: number[];
  /** Where the reads neither confirm the reference nor show a difference at Q20. */
  uncoveredRanges: IndexRange[];
  /** The clone as the reads give it, with N where none covers. */
  assembledSequence: string;
  mixedPeakShare: number;
}
