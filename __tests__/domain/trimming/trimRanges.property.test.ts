import fc from 'fast-check';
import { findMottRange } from '../../../src/domain/trimming/mottRange';
import { findWindowRange } from '../../../src/domain/trimming/windowRange';
import { getRunCount } from '../../../test/propertyRuns';

const PARAMETERS = { seed: 1, numRuns: getRunCount(200, 10_000) };
const qualsArbitrary = fc.array(fc.integer({ min: 0, max: 45 }), { maxLength: 40, size: 'max' });

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

test('no range scores higher than the Mott range', () => {
  const limitArbitrary = fc.constantFrom(0.0001, 0.01, 0.05, 0.5);
  fc.assert(
    fc.property(qualsArbitrary, limitArbitrary, (quals, limit) => {
      const scores = quals.map(quality => limit - 10 ** (-quality / 10));
      const rangeScores = scores.flatMap((_, start) =>
        scores.map((_, last) => sumValues(scores.slice(start, last + 1))),
      );
      const { start, end } = findMottRange(quals, limit);
      expect(sumValues(scores.slice(start, end))).toBeCloseTo(Math.max(0, ...rangeScores), 9);
    }),
    PARAMETERS,
  );
});

test('the window range equals a direct search of all windows', () => {
  const sizeArbitrary = fc.integer({ min: 5, max: 12 });
  const meanArbitrary = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(qualsArbitrary, sizeArbitrary, meanArbitrary, (quals, size, minimumMean) => {
      const starts = [...quals.keys()].filter(
        start =>
          start + size <= quals.length &&
          sumValues(quals.slice(start, start + size)) / size >= minimumMean,
      );
      const expected =
        starts.length > 0 ? { start: starts[0], end: starts.at(-1) + size } : { start: 0, end: 0 };
      expect(findWindowRange(quals, size, minimumMean)).toEqual(expected);
    }),
    PARAMETERS,
  );
});
