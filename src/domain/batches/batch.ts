import type { PairCorrections } from '../pairing/pairCorrections';

/** The traces imported from one zip archive. */
export interface Batch {
  /** The archive's SHA-256 digest, so importing it again after a cancellation completes the batch. */
  id: string;
  name: string;
  /** Unix time in milliseconds. */
  createdAt: number;
  /** Absent until the user corrects a pair. */
  pairCorrections?: PairCorrections;
}
