export type Orientation = 'fwd' | 'rev';

export const ORIENTATION_LABELS: Record<Orientation, string> = { fwd: 'Forward', rev: 'Reverse' };

/** The Phred quality (1% error) from which a call counts as reliable. */
export const RELIABLE_QUALITY = 20;

/** Upper-case IUPAC codes with one Phred quality each. */
export interface Read {
  bases: string;
  quals: readonly number[];
}

/** False for an empty read and for a read of only N. */
export function hasUsableSequence(bases: string): boolean {
  return /[^N]/.test(bases);
}
