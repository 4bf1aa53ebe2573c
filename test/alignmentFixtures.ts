import type { Reference } from '../src/domain/reference/reference';
import { createRandom, drawSequence } from '../src/domain/sample/random';
import { reverseComplement } from '../src/domain/sequence/iupac';
import { buildMixedTrace } from './buildMixedTrace';
import { spliceBases } from './sequenceMutations';
import { buildTestTrace } from './traceBuilders';

/** Codon 34 is GCG (bases 100 to 102), and bases 200 to 208 are ACGTCTGGT. */
export const GENE_SEQUENCE = spliceBases(
  spliceBases(drawSequence(createRandom(3), 402), 99, 3, 'GCG'),
  199,
  9,
  'ACGTCTGGT',
);

export const GENE_REFERENCE: Reference = {
  name: 'gene',
  sequence: GENE_SEQUENCE,
  circular: false,
  features: [
    {
      name: 'orf',
      type: 'CDS',
      parts: [{ start: 0, end: 402, strand: 1 }],
      codonStart: 1,
      geneticCodeId: 1,
    },
  ],
};

/** Has T for the C at reference position 101. */
export function buildSubstitutionTrace(fields = {}) {
  return buildTestTrace({ calls: spliceBases(GENE_SEQUENCE, 100, 1, 'T'), ...fields });
}

/** Calls the reference's C at position 101, over a T peak. */
export function buildHeterozygousForwardTrace(fields = {}) {
  const mixedPeaks = [{ position: 100, secondary: 'T' } as const];
  return buildTestTrace({ name: 'mouse1_F', calls: GENE_SEQUENCE, mixedPeaks, ...fields });
}

export function buildHeterozygousReverseTrace(fields = {}) {
  const mixedPeaks = [{ position: 301, secondary: 'A' } as const];
  return buildTestTrace({
    name: 'mouse1_R',
    calls: reverseComplement(GENE_SEQUENCE),
    mixedPeaks,
    ...fields,
  });
}

export const DELETION_ALLELES = [GENE_SEQUENCE, spliceBases(GENE_SEQUENCE, 200, 7)];

/** Has a heterozygous 7-base deletion at reference position 201. */
export function buildDeletionTrace(fields = {}) {
  return buildMixedTrace(DELETION_ALLELES, fields);
}
