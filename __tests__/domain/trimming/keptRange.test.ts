import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { keptRange } from '../../../src/domain/trimming/keptRange';
import { buildTestSignal } from '../../../test/traceBuilders';

const MOTT = { method: 'mott', limit: 0.05 };
const WINDOW = { method: 'window', windowSize: 5, minimumMeanQ: 20 };
const EMPTY_RANGE = { start: 0, end: 0 };

function trimQualities(quals, trim) {
  return keptRange(buildTestSignal({ calls: 'A'.repeat(quals.length), quals }), trim);
}

describe('Mott', () => {
  test('removes poor ends', () => {
    expect(trimQualities([5, 13, 14, 40, 40, 8], MOTT)).toEqual({ start: 2, end: 5 });
  });

  test('spans a poor base that its neighbours outweigh', () => {
    expect(trimQualities([40, 40, 10, 40, 40], MOTT)).toEqual({ start: 0, end: 5 });
  });

  test('keeps nothing when no base is better than the limit', () => {
    expect(trimQualities([40, 40, 40], { method: 'mott', limit: 0.0001 })).toEqual(EMPTY_RANGE);
  });
});

describe('window', () => {
  test('runs from the first passing window to the end of the last, across a dip', () => {
    const passing = [20, 20, 20, 20, 20];
    expect(trimQualities([2, ...passing, 2, 2, 2, ...passing, 2], WINDOW)).toEqual({
      start: 1,
      end: 14,
    });
  });

  test('keeps nothing of a read that is shorter than the window', () => {
    expect(trimQualities([60, 60, 60, 60], WINDOW)).toEqual(EMPTY_RANGE);
  });
});

test('limits a manual range to the read', () => {
  const trim = { method: 'manual', range: { start: 1, end: 99 } };
  expect(trimQualities([2, 2, 2], trim)).toEqual({ start: 1, end: 3 });
});

test('a read of only N has no usable sequence, whatever its qualities', () => {
  expect(keptRange(buildTestSignal({ calls: 'NNNNN', quals: 40 }), MOTT)).toEqual(EMPTY_RANGE);
});

test.each([MOTT, WINDOW])('$method trims a read without qualities by its signal', trim => {
  const calls = drawSequence(createRandom(1), 300);
  const mixedPeaks = [...calls.slice(200)].map((call, offset) => ({
    position: 200 + offset,
    secondary: call === 'A' ? 'C' : 'A',
    ratio: 0.9,
  }));
  const { end } = keptRange(buildTestSignal({ calls, quals: 0, mixedPeaks }), trim);
  expect(Math.abs(end - 200)).toBeLessThanOrEqual(5);
});
