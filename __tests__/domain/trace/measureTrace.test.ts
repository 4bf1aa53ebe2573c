import { measureTrace } from '../../../src/domain/trace/measureTrace';
import { buildTestSignal } from '../../../test/traceBuilders';

test('measures each channel at each call', () => {
  const mixedPeaks = [{ position: 1, secondary: 'T', ratio: 0.25 }];
  expect(measureTrace(buildTestSignal({ calls: 'ACG', mixedPeaks })).peakHeights).toEqual({
    A: [1000, 0, 0],
    C: [0, 1000, 0],
    G: [0, 0, 1000],
    T: [0, 250, 0],
  });
});

test('separates neighbours at 4 samples per base', () => {
  const { apexMasks } = measureTrace(buildTestSignal({ calls: 'ACGT', samplesPerBase: 4 }));
  expect(apexMasks).toEqual([1, 2, 4, 8]);
});

test('uses the stored qualities when any is above 1', () => {
  expect(measureTrace(buildTestSignal({ calls: 'ACG', quals: [0, 1, 2] }))).toMatchObject({
    hasQualities: true,
    quals: [0, 1, 2],
    effectiveQuals: [0, 1, 2],
  });
});

test('stores zeros and keeps the estimate apart when no quality is above 1', () => {
  expect(measureTrace(buildTestSignal({ calls: 'ACG', quals: [0, 1, 1] }))).toMatchObject({
    hasQualities: false,
    quals: [0, 0, 0],
    effectiveQuals: [19, 19, 19],
  });
});

test('estimates no reliable quality for the first 50 calls or a call with a tall second peak', () => {
  const mixedPeaks = [{ position: 80, secondary: 'T', ratio: 0.5 }];
  const { effectiveQuals } = measureTrace(
    buildTestSignal({ calls: 'ACGT'.repeat(25), quals: 0, mixedPeaks }),
  );
  const unreliableIndexes = [...effectiveQuals.keys()].filter(index => effectiveQuals[index] < 20);
  expect(unreliableIndexes).toEqual([...Array(50).keys(), 80]);
});
