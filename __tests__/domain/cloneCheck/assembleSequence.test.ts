import {
  checkAndJudge,
  CLONE_REFERENCE,
  CLONE_SEQUENCE,
  MUTANT_SEQUENCE,
} from '../../../test/cloneChecks';
import { spliceBases } from '../../../test/sequenceMutations';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

function assembleReads(reads, reference = CLONE_REFERENCE) {
  return checkAndJudge(
    reads.map(calls => buildTestTraceRecord({ calls })),
    reference,
  ).assembledSequence;
}

test('writes N where no read covers', () => {
  const calls = CLONE_SEQUENCE.slice(50, 200);
  expect(assembleReads([calls])).toBe('N'.repeat(50) + calls + 'N'.repeat(100));
});

test.each([
  ['a substitution', MUTANT_SEQUENCE],
  ['an insertion', spliceBases(CLONE_SEQUENCE, 150, 0, 'CCA')],
  ['a deletion', spliceBases(CLONE_SEQUENCE, 150, 5)],
])('applies %s', (_description, calls) => {
  expect(assembleReads([calls])).toBe(calls);
});

test.each([
  ['substitution as an ambiguity code', MUTANT_SEQUENCE, 1, 'W'],
  ['insertion as N', spliceBases(CLONE_SEQUENCE, 150, 0, 'CC'), 0, 'NN'],
  ['deletion as N', spliceBases(CLONE_SEQUENCE, 150, 2), 2, 'NN'],
])('writes a disputed %s', (_description, calls, replacedCount, expectedBases) => {
  expect(assembleReads([calls, CLONE_SEQUENCE])).toBe(
    spliceBases(CLONE_SEQUENCE, 150, replacedCount, expectedBases),
  );
});

test('writes a standing mixed site as an ambiguity code', () => {
  const trace = buildTestTraceRecord({
    calls: CLONE_SEQUENCE,
    mixedPeaks: [{ position: 150, secondary: 'C' }],
  });
  expect(checkAndJudge([trace]).assembledSequence[150]).toBe('Y');
});

test('fills in N of the reference from the reads', () => {
  const sequence = spliceBases(CLONE_SEQUENCE, 150, 6, 'NNNNNN');
  expect(assembleReads([CLONE_SEQUENCE], { ...CLONE_REFERENCE, sequence })).toBe(CLONE_SEQUENCE);
});
