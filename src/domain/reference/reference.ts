import type { IndexRange } from '../sequence/indexRange';

export const MAXIMUM_REFERENCE_LENGTH = 100_000;
export const MAXIMUM_REFERENCE_MEGABYTES = 20;
/** For one file or one pasted text. */
export const MAXIMUM_RECORD_COUNT = 500;
export const MAXIMUM_LINE_COUNT = 200_000;
/** For all the features of one reference together. */
export const MAXIMUM_FEATURE_PART_COUNT = 5_000;

export interface FeaturePart extends IndexRange {
  strand: 1 | -1;
}

export interface Feature {
  name: string;
  /** The GenBank feature key, such as "CDS" or "promoter". */
  type: string;
  /** In 5' to 3' order of the feature. A feature across the origin has a part on each side. */
  parts: readonly FeaturePart[];
  /** The 1-based offset of the first complete codon (GenBank's /codon_start). */
  codonStart: number;
  /** The NCBI translation table number (GenBank's /transl_table). */
  geneticCodeId: number;
}

export interface Reference {
  name: string;
  /** Upper-case IUPAC codes. */
  sequence: string;
  circular: boolean;
  features: readonly Feature[];
}

export interface ReferenceRecord extends Reference {
  id: string;
  /** Unix time in milliseconds. */
  createdAt: number;
  /** False for a reference that was never saved, or was deleted, and that a result still needs. */
  isSaved: boolean;
}

export interface ReferenceSummary extends Omit<ReferenceRecord, 'sequence' | 'features'> {
  baseCount: number;
  featureCount: number;
}

/** The reference that the user chose for an alignment or a clone check. */
export interface ReferenceChoice {
  reference: Reference | ReferenceRecord;
  /** True adds it to the saved references. False never removes it from them. */
  shouldSave: boolean;
}
