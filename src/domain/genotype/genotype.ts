import type { Alignment, SequenceChange } from '../alignment/alignment';
import type { Base } from '../sequence/iupac';
import type { ReadPosition } from '../trace/readPosition';

/** One of the two sequences in a mixed read. */
export interface Allele {
  /** In the trace's orientation. A variant of unknown phase has its IUPAC code in both alleles. */
  sequence: string;
  /** Its share of the signal, 0 to 1. */
  share: number;
  /** The bases that it gains on the reference where the read turns mixed; negative for a loss. */
  shift: number;
  /** The gaps of `alignment` that add up to `shift`: none for 0, and several for a complex indel. */
  indels: SequenceChange[];
  /**
   * The lowest and highest `refPos` that the peaks allow for the first indel. Null when they allow
   * only its own. On a circle, either may lie beyond the origin.
   */
  refPosBounds: readonly [number, number] | null;
  /** Of `sequence`. Its qualities are nominal, since a base caller's describe the mixture. */
  alignment: Alignment;
}

export interface AlleleSplit {
  /** The second allele's `shift` less the first's: -7 for a heterozygous 7-base deletion. */
  shift: number;
  /** The allele that is closer to the reference comes first. */
  alleles: readonly [Allele, Allele];
  /** The trace position of each base of either allele's `sequence`. */
  positions: readonly ReadPosition[];
  /** True when one allele seems to shift again where `positions` end. */
  mayHaveFurtherIndel: boolean;
}

export interface Homopolymer {
  base: Base;
  length: number;
}

/** What a read with a mixed stretch holds, judged against one reference. JSON-serialisable. */
export interface Genotype {
  /** The index in the file's calls at which the mixed stretch starts. */
  mixedStart: number;
  /** Null when no pair of alleles explains the peaks. */
  split: AlleleSplit | null;
  /** The run of one base, in the trace's orientation, in which the polymerase likely slipped. */
  slippage: Homopolymer | null;
}
