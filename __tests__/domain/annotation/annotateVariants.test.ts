import { annotateVariants } from '../../../src/domain/annotation/annotateVariants';
import { describeAnnotation } from '../../../src/domain/annotation/describeAnnotation';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import { buildFeature } from '../../../test/referenceSamples';

/** M S W K Y stop, at indexes 2 to 19. */
const SEQUENCE = 'CC' + 'ATGTCTTGGAAATACTAA' + 'GG';
const FORWARD_GENE = buildFeature('gene', [[2, 20, 1]]);

const createSubstitution = (start, bases) => ({ start, end: start + 1, bases });
const createInsertion = (start, bases) => ({ start, end: start, bases });
const createDeletion = (start, end) => ({ start, end, bases: '' });

function describeVariants(variants, features = [FORWARD_GENE], sequence = SEQUENCE) {
  return annotateVariants({ sequence, features }, variants).map(describeAnnotation);
}

test.each([
  ['gene: silent S2S (TCT→TCC)', createSubstitution(7, 'C')],
  ['gene: missense S2T (TCT→ACT)', createSubstitution(5, 'A')],
  ['gene: stop W3* (TGG→TGA)', createSubstitution(10, 'A')],
  ['gene: stop lost *6Q (TAA→CAA)', createSubstitution(17, 'C')],
  ['gene: start codon changed M1? (ATG→CTG)', createSubstitution(2, 'C')],
  ['gene: uncertain S2X (TCT→NCT)', createSubstitution(5, 'N')],
  ['gene: frameshift at K4', createDeletion(11, 12)],
  ['gene: frameshift at W3', createInsertion(9, 'CC')],
  ['gene: in frame at K4', createDeletion(11, 14)],
  ['gene: in frame at W3', createInsertion(8, 'GCC')],
  ['gene: stop at W3', createInsertion(9, 'AAC')],
  ['gene: stop at W3', createDeletion(9, 12)],
  ['gene: stop lost at *6', createDeletion(17, 21)],
  ['gene: stop lost at Y5', createDeletion(15, 21)],
  ['gene: start codon changed at M1', createDeletion(0, 5)],
  ['gene: start codon changed at M1', createDeletion(3, 4)],
  ['all of gene', createDeletion(1, 21)],
])('reports "%s"', (expected, variant) => {
  expect(describeVariants([variant])).toEqual([expected]);
});

test('leaves a feature out of a substitution before it', () => {
  expect(describeVariants([createSubstitution(1, 'A')])).toEqual(['']);
});

test.each([
  ['before its first base', createInsertion(2, 'G')],
  ['after its last base', createInsertion(20, 'C')],
  ['that lengthens the run in its stop codon', createInsertion(18, 'A')],
])('locates an insertion %s at the edge of a feature', (_description, variant) => {
  expect(describeVariants([variant])).toEqual(['edge of gene']);
});

test('gives the same meaning on both strands to a deletion in a run that ends in the start codon', () => {
  const sequence = 'CCAAA' + 'ATGTCTTAA' + 'GG';
  const forwardGene = buildFeature('gene', [[5, 14, 1]]);
  const reverseGene = buildFeature('gene', [[2, 11, -1]]);
  expect([
    ...describeVariants([createDeletion(2, 3)], [forwardGene], sequence),
    ...describeVariants([createDeletion(10, 11)], [reverseGene], reverseComplement(sequence)),
  ]).toEqual(['edge of gene', 'edge of gene']);
});

test('judges the frame of a deletion across two fused features by its whole length', () => {
  const features = [buildFeature('tag', [[2, 8, 1]]), buildFeature('gene', [[8, 20, 1]])];
  expect(describeVariants([createDeletion(7, 10)], features)).toEqual([
    'tag: in frame at S2; gene: in frame at W1',
  ]);
});

test('reads two substitutions in one codon together', () => {
  expect(describeVariants([createSubstitution(5, 'A'), createSubstitution(6, 'G')])).toEqual(
    Array(2).fill('gene: silent S2S (TCT→AGT)'),
  );
});

test.each([
  ['gene: missense S2T (TCT→ACT)', createSubstitution(16, 'T')],
  ['gene: stop at W3', createInsertion(13, 'GTT')],
])('reports "%s" on the reverse strand', (expected, variant) => {
  const gene = buildFeature('gene', [[2, 20, -1]]);
  expect(describeVariants([variant], [gene], reverseComplement(SEQUENCE))).toEqual([expected]);
});

test('reads a codon across a join', () => {
  const gene = buildFeature('gene', [
    [0, 4, 1],
    [9, 14, 1],
  ]);
  expect(
    describeVariants([createSubstitution(9, 'A')], [gene], 'ATGT' + 'GGGGG' + 'CTTAA'),
  ).toEqual(['gene: missense S2Y (TCT→TAT)']);
});

describe('across the origin', () => {
  const sequence = 'CTTGGTAA' + 'GG' + 'ATGT';
  const gene = buildFeature('gene', [
    [10, 14, 1],
    [0, 8, 1],
  ]);

  test.each([
    ['gene: missense S2Y (TCT→TAT)', createSubstitution(0, 'A')],
    ['gene: frameshift at S2', createInsertion(14, 'A')],
    ['gene: in frame at S2', createDeletion(13, 16)],
  ])('reports "%s"', (expected, variant) => {
    expect(describeVariants([variant], [gene], sequence)).toEqual([expected]);
  });
});

test('translates with the genetic code of the feature', () => {
  expect(
    describeVariants([createSubstitution(10, 'A')], [{ ...FORWARD_GENE, geneticCodeId: 2 }]),
  ).toEqual(['gene: silent W3W (TGG→TGA)']);
});

test('does not translate with an unknown genetic code', () => {
  expect(
    describeVariants([createSubstitution(10, 'A')], [{ ...FORWARD_GENE, geneticCodeId: 99 }]),
  ).toEqual(['gene']);
});

test('takes the frame from codonStart', () => {
  const gene = buildFeature('gene', [[3, 20, 1]], { codonStart: 3 });
  expect(describeVariants([createSubstitution(5, 'A')], [gene])).toEqual([
    'gene: missense S1T (TCT→ACT)',
  ]);
});

test('lists every feature of a variant, coding ones first', () => {
  const insertFeature = buildFeature('insert', [[0, 22, 1]], { type: 'misc_feature' });
  expect(describeVariants([createDeletion(11, 12)], [insertFeature, FORWARD_GENE])).toEqual([
    'gene: frameshift at K4; insert',
  ]);
});

test('lists primer sites last', () => {
  const features = [
    buildFeature('M13', [[0, 10, 1]], { type: 'primer_bind' }),
    buildFeature('insert', [[0, 22, 1]], { type: 'misc_feature' }),
  ];
  expect(describeVariants([createSubstitution(5, 'A')], features)).toEqual(['insert; M13']);
});
