import fc from 'fast-check';
import { findMotif } from '../../../src/domain/proofreading/findMotif';
import { searchTrace } from '../../../src/domain/proofreading/searchTrace';
import { expandCode, reverseComplement } from '../../../src/domain/sequence/iupac';
import { getRunCount } from '../../../test/propertyRuns';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

function createTextArbitrary(alphabet, minLength, maxLength) {
  return fc.string({ unit: fc.constantFrom(...alphabet), minLength, maxLength, size: 'max' });
}

function findWithRegExp(bases, motif) {
  const pattern = [...motif].map(code => `[${expandCode(code).join('')}]`).join('');
  return [...bases.matchAll(new RegExp(`(?=${pattern})`, 'g'))].map(match => match.index);
}

test('findMotif agrees with a regular expression on each strand', () => {
  const basesArbitrary = createTextArbitrary('ACGT', 0, 200);
  const motifArbitrary = createTextArbitrary('ACGTRYSWKMBDHVN', 1, 5);
  const property = fc.property(basesArbitrary, motifArbitrary, (bases, motif) => {
    const listStarts = strand =>
      findMotif(bases, motif)
        .filter(match => match.strand === strand || match.strand === 'both')
        .map(match => match.range.start);
    expect(listStarts('same')).toEqual(findWithRegExp(bases, motif));
    expect(listStarts('opposite')).toEqual(findWithRegExp(bases, reverseComplement(motif)));
  });
  fc.assert(property, { seed: 4, numRuns: getRunCount(200, 20_000) });
});

test('any query gives a message, a range inside the read or a motif of IUPAC codes', () => {
  const trace = buildTestTraceRecord({ calls: 'ACGTNRACGGT'.repeat(4) });
  const queryArbitrary = createTextArbitrary("ACGTaiud0135'′-/[]():>+., \n🧬", 0, 8);
  const property = fc.property(queryArbitrary, query => {
    const result = searchTrace(trace, 'fwd', query);
    if (result.kind === 'invalid') expect(result.message).toMatch(/\.$/);
    if (result.kind === 'motif') expect(result.motif).toMatch(/^[ACGTRYSWKMBDHVN]+$/);
    if (result.kind === 'position') {
      expect(result.range.start).toBeGreaterThanOrEqual(0);
      expect(result.range.end).toBeLessThanOrEqual(trace.calls.length);
    }
  });
  fc.assert(property, { seed: 4, numRuns: getRunCount(1000, 100_000) });
});
