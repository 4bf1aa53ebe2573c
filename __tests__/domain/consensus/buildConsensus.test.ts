import { buildConsensus } from '../../../src/domain/consensus/buildConsensus';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { complementCode, reverseComplement } from '../../../src/domain/sequence/iupac';
import { buildUniformRead } from '../../../test/alignmentCases';

const QUALITY_GAP = 10;
const TEMPLATE = drawSequence(createRandom(1), 300);

/** Both sequences are given on the forward strand. */
function mergeSequences(forward, reverse, { quality = 40, ...options } = {}) {
  const reverseRead = buildUniformRead(reverseComplement(reverse), quality);
  return buildConsensus(buildUniformRead(forward, quality), reverseRead, QUALITY_GAP, options);
}

/** Substitutes `count` bases of the template, 8 apart. */
function mutateTemplate(count) {
  const bases = [...TEMPLATE];
  for (let index = 20; index < 20 + 8 * count; index += 8)
    bases[index] = complementCode(bases[index]);
  return bases.join('');
}

test.each([
  ['the forward read overhangs the left end', [0, 200], [100, 300]],
  ['the reverse read overhangs the left end', [100, 300], [0, 200]],
  ['the reverse read lies inside the forward read', [0, 300], [100, 200]],
  ['the forward read lies inside the reverse read', [100, 200], [0, 300]],
])('restores the template when %s', (_, forwardRange, reverseRange) => {
  expect(
    mergeSequences(TEMPLATE.slice(...forwardRange), TEMPLATE.slice(...reverseRange)),
  ).toMatchObject({
    sequence: TEMPLATE,
    overlap: 100,
    overlapRange: { start: 100, end: 200 },
    identity: 1,
    conflicts: [],
  });
});

test('takes the higher quality in the overlap and the single read’s outside it', () => {
  const forward = buildUniformRead(TEMPLATE.slice(0, 40), 25);
  const reverse = {
    bases: reverseComplement(TEMPLATE.slice(10, 50)),
    quals: Array.from({ length: 40 }, (_, index) => 50 - index),
  };
  const expected = Array.from({ length: 50 }, (_, index) => Math.max(25, index + 1));
  expect(buildConsensus(forward, reverse, QUALITY_GAP).quals).toEqual(expected);
});

test.each([
  [19, 'noOverlap'],
  [20, 'merged'],
])('an exact overlap of %i bases gives %s', (length, status) => {
  expect(mergeSequences(TEMPLATE.slice(0, 150), TEMPLATE.slice(150 - length)).status).toBe(status);
});

test('a shared stretch inside two otherwise unrelated reads is no overlap', () => {
  const random = createRandom(2);
  const unrelated =
    drawSequence(random, 130) + TEMPLATE.slice(130, 170) + drawSequence(random, 130);
  expect(mergeSequences(TEMPLATE, unrelated).status).toBe('noOverlap');
});

test('recognises two reads of the same strand', () => {
  const outcome = buildConsensus(
    buildUniformRead(TEMPLATE.slice(0, 200)),
    buildUniformRead(TEMPLATE.slice(100)),
    QUALITY_GAP,
  );
  expect(outcome.status).toBe('sameStrand');
});

test('names the read that has no usable sequence', () => {
  expect(mergeSequences(TEMPLATE, '')).toEqual({ status: 'noUsableSequence', role: 'reverse' });
});

test.each([
  [9, 30, 'merged'],
  [10, 30, 'differentSamples'],
  [30, 29, 'merged'],
  [31, 29, 'differentSamples'],
])('%i mismatches in 300 columns at Q%i give %s', (count, quality, status) => {
  expect(mergeSequences(TEMPLATE, mutateTemplate(count), { quality }).status).toBe(status);
});

test.each([
  [12, true],
  [1, false],
])('allowDifferentSamples with %i mismatches sets isForced to %s', (count, isForced) => {
  const outcome = mergeSequences(TEMPLATE, mutateTemplate(count), { allowDifferentSamples: true });
  expect(outcome).toMatchObject({ status: 'merged', isForced });
});
