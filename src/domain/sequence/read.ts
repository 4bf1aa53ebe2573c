export type Orientation = 'fwd' | 'rev';

/** The Phred quality (1% error) from which a call counts as reliable. */
export const RELIABLE_QUALITY = 20;

/** Upper-case IUPAC codes with one Phred quality each. */
export interface Read {
  bases: string;
  quals: readonly number[];
}
