import { findMixedPeaks } from '../../../src/domain/mixedPeaks/findMixedPeaks';
import { measureTrace } from '../../../src/domain/trace/measureTrace';
import { buildTestSignal } from '../../../test/traceBuilders';

const SHARE = 0.33;

/** Builds AACAA with a T peak of `ratio` under its C. */
function buildMixedSignal(ratio) {
  return buildTestSignal({ calls: 'AACAA', mixedPeaks: [{ position: 2, secondary: 'T', ratio }] });
}

test('flags a secondary peak with the code of both bases', () => {
  expect(findMixedPeaks(buildMixedSignal(0.6), SHARE)).toEqual([
    { position: 2, primary: 'C', secondary: 'T', ratio: 0.6, iupac: 'Y' },
  ]);
});

test.each([
  [0.5, 1],
  [0.51, 0],
])('a ratio of 0.5 at a share of %f gives %i flags', (share, flagCount) => {
  expect(findMixedPeaks(buildMixedSignal(0.5), share)).toHaveLength(flagCount);
});

test('finds apexes that are off the recorded peak position', () => {
  const signal = buildMixedSignal(0.6);
  const peaks = signal.peaks.map(peak => peak + 3);
  expect(findMixedPeaks({ ...signal, peaks }, SHARE)).toMatchObject([{ position: 2, ratio: 0.6 }]);
});

describe('beside a tall neighbour', () => {
  const signal = buildTestSignal({ calls: 'AACTA' });
  const neighborPeak = signal.peaks[3];
  signal.channels.T = signal.channels.T.map((_, index) =>
    Math.max(0, 2000 - 150 * Math.abs(index - neighborPeak)),
  );

  test('its flank is not a secondary peak', () => {
    expect(measureTrace(signal).peakHeights.T[2]).toBeGreaterThan(500);
    expect(findMixedPeaks(signal, SHARE)).toEqual([]);
  });

  test('its flank counts when a two-base call names that channel', () => {
    expect(findMixedPeaks({ ...signal, calls: 'AAYTA' }, SHARE)).toMatchObject([
      { position: 2, iupac: 'Y' },
    ]);
  });
});

test('takes the tallest channel as the primary of an N', () => {
  expect(findMixedPeaks({ ...buildMixedSignal(2), calls: 'AANAA' }, SHARE)).toEqual([
    { position: 2, primary: 'T', secondary: 'C', ratio: 0.5, iupac: 'Y' },
  ]);
});

test('suggests the taller base when the called peak is under the share of it', () => {
  expect(findMixedPeaks(buildMixedSignal(4), SHARE)).toMatchObject([{ ratio: 4, iupac: 'T' }]);
});

test('gives a finite ratio when the called channel has no signal', () => {
  const signal = { ...buildTestSignal({ calls: 'AACAA' }), calls: 'AAGAA' };
  expect(findMixedPeaks(signal, SHARE)).toMatchObject([{ primary: 'G', ratio: 1000, iupac: 'C' }]);
});

test('does not flag a call without any signal', () => {
  expect(findMixedPeaks({ ...buildTestSignal({ calls: 'NNN' }), calls: 'NYN' }, SHARE)).toEqual([]);
});
