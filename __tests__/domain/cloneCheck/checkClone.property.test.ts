import { createRandom, drawInteger, drawSequence } from '../../../src/domain/sample/random';
import {
  sliceCircular,
  splitAtOrigin,
  wrapIndex,
} from '../../../src/domain/sequence/circularRanges';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import { checkAndJudge } from '../../../test/cloneChecks';
import { getRunCount } from '../../../test/propertyRuns';
import { buildFeature } from '../../../test/referenceSamples';
import {
  drawItem,
  rotateSequence,
  spliceBases,
  substituteBase,
} from '../../../test/sequenceMutations';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

const PLASMID_LENGTH = 1200;

const MUTATIONS = {
  substitution: (sequence, index) => substituteBase(sequence, index),
  deletion: (sequence, index, length) => spliceBases(sequence, index, length),
  insertion: (sequence, index, length, random) =>
    spliceBases(sequence, index, 0, drawSequence(random, length)),
  duplication: (sequence, index, length) =>
    spliceBases(sequence, index, 0, sequence.slice(index, index + length)),
  replacement: (sequence, index, length, random) =>
    spliceBases(sequence, index, length + 9, drawSequence(random, length)),
  inversion: (sequence, index, length) =>
    spliceBases(
      sequence,
      index,
      2 * length + 1,
      reverseComplement(sequence.slice(index, index + 2 * length + 1)),
    ),
};

function drawClone(random, mutate) {
  const sequence = drawSequence(random, PLASMID_LENGTH);
  const length = drawInteger(random, 1, drawItem(random, [3, 30, 200]));
  return { sequence, clone: mutate(sequence, drawInteger(random, 0, 700), length, random) };
}

/** Reads on either strand that go once around `clone`, each overlapping the next by `minimumOverlap` or more. */
function drawReads(random, clone, minimumOverlap) {
  const firstStart = drawInteger(random, 0, clone.length - 1);
  const traces = [];
  for (let start = firstStart; start < firstStart + clone.length;) {
    const end = start + drawInteger(random, 300, 500);
    const bases = sliceCircular(clone, start, end);
    const calls = random() < 0.5 ? bases : reverseComplement(bases);
    traces.push(buildTestTraceRecord({ calls, samplesPerBase: 6 }));
    start = end - drawInteger(random, minimumOverlap, 80);
  }
  return traces;
}

function buildPlasmid(sequence, originIndex = 0) {
  const parts = splitAtOrigin(
    { start: 100 - originIndex, end: 700 - originIndex },
    sequence.length,
  );
  const gene = buildFeature(
    'gene',
    parts.map(({ start, end }) => [start, end, 1]),
  );
  return {
    name: 'plasmid',
    sequence: rotateSequence(sequence, originIndex),
    circular: true,
    features: [gene],
  };
}

/** Returns the findings in the coordinates of the unrotated plasmid. */
function checkRotated(traces, sequence, originIndex) {
  const { verdict, differences, uncoveredRanges } = checkAndJudge(
    traces,
    buildPlasmid(sequence, originIndex),
  );
  const restoreIndex = index => wrapIndex(index + originIndex, sequence.length);
  return {
    verdict,
    differences: new Set(
      differences.map(({ start, end, ...fields }) => ({
        ...fields,
        start: restoreIndex(start),
        length: end - start,
      })),
    ),
    uncoveredIndexes: new Set(
      uncoveredRanges.flatMap(({ start, end }) =>
        Array.from({ length: end - start }, (_, offset) => restoreIndex(start + offset)),
      ),
    ),
  };
}

test('confirms a correct clone', () => {
  for (let seed = 0; seed < getRunCount(15, 300); seed++) {
    const random = createRandom(seed);
    const sequence = drawSequence(random, PLASMID_LENGTH);
    const { verdict } = checkAndJudge(drawReads(random, sequence, 10), buildPlasmid(sequence));
    expect({ seed, verdict }).toEqual({ seed, verdict: 'confirmed' });
  }
});

test.each(Object.entries(MUTATIONS))('never confirms a clone with one %s', (name, mutate) => {
  // Reads that merely meet between two copies fit the reference perfectly.
  const minimumOverlap = name === 'duplication' ? 20 : 0;
  const confirmedSeeds = [];
  for (let seed = 0; seed < getRunCount(15, 500); seed++) {
    const random = createRandom(seed);
    const { sequence, clone } = drawClone(random, mutate);
    if (
      checkAndJudge(drawReads(random, clone, minimumOverlap), buildPlasmid(sequence)).verdict ===
      'confirmed'
    )
      confirmedSeeds.push(seed);
  }
  expect(confirmedSeeds).toEqual([]);
});

test('rotating a circular reference changes coordinates only', () => {
  for (let seed = 0; seed < getRunCount(20, 500); seed++) {
    const random = createRandom(seed);
    const { sequence, clone } = drawClone(random, drawItem(random, Object.values(MUTATIONS)));
    const traces = drawReads(random, clone, -20);
    const expected = checkRotated(traces, sequence, 0);
    const originsAtDifference = [...expected.differences]
      .slice(0, 1)
      .flatMap(({ start }) => [start, start + 1]);
    for (const originIndex of [
      drawInteger(random, 1, PLASMID_LENGTH - 1),
      ...originsAtDifference,
    ]) {
      expect({ seed, originIndex, ...checkRotated(traces, sequence, originIndex) }).toEqual({
        seed,
        originIndex,
        ...expected,
      });
    }
  }
});
