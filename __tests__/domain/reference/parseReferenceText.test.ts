import { parseReferenceText } from '../../../src/domain/reference/parseReferenceText';

function expectRefusal(text, fields) {
  expect(() => parseReferenceText(text)).toThrow(expect.objectContaining(fields));
}

test.each([
  ['lower case', 'acgtry'],
  ['white space', ' AC\tG\u00a0T\r\n\r\nRY\n'],
  ['a byte-order mark', '\ufeffACGTRY'],
  ['position numbers', '  1 ACG\n  4 TRY'],
  ['position numbers after CR line ends', '1 ACG\r4 TRY'],
  ['U for T', 'ACGURY'],
  ['a FASTA header', '>name\nACG\nTRY'],
  ['a FASTA header after a byte-order mark and blank lines', '\ufeff\n >name\r\nACGTRY'],
])('reads a sequence with %s', (_description, text) => {
  expect(parseReferenceText(text)).toMatchObject([{ sequence: 'ACGTRY', circular: false }]);
});

test('never joins FASTA records', () => {
  expect(parseReferenceText('>première séquence\nACGT\n\n>second\nTTGA\n')).toMatchObject([
    { name: 'première séquence', sequence: 'ACGT' },
    { name: 'second', sequence: 'TTGA' },
  ]);
});

test('returns bases before the first header as a separate record', () => {
  expect(parseReferenceText('ACGT\n>second\nTTGA').map(record => record.sequence)).toEqual([
    'ACGT',
    'TTGA',
  ]);
});

test.each([
  ['>name\nACGT\nAC-T', 'Found “-” at line 3, column 3.'],
  ['61 ACGT 70', 'Found “7” at line 1, column 9.'],
  ['AC🧬', 'Found “🧬” at line 1, column 3.'],
  ['ACſ', 'Found “ſ” at line 1, column 3.'],
  ['A\u200bC', 'Found an invisible character (U+200B) at line 1, column 2.'],
])('names the invalid character in %j and its position', (text, detail) => {
  expectRefusal(text, { reason: 'invalidCharacter', detail });
});

test.each(['', ' \n', '>header only', '123'])('refuses %j as empty', text => {
  expectRefusal(text, { reason: 'empty' });
});

test('accepts 100,000 bases', () => {
  expect(parseReferenceText('ACGTACGTAC\n'.repeat(10_000))[0].sequence).toHaveLength(100_000);
});

test('refuses 100,001 bases', () => {
  expectRefusal('A'.repeat(100_001), { reason: 'tooLong' });
});

test('refuses 501 records', () => {
  expectRefusal('>name\nACGT\n'.repeat(501), { reason: 'tooManyRecords' });
});

test('refuses 200,001 lines', () => {
  expectRefusal(`ACGT${'\n'.repeat(200_000)}`, { reason: 'tooManyLines' });
});
