import type { Base } from '../sequence/iupac';

export interface MixedPeak {
  /** 0-based index in the file's calls. */
  position: number;
  primary: Base;
  secondary: Base;
  /** Secondary height divided by primary height. Always finite. */
  ratio: number;
  /** The suggested call: the code for both bases, or `secondary` when it dominates the peak. */
  iupac: string;
}
