import { CODON_LENGTH, translateCodon } from '../sequence/geneticCodes';
import type { ReadPosition } from '../trace/readPosition';
import type { TraceRead } from '../trace/traceRead';

export interface TranslationSettings {
  /** The number of bases before the first codon. Users see frames 1 to 3. */
  frame: 0 | 1 | 2;
  /** An NCBI translation table number. */
  geneticCodeId: number;
}

/** The genetic codes that the translation row offers. */
export const TRANSLATION_CODE_OPTIONS = [
  { value: 1, label: 'Standard' },
  { value: 11, label: 'Bacterial' },
  { value: 2, label: 'Vertebrate mitochondrial' },
  { value: 5, label: 'Invertebrate mitochondrial' },
];

export interface TranslatedCodon {
  /** One letter: "*" for a stop, "X" when the codon's ambiguity codes allow several. */
  aminoAcid: string;
  /** The codon's three bases, in reading order. */
  positions: readonly ReadPosition[];
}

/** Translates `read` as given, so pass the kept read in the orientation of the view. */
export function translateRead(
  read: Pick<TraceRead, 'bases' | 'origins'>,
  { frame, geneticCodeId }: TranslationSettings,
): TranslatedCodon[] {
  const codons: TranslatedCodon[] = [];
  for (let start = frame; start + CODON_LENGTH <= read.bases.length; start += CODON_LENGTH) {
    codons.push({
      aminoAcid: translateCodon(read.bases.slice(start, start + CODON_LENGTH), geneticCodeId),
      positions: read.origins.slice(start, start + CODON_LENGTH),
    });
  }
  return codons;
}
