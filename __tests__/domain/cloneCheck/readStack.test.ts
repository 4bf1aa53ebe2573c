import { buildReadStack } from '../../../src/domain/cloneCheck/readStack';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import { checkAndJudge, CLONE_REFERENCE, CLONE_SEQUENCE } from '../../../test/cloneChecks';
import { rotateSequence, spliceBases } from '../../../test/sequenceMutations';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

/** Returns four columns from the focus on: the reference's indexes, then each read's. */
function stackReads(reads, focusIndex, reference = CLONE_REFERENCE) {
  const check = checkAndJudge(
    reads.map(calls => buildTestTraceRecord({ calls })),
    reference,
  );
  const { referenceIndexes, rows, focusColumn } = buildReadStack(
    check.reads,
    reference.sequence.length,
    focusIndex,
  );
  return [referenceIndexes, ...rows.map(row => row.readIndexes)].map(indexes =>
    indexes.slice(focusColumn, focusColumn + 4),
  );
}

test('gives an insertion columns that are gaps in the other rows', () => {
  expect(
    stackReads([spliceBases(CLONE_SEQUENCE, 150, 0, 'CC'), reverseComplement(CLONE_SEQUENCE)], 149),
  ).toEqual([
    [149, null, null, 150],
    [149, 150, 151, 152],
    [150, null, null, 149],
  ]);
});

test('omits a read that ends before the focus', () => {
  expect(stackReads([CLONE_SEQUENCE.slice(0, 100)], 150)).toEqual([[150, 151, 152, 153]]);
});

test('runs on across the origin', () => {
  const calls = rotateSequence(CLONE_SEQUENCE, 200).slice(0, 200);
  expect(stackReads([calls], 298, { ...CLONE_REFERENCE, circular: true })).toEqual([
    [298, 299, 0, 1],
    [98, 99, 100, 101],
  ]);
});
