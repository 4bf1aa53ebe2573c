import type { ReadPosition } from '../trace/readPosition';

/** An overlay on the file's calls, in the file's orientation. A position has at most one. */
export interface Edit extends ReadPosition {
  /** The file's call, or GAP for an insertion. */
  originalBase: string;
  /** An IUPAC code, or GAP for a deletion. */
  newBase: string;
  /** Unix time in milliseconds. */
  editedAt: number;
}
