import type { Alignment, SequenceChange } from '../alignment/alignment';
import type { AnnotatedMixedSite } from '../annotation/annotateMixedSite';
import type { Annotation } from '../annotation/annotateVariants';
import type { Genotype } from '../genotype/genotype';
import type { Orientation } from '../sequence/read';
import type { ReadPosition } from '../trace/readPosition';
import type { ResultSource, SavedResult } from './savedResult';

/** The peaks behind a finding. `orientation` puts the trace on the reference's strand. */
export interface PeakLocation {
  traceId: string;
  orientation: Orientation;
  position: ReadPosition;
}

export interface DifferenceFinding extends SequenceChange {
  annotation: Annotation;
  /** One for a trace, and one for each covering read of a consensus. */
  locations: PeakLocation[];
}

export interface GenotypeFinding extends Genotype {
  traceId: string;
  /** Parallel to `split.alleles`, and empty without a split. */
  alleleDifferences: DifferenceFinding[][];
}

export interface AlignmentBody {
  referenceName: string;
  /** Of the kept read or the consensus, as called. Null when no alignment is significant. */
  alignment: Alignment | null;
  hasQualities: boolean;
  /** The trace position of each base that was aligned. Null for a consensus, numbered from 1. */
  positions: readonly ReadPosition[] | null;
  /** Every trace that gave evidence: the read and its mate, or the two reads of a consensus. */
  traces: ResultSource[];
  differences: DifferenceFinding[];
  mixedPeakShare: number;
  mixedSites: AnnotatedMixedSite[];
  /** One for each aligned read that has a mixed stretch. */
  genotypes: GenotypeFinding[];
}

export interface AlignmentSummary {
  referenceName: string;
  /** The result in one line. */
  outcome: string;
}

/** Its only source is the trace or consensus that was aligned. */
export type AlignmentRecord = SavedResult<AlignmentSummary, AlignmentBody>;
