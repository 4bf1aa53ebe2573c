import fc from 'fast-check';
import { buildFileName } from '../../../src/domain/exports/buildFileName';
import { getRunCount } from '../../../test/propertyRuns';

function checkFileNames(assertFileName) {
  const names = fc.oneof(
    fc.string({ unit: 'binary-ascii' }),
    fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  );
  fc.assert(
    fc.property(names, name => assertFileName(buildFileName(name, 'fasta'))),
    { seed: 1, numRuns: getRunCount(300, 20_000) },
  );
}

test.each([
  ['0001_(3sm1)_[16SF]', '0001_(3sm1)_[16SF].fasta'],
  ['../../etc/passwd', 'etc_passwd.fasta'],
  ['clone #2?\n50%', 'clone_2_50.fasta'],
  ['Größe 🧬', 'Größe_🧬.fasta'],
  ['///', 'dyeline.fasta'],
])('turns %j into %j', (name, expected) => {
  expect(buildFileName(name, 'fasta')).toBe(expected);
});

test('any name gives one visible path segment without URL syntax', () => {
  checkFileNames(fileName => expect(fileName).not.toMatch(/^\.|[/\\#?%\p{Cc}\p{Cs}]/u));
});

test('any name fits in 255 bytes', () => {
  checkFileNames(fileName => expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255));
});
