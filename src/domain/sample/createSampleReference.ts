import type { Reference } from '../reference/reference';
import { CODON_LENGTH } from '../sequence/geneticCodes';
import { drawSequence, type Random } from './random';

const REFERENCE_LENGTH = 600;
const CODING_RANGE = { start: 90, end: 480 };
const START_CODON = 'ATG';
const STOP_CODONS = ['TAA', 'TAG', 'TGA'];

function drawOpenReadingFrame(random: Random, length: number): string {
  const codons = [START_CODON];
  while (codons.length < length / CODON_LENGTH - 1) {
    const codon = drawSequence(random, CODON_LENGTH);
    if (!STOP_CODONS.includes(codon)) codons.push(codon);
  }
  return codons.join('') + STOP_CODONS[0];
}

/** Returns a random sequence with one annotated gene, so that differences have an effect to show. */
export function createSampleReference(random: Random): Reference {
  const sequence =
    drawSequence(random, CODING_RANGE.start) +
    drawOpenReadingFrame(random, CODING_RANGE.end - CODING_RANGE.start) +
    drawSequence(random, REFERENCE_LENGTH - CODING_RANGE.end);
  return {
    name: 'Sample reference',
    sequence,
    circular: false,
    features: [
      {
        name: 'Sample gene',
        type: 'CDS',
        parts: [{ ...CODING_RANGE, strand: 1 }],
        codonStart: 1,
        geneticCodeId: 1,
      },
    ],
  };
}
