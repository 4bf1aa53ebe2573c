import { alignRead } from '../../../src/domain/alignment/alignRead';
import { findMixedSites } from '../../../src/domain/genotype/mixedSites';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import { getKeptRead } from '../../../src/domain/trace/getKeptRead';
import { spliceBases } from '../../../test/sequenceMutations';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

/** Index 60 is the C of GCG; on the reverse strand it is index 139. */
const REFERENCE = spliceBases(drawSequence(createRandom(2), 200), 59, 3, 'GCG');

const buildForward = (fields = {}) =>
  buildTestTraceRecord({
    calls: REFERENCE,
    mixedPeaks: [{ position: 60, secondary: 'T' }],
    ...fields,
  });

const buildReverse = (ratio, fields = {}) =>
  buildTestTraceRecord({
    calls: reverseComplement(REFERENCE),
    mixedPeaks: [{ position: 139, secondary: 'A', ratio }],
    ...fields,
  });

const buildEdit = newBase => ({ baseIndex: 60, insertionOffset: 0, newBase });

async function findSites(...traces) {
  const alignedTraces = traces.map(async trace => {
    const read = getKeptRead(trace, 0.33);
    return { trace, read, alignment: await alignRead(read, REFERENCE) };
  });
  return findMixedSites(await Promise.all(alignedTraces));
}

test('lists a site whose call equals the reference', async () => {
  expect(await findSites(buildForward())).toMatchObject([
    {
      referenceIndex: 60,
      referenceBase: 'C',
      bases: ['C', 'T'],
      ratio: 0.6,
      otherStrand: 'notRead',
    },
  ]);
});

test("gives a reverse read's site on the reference's strand", async () => {
  expect(await findSites(buildReverse(0.5))).toMatchObject([
    { referenceIndex: 60, bases: ['C', 'T'] },
  ]);
});

test.each([
  [0.5, 'mixed'],
  [0.25, 'unclear'],
  [0.05, 'clean'],
])('a second peak of %p on the other strand is %s', async (ratio, otherStrand) => {
  expect(await findSites(buildForward(), buildReverse(ratio))).toMatchObject([{ otherStrand }]);
});

test('a low-quality call on the other strand does not mark noise', async () => {
  const reverse = buildReverse(0, { quals: 15 });
  expect(await findSites(buildForward(), reverse)).toMatchObject([{ otherStrand: 'unclear' }]);
});

test('a second read of the same strand is not the other strand', async () => {
  expect(await findSites(buildForward(), buildForward())).toMatchObject([
    { otherStrand: 'notRead' },
  ]);
});

test('an edit to one base overrules the flag', async () => {
  expect(await findSites(buildForward({ edits: [buildEdit('T')] }))).toEqual([]);
});

test('an accepted flag remains a site', async () => {
  expect(await findSites(buildForward({ edits: [buildEdit('Y')] }))).toHaveLength(1);
});

test('flags in a mixed stretch are not sites', async () => {
  expect(await findSites(buildForward({ mixedStretch: { start: 50, end: 200 } }))).toEqual([]);
});
