import { formatCsv } from '../../../src/domain/exports/formatCsv';
import { formatFasta } from '../../../src/domain/exports/formatFasta';
import { formatFastq } from '../../../src/domain/exports/formatFastq';

test.each([
  [59, [59]],
  [60, [60]],
  [121, [60, 60, 1]],
])('FASTA wraps %i bases into lines of %j', (baseCount, lineLengths) => {
  const lines = formatFasta([{ name: 'read', bases: 'A'.repeat(baseCount) }]).split('\n');
  expect(lines.slice(1, -1).map(line => line.length)).toEqual(lineLengths);
});

test('a FASTA identifier is the whole name', () => {
  const records = [
    { name: 'clone 7', description: 'bases 1-2', bases: 'AC' },
    { name: 'other', bases: 'G' },
  ];
  expect(formatFasta(records)).toBe('>clone_7 bases 1-2\nAC\n>other\nG\n');
});

test('FASTQ writes Phred+33 and caps Q at 93', () => {
  const record = { name: 'read', bases: 'ACGT', quals: [0, 40, 93, 255] };
  expect(formatFastq([record])).toBe('@read\nACGT\n+\n!I~~\n');
});

test.each([
  ['a,"b"', '"a,""b"""'],
  ['=1+1', `"'=1+1"`],
  ['@SUM(A1)\nx', `"'@SUM(A1)\nx"`],
  [-3, '-3'],
  [null, ''],
])('CSV writes the cell %j as %j', (cell, expected) => {
  expect(formatCsv(['id', 'name'], [[1, cell]])).toBe(`id,name\r\n1,${expected}\r\n`);
});

test('CSV with non-ASCII text starts with a byte-order mark', () => {
  expect(formatCsv(['name'], [['é']])).toBe('\uFEFFname\r\né\r\n');
});
