import { annotateMixedSite } from '../../../src/domain/annotation/annotateMixedSite';

const GENE = {
  name: 'gene',
  type: 'CDS',
  parts: [{ start: 0, end: 9, strand: 1 }],
  codonStart: 1,
  geneticCodeId: 1,
};
const REFERENCE = { name: 'map', sequence: 'ATGTACTAA', circular: false, features: [GENE] };

test.each([
  [['C', 'T'], ['silent']],
  [
    ['T', 'A'],
    ['silent', 'stop'],
  ],
])('bases %j at the end of codon TAC have the effects %j', (bases, expectedKinds) => {
  const { annotation } = annotateMixedSite(
    { referenceIndex: 5, referenceBase: 'C', bases },
    REFERENCE,
  );
  expect(annotation.map(effect => effect.coding.kind)).toEqual(expectedKinds);
});
