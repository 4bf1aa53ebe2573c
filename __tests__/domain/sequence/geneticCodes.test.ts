import { isStartCodon, translateCodon } from '../../../src/domain/sequence/geneticCodes';

test.each([
  ['ATG', 1, 'M'],
  ['TGA', 1, '*'],
  ['TGA', 2, 'W'],
  ['AGA', 2, '*'],
  ['CTG', 12, 'S'],
  ['TAA', 6, 'Q'],
])('translates %s with table %i as %s', (codon, geneticCodeId, expected) => {
  expect(translateCodon(codon, geneticCodeId)).toBe(expected);
});

test.each([
  ['GCN', 'A'],
  ['TRA', '*'],
  ['YTR', 'L'],
])('translates the ambiguous codon %s, whose expansions agree, as %s', (codon, expected) => {
  expect(translateCodon(codon)).toBe(expected);
});

test.each(['ANG', 'A-G', 'AT'])('translates %s as X', codon => {
  expect(translateCodon(codon)).toBe('X');
});

test('takes start codons from the given table', () => {
  expect([isStartCodon('GTG', 11), isStartCodon('GTG', 1)]).toEqual([true, false]);
});
