import { translateRead } from '../../../src/domain/proofreading/translateRead';
import { formatReadPosition } from '../../../src/domain/trace/readPosition';
import { buildWholeRead, orientTraceRead } from '../../../src/domain/trace/traceRead';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

function translateCalls(calls, settings) {
  const read = buildWholeRead(buildTestTraceRecord({ calls }));
  return translateRead(read, { frame: 0, geneticCodeId: 1, ...settings })
    .map(codon => codon.aminoAcid)
    .join('');
}

test.each([
  [0, 'MA*'],
  [1, 'WP'],
  [2, 'GL'],
])('frame offset %i gives %s', (frame, expected) => {
  expect(translateCalls('ATGGCCTAA', { frame })).toBe(expected);
});

test.each([
  [1, '*RI'],
  [11, '*RI'],
  [2, 'W*M'],
  [5, 'WSM'],
])('genetic code %i reads TGA AGA ATA as %s', (geneticCodeId, expected) => {
  expect(translateCalls('TGAAGAATA', { geneticCodeId })).toBe(expected);
});

test('a codon of the reversed view includes an inserted base', () => {
  const edits = [{ baseIndex: 0, insertionOffset: 1, originalBase: '-', newBase: 'A' }];
  const read = orientTraceRead(buildWholeRead(buildTestTraceRecord({ calls: 'CT', edits })), 'rev');
  const [codon] = translateRead(read, { frame: 0, geneticCodeId: 1 });
  expect([codon.aminoAcid, ...codon.positions.map(formatReadPosition)]).toEqual([
    'M',
    '2',
    '1+1',
    '1',
  ]);
});
