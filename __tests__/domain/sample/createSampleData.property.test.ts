import { alignRead } from '../../../src/domain/alignment/alignRead';
import { buildConsensus } from '../../../src/domain/consensus/buildConsensus';
import { findMixedPeaks } from '../../../src/domain/mixedPeaks/findMixedPeaks';
import { createSampleData } from '../../../src/domain/sample/createSampleData';
import { getKeptRead } from '../../../src/domain/trace/getKeptRead';
import { getRunCount } from '../../../test/propertyRuns';
import { decodeTestTrace } from '../../../test/traceBuilders';

const samples = Array.from({ length: getRunCount(20, 2000) }, (_, seed) => {
  const { forward, reverse, reference } = createSampleData(seed);
  const traces = [forward, reverse].map(file => decodeTestTrace(file.bytes).trace);
  return { seed, reference, traces, reads: traces.map(trace => getKeptRead(trace, 0.33)) };
});

/** The seed is part of the compared value, so that a failure names it. */
async function expectForEverySeed(getActual, expected) {
  for (const sample of samples) {
    const { seed } = sample;
    expect({ seed, value: await getActual(sample) }).toEqual({ seed, value: expected });
  }
}

test('the same seed gives the same files', () => {
  expect(createSampleData(7)).toEqual(createSampleData(7));
});

test('the reference has 600 bases', () =>
  expectForEverySeed(({ reference }) => reference.sequence.length, 600));

test('both reads are good', () =>
  expectForEverySeed(({ traces }) => traces.map(trace => trace.verdict.kind), ['good', 'good']));

test('the default trim removes both ends of both reads', () =>
  expectForEverySeed(
    ({ traces }) =>
      traces.every(
        ({ keptRange, calls }) => keptRange.start >= 15 && keptRange.end <= calls.length - 15,
      ),
    true,
  ));

test('each kept read has one flag, at a ratio near 0.6', () =>
  expectForEverySeed(
    ({ reads }) => reads.map(read => read.origins.flatMap(origin => origin.flag?.ratio ?? [])),
    [[expect.closeTo(0.6, 1)], [expect.closeTo(0.6, 1)]],
  ));

test('nothing is flagged at a share of 0.9', () =>
  expectForEverySeed(({ traces }) => traces.flatMap(trace => findMixedPeaks(trace, 0.9)), []));

test('the forward read has a substitution, a deletion and an insertion', () =>
  expectForEverySeed(
    async ({ reads, reference }) => {
      const { diffs } = await alignRead(reads[0], reference);
      return new Set(diffs.map(diff => diff.type));
    },
    new Set(['sub', 'del', 'ins']),
  ));

test('the reverse read aligns reversed, with the substitutions at their reference positions', () =>
  expectForEverySeed(
    async ({ reads, reference }) => {
      const { orientation, diffs } = await alignRead(reads[1], reference);
      return [orientation, diffs.map(diff => diff.refPos)];
    },
    ['rev', expect.arrayContaining([170, 434])],
  ));

test('the consensus has a conflict settled by quality, the mixed site and a code', () =>
  expectForEverySeed(
    ({ reads }) => buildConsensus(reads[0], reads[1], 10).conflicts.map(conflict => conflict.rule),
    ['quality', 'bothMixed', 'code'],
  ));
