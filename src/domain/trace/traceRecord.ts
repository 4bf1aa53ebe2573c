import type { Edit } from '../edits/edit';
import type { IndexRange } from '../sequence/indexRange';
import type { TrimSettings } from '../trimming/trimSettings';
import type { ReadVerdict } from '../verdicts/readVerdict';
import type { RunDetails, TraceFormat } from './decodedTrace';
import type { MeasuredTrace } from './measuredTrace';

export interface TraceMetadata {
  id: string;
  /** The display name, which the user can change. */
  name: string;
  /** The imported file's name, with its extension. It never changes. */
  fileName: string;
  format: TraceFormat;
  isSample: boolean;
  batchId: string | null;
  /** Unix time in milliseconds. */
  importedAt: number;
  run: RunDetails;
  hasQualities: boolean;
  /** Indexes in the file's calls. Empty when the read has no usable sequence. */
  keptRange: IndexRange;
  /** Where the read turns mixed and stays mixed, in the file's calls. Independent of the trim. */
  mixedStretch: IndexRange | null;
  /** Describes the sequencing reaction, so trims and edits do not change it. */
  verdict: ReadVerdict;
}

/** An imported trace with everything but its channels. */
export interface TraceRecord extends TraceMetadata, MeasuredTrace {
  /** Path of the unmodified original, relative to the app's data directory. */
  sourceFile: string;
  /** Lower-case hexadecimal digest of the original. */
  sha256: string;
  hasAlternateCalls: boolean;
  trim: TrimSettings;
  /** Sorted by position. */
  edits: readonly Edit[];
}

/** What a list row needs. `summarizeTrace` derives it from a TraceRecord. */
export interface TraceSummary extends TraceMetadata {
  baseCount: number;
  /** Length of the trimmed and edited read. */
  keptLength: number;
  meanQ: number;
  q20Count: number;
  editCount: number;
  /** Mean quality of equal-width bins over the whole read, for a thumbnail. */
  qualityProfile: readonly number[];
  /** See `getReadFingerprint`. */
  readFingerprint: string;
}
