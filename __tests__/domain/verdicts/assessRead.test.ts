import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { measureTrace } from '../../../src/domain/trace/measureTrace';
import { assessRead } from '../../../src/domain/verdicts/assessRead';
import { buildTestSignal } from '../../../test/traceBuilders';

const TEMPLATE = drawSequence(createRandom(1), 700);
const SECOND_TEMPLATE = drawSequence(createRandom(2), 700);

function assessSignal(options, mixedStretch = null) {
  return assessRead(measureTrace(buildTestSignal({ calls: TEMPLATE, ...options })), mixedStretch);
}

/** Returns Q50 for the first `cleanLength` calls of the template and Q6 for the others. */
function buildStepQualities(cleanLength) {
  return Array.from(TEMPLATE, (_, index) => (index < cleanLength ? 50 : 6));
}

function listSecondaryPeaks(sequence, ratio) {
  return Array.from(sequence, (secondary, position) => ({ position, secondary, ratio }));
}

test('a long clean read is good', () => {
  expect(assessSignal({})).toEqual({
    kind: 'good',
    reason: 'Clear peaks, with 700 reliable bases.',
  });
});

test('the reason says when qualities are estimated', () => {
  expect(assessSignal({ quals: 0 }).reason).toContain('650 reliable bases (estimated)');
});

test('a clean 250-base product is good when the calls end with it', () => {
  expect(assessSignal({ calls: TEMPLATE.slice(0, 250) }).kind).toBe('good');
});

test('a clean 250-base product is good when calls continue without signal', () => {
  const calls = TEMPLATE.slice(0, 250).padEnd(700, 'N');
  expect(assessSignal({ calls, quals: buildStepQualities(250) }).kind).toBe('good');
});

test('a clean 120-base product is not judged by the noise after it', () => {
  const calls = TEMPLATE.slice(0, 120).padEnd(700, 'N');
  expect(assessSignal({ calls, quals: buildStepQualities(120) }).kind).toBe('good');
});

test('a read that loses its quality at 250 while the signal continues is short', () => {
  expect(assessSignal({ quals: buildStepQualities(250) })).toEqual({
    kind: 'short',
    reason: 'Readable only to base 250, with 250 reliable bases.',
  });
});

test('a clean read of primer-dimer length is short', () => {
  expect(assessSignal({ calls: TEMPLATE.slice(0, 60) }).kind).toBe('short');
});

test('a long read with only half its bases reliable is weak', () => {
  const quals = Array.from(TEMPLATE, (_, index) => (index % 2 ? 24 : 14));
  expect(assessSignal({ quals }).kind).toBe('weak');
});

test('a read with a mixed stretch is mixed from its 1-based start', () => {
  expect(assessSignal({}, { start: 208, end: 700 })).toEqual({
    kind: 'mixed',
    reason: expect.stringContaining('from base 209'),
  });
});

test.each([0.3, 0.6, 1])('a second template at a ratio of %f is mixed from the start', ratio => {
  expect(
    assessSignal({ quals: 12, mixedPeaks: listSecondaryPeaks(SECOND_TEMPLATE, ratio) }),
  ).toEqual({
    kind: 'mixed',
    reason: expect.stringContaining('from the start'),
  });
});

test('heterozygous sites at one base in twenty leave a read good', () => {
  const mixedPeaks = listSecondaryPeaks(SECOND_TEMPLATE, 0.8).filter(
    peak => peak.position % 20 === 0,
  );
  expect(assessSignal({ mixedPeaks }).kind).toBe('good');
});

test('a failed read of five N has no signal', () => {
  expect(assessSignal({ calls: 'NNNNN', quals: 0 }).kind).toBe('noSignal');
});

test('four equal channels are no signal, whatever the qualities', () => {
  const mixedPeaks = [...'ACGT'].flatMap(base => listSecondaryPeaks(base.repeat(700), 3));
  expect(assessSignal({ quals: 60, mixedPeaks }).kind).toBe('noSignal');
});
