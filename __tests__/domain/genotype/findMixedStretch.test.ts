import { findMixedStretch } from '../../../src/domain/genotype/findMixedStretch';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { BASES } from '../../../src/domain/sequence/iupac';
import { measureTrace } from '../../../src/domain/trace/measureTrace';
import { getOtherBase, spliceBases, substituteBase } from '../../../test/sequenceMutations';
import { simulateMixedRead } from '../../../test/simulateMixedRead';
import { buildTestSignal } from '../../../test/traceBuilders';

const SEQUENCE = drawSequence(createRandom(1), 600);

const findStretch = signal => findMixedStretch(measureTrace(signal), signal.channels);

/** Returns SEQUENCE with a different base at every index from `start` to `end`. */
function replaceRange(start, end = SEQUENCE.length) {
  const bases = [...SEQUENCE.slice(start, end)].map(base => getOtherBase(base));
  return spliceBases(SEQUENCE, start, end - start, bases.join(''));
}

test('a clean read has no mixed stretch', () => {
  expect(findStretch(simulateMixedRead([SEQUENCE]))).toBeNull();
});

test.each([0.3, 0.5, 0.7])('starts where a second sequence with share %p diverges', share => {
  const signal = simulateMixedRead([SEQUENCE, replaceRange(250)], [1 - share, share]);
  expect(findStretch(signal)).toEqual({ start: 250, end: 600 });
});

test('ends where the read turns clean again', () => {
  const signal = simulateMixedRead([SEQUENCE, replaceRange(150, 300)]);
  expect(findStretch(signal)).toEqual({ start: 150, end: 300 });
});

test('scattered heterozygous sites are not a stretch', () => {
  const allele = [200, 210, 225, 260, 290, 300].reduce(substituteBase, SEQUENCE);
  expect(findStretch(simulateMixedRead([SEQUENCE, allele]))).toBeNull();
});

test('a short mixed region is not a stretch', () => {
  expect(findStretch(simulateMixedRead([SEQUENCE, replaceRange(200, 225)]))).toBeNull();
});

test('a gradual loss of purity is not a stretch', () => {
  const mixedPeaks = [...SEQUENCE].map((base, position) => ({
    position,
    secondary: BASES.find(other => other !== base),
    ratio: Math.max(0, (position - 200) / 420),
  }));
  expect(findStretch(buildTestSignal({ calls: SEQUENCE, mixedPeaks }))).toBeNull();
});

test('weak noise after the end of a PCR product is not a stretch', () => {
  const signal = simulateMixedRead([SEQUENCE, replaceRange(250)]);
  for (const base of BASES) {
    const noise = signal.channels[base].subarray(signal.peaks[250] - 6);
    noise.set(noise.map(height => height / 10));
  }
  expect(findStretch(signal)).toBeNull();
});

test('unresolved peaks are not a stretch', () => {
  const signal = simulateMixedRead([SEQUENCE]);
  for (const base of BASES) signal.channels[base].fill(600, signal.peaks[250]);
  expect(findStretch(signal)).toBeNull();
});

test.each(['A', 'ACGTACGTAC', 'N'.repeat(200)])('finds none in the degenerate read %#', calls => {
  expect(findStretch(buildTestSignal({ calls }))).toBeNull();
});
