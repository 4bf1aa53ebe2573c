import {
  complementCode,
  expandCode,
  IUPAC_CODES,
  mergeCodes,
  reverseComplement,
} from '../../../src/domain/sequence/iupac';

const BASES_BY_CODE = {
  R: 'AG',
  Y: 'CT',
  S: 'CG',
  W: 'AT',
  K: 'GT',
  M: 'AC',
  B: 'CGT',
  D: 'AGT',
  H: 'ACT',
  V: 'ACG',
  N: 'ACGT',
};

test.each(Object.entries(BASES_BY_CODE))('expands %s to %s', (code, bases) => {
  expect(expandCode(code).join('')).toBe(bases);
});

test.each(Object.entries(BASES_BY_CODE))('merges to %s from %s', (code, bases) => {
  expect([...bases].reduce(mergeCodes)).toBe(code);
});

test.each(IUPAC_CODES)('the complement of %s stands for the complements of its bases', code => {
  const expectedBases = expandCode(code).map(base => ({ A: 'T', C: 'G', G: 'C', T: 'A' })[base]);
  expect(expandCode(complementCode(code))).toEqual(expectedBases.sort());
});

test('reverse-complements a gapped sequence', () => {
  expect(reverseComplement('AAC-GRN')).toBe('NYC-GTT');
});
