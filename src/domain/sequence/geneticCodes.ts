import { expandCode } from './iupac';

export const STANDARD_GENETIC_CODE_ID = 1;
export const CODON_LENGTH = 3;
export const STOP = '*';
export const UNKNOWN_AMINO_ACID = 'X';

/** The standard code's amino acids, for the codons in TTT, TTC, TTA, TTG, TCT ... GGG order. */
const STANDARD_AMINO_ACIDS = 'FFLLSSSSYY**CC*WLLLLPPPPHHQQRRRRIIIMTTTTNNKKSSRRVVVVAAAADDEEGGGG';
const BASE_ORDER = 'TCAG';

interface GeneticCode {
  /** The codons that differ from the standard code. */
  reassignments: Record<string, string>;
  /** Separated by spaces. */
  startCodons: string;
}

/** NCBI's translation tables by number. A codon that stops only in context counts as coding. */
const GENETIC_CODES: Record<number, GeneticCode> = {
  1: { reassignments: {}, startCodons: 'TTG CTG ATG' },
  2: {
    reassignments: { TGA: 'W', ATA: 'M', AGA: '*', AGG: '*' },
    startCodons: 'ATT ATC ATA ATG GTG',
  },
  3: {
    reassignments: { TGA: 'W', CTT: 'T', CTC: 'T', CTA: 'T', CTG: 'T', ATA: 'M' },
    startCodons: 'ATA ATG GTG',
  },
  4: { reassignments: { TGA: 'W' }, startCodons: 'TTA TTG CTG ATT ATC ATA ATG GTG' },
  5: {
    reassignments: { TGA: 'W', ATA: 'M', AGA: 'S', AGG: 'S' },
    startCodons: 'TTG ATT ATC ATA ATG GTG',
  },
  6: { reassignments: { TAA: 'Q', TAG: 'Q' }, startCodons: 'ATG' },
  9: { reassignments: { TGA: 'W', AAA: 'N', AGA: 'S', AGG: 'S' }, startCodons: 'ATG GTG' },
  10: { reassignments: { TGA: 'C' }, startCodons: 'ATG' },
  11: { reassignments: {}, startCodons: 'TTG CTG ATT ATC ATA ATG GTG' },
  12: { reassignments: { CTG: 'S' }, startCodons: 'CTG ATG' },
  13: { reassignments: { TGA: 'W', ATA: 'M', AGA: 'G', AGG: 'G' }, startCodons: 'TTG ATA ATG GTG' },
  14: { reassignments: { TAA: 'Y', TGA: 'W', AAA: 'N', AGA: 'S', AGG: 'S' }, startCodons: 'ATG' },
  15: { reassignments: { TAG: 'Q' }, startCodons: 'ATG' },
  16: { reassignments: { TAG: 'L' }, startCodons: 'ATG' },
  21: {
    reassignments: { TGA: 'W', ATA: 'M', AAA: 'N', AGA: 'S', AGG: 'S' },
    startCodons: 'ATG GTG',
  },
  22: { reassignments: { TCA: '*', TAG: 'L' }, startCodons: 'ATG' },
  23: { reassignments: { TTA: '*' }, startCodons: 'ATT ATG GTG' },
  24: { reassignments: { TGA: 'W', AGA: 'S', AGG: 'K' }, startCodons: 'TTG CTG ATG GTG' },
  25: { reassignments: { TGA: 'G' }, startCodons: 'TTG ATG GTG' },
  26: { reassignments: { CTG: 'A' }, startCodons: 'CTG ATG' },
  27: { reassignments: { TAA: 'Q', TAG: 'Q', TGA: 'W' }, startCodons: 'ATG' },
  28: { reassignments: { TAA: 'Q', TAG: 'Q', TGA: 'W' }, startCodons: 'ATG' },
  29: { reassignments: { TAA: 'Y', TAG: 'Y' }, startCodons: 'ATG' },
  30: { reassignments: { TAA: 'E', TAG: 'E' }, startCodons: 'ATG' },
  31: { reassignments: { TAA: 'E', TAG: 'E', TGA: 'W' }, startCodons: 'ATG' },
  32: { reassignments: { TAG: 'W' }, startCodons: 'TTG CTG ATT ATC ATA ATG GTG' },
  33: { reassignments: { TAA: 'Y', TGA: 'W', AGA: 'S', AGG: 'K' }, startCodons: 'TTG CTG ATG GTG' },
};

export function isKnownGeneticCode(geneticCodeId: number): boolean {
  return geneticCodeId in GENETIC_CODES;
}

/**
 * Returns the one-letter amino acid, or STOP. A codon with ambiguity codes gives
 * UNKNOWN_AMINO_ACID unless all its expansions agree. `geneticCodeId` must be a known table.
 */
export function translateCodon(codon: string, geneticCodeId = STANDARD_GENETIC_CODE_ID): string {
  const { reassignments } = GENETIC_CODES[geneticCodeId];
  const [aminoAcid = UNKNOWN_AMINO_ACID, ...alternatives] = expandCodon(codon).map(
    expansion => reassignments[expansion] ?? translateStandardCodon(expansion),
  );
  return alternatives.every(other => other === aminoAcid) ? aminoAcid : UNKNOWN_AMINO_ACID;
}

export function isStartCodon(codon: string, geneticCodeId: number): boolean {
  return GENETIC_CODES[geneticCodeId].startCodons.split(' ').includes(codon);
}

function translateStandardCodon(codon: string): string {
  const getDigit = (offset: number) => BASE_ORDER.indexOf(codon[offset]);
  return STANDARD_AMINO_ACIDS[16 * getDigit(0) + 4 * getDigit(1) + getDigit(2)];
}

function expandCodon(codon: string): string[] {
  if (codon.length !== CODON_LENGTH) return [];
  if (/^[ACGT]+$/.test(codon)) return [codon];
  return expandCode(codon[0]).flatMap(first =>
    expandCode(codon[1]).flatMap(second =>
      expandCode(codon[2]).map(third => first + second + third),
    ),
  );
}
