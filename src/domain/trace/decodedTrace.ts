import type { Base } from '../sequence/iupac';

export type TraceFormat = 'abif' | 'scf2' | 'scf3';

export const TRACE_FORMAT_LABELS: Record<TraceFormat, string> = {
  abif: 'ABIF',
  scf2: 'SCF 2',
  scf3: 'SCF 3',
};

/** The four signal channels, of equal length. ABIF samples are signed and SCF samples unsigned. */
export type Channels = Record<Base, Int16Array | Uint16Array>;

export interface RunDetails {
  sampleName?: string;
  instrument?: string;
  dyeSet?: string;
  /** YYYY-MM-DD. */
  runDate?: string;
  lane?: number;
  well?: string;
}

/** Parallel arrays with one element for each base of the file. */
export interface BaseCalls {
  /** Upper-case IUPAC codes. */
  calls: string;
  /** Phred qualities as stored, or zeros when the file has none. */
  quals: readonly number[];
  /** The sample index of each call. Values may repeat or decrease. */
  peaks: readonly number[];
}

export interface DecodedTrace extends BaseCalls {
  format: TraceFormat;
  channels: Channels;
  run: RunDetails;
  /** True when ABIF call sets 1 and 2 differ. */
  hasAlternateCalls: boolean;
}
