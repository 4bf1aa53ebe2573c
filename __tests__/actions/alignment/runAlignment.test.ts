import { deleteAlignment } from '../../../src/actions/alignment/deleteAlignment';
import { loadAlignment } from '../../../src/actions/alignment/loadAlignment';
import { rerunAlignment } from '../../../src/actions/alignment/rerunAlignment';
import { runAlignment } from '../../../src/actions/alignment/runAlignment';
import { saveConsensus } from '../../../src/actions/consensus/saveConsensus';
import { deleteTraces } from '../../../src/actions/library/deleteTraces';
import { deleteReference } from '../../../src/actions/references/deleteReference';
import { editBase } from '../../../src/actions/trace/editBases';
import { mergeTraces } from '../../../src/domain/consensus/mergeTraces';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { runTaskSync, TaskCancelledError } from '../../../src/domain/tasks/task';
import { ALL_ROWS } from '../../../src/storage/sql';
import {
  buildDeletionTrace,
  buildHeterozygousForwardTrace,
  buildHeterozygousReverseTrace,
  buildSubstitutionTrace,
  DELETION_ALLELES,
  GENE_REFERENCE,
  GENE_SEQUENCE,
} from '../../../test/alignmentFixtures';
import { buildMixedTrace } from '../../../test/buildMixedTrace';
import { insertTestTrace } from '../../../test/insertTestTrace';
import { substituteBase } from '../../../test/sequenceMutations';
import { createPosition } from '../../../test/startWithTrace';
import { startTestApp } from '../../../test/testDevice';

let app;
beforeEach(async () => {
  app = await startTestApp();
});

const insertTrace = testTrace => insertTestTrace(app.device, testTrace);
const readAlignment = id => app.readStores(stores => loadAlignment(stores, id));
const listAlignments = () => app.readStores(stores => stores.alignments.list({}, ALL_ROWS));

function alignSource({ id, kind = 'trace' as const }, choice = {}, options = {}) {
  const fullChoice = { reference: GENE_REFERENCE, shouldSave: false, ...choice };
  return app.dispatch(runAlignment({ kind, id }, fullChoice, options));
}

async function alignAndRead(source, choice = {}) {
  return (await readAlignment(await alignSource(source, choice))).record;
}

function changeBase(trace, baseNumber, base) {
  const input = { position: createPosition(baseNumber), base, orientation: 'fwd' } as const;
  return app.dispatch(editBase(trace.id, input));
}

async function insertConsensus(forward, reverse): Promise<{ id: string; kind }> {
  const options = { id: 'consensus', createdAt: 0, allowDifferentSamples: true };
  const outcome = runTaskSync(mergeTraces({ forward, reverse }, DEFAULT_SETTINGS, options));
  if (outcome.status !== 'merged') throw new Error(`mergeTraces returned ${outcome.status}`);
  await app.dispatch(saveConsensus(outcome.draft));
  return { kind: 'consensus', id: options.id };
}

describe('saving', () => {
  test('logs the outcome', async () => {
    await alignSource(await insertTrace(buildSubstitutionTrace()));
    expect(await app.listLogEntries()).toMatchObject([
      { action: 'align', detail: 'read on gene: 99.8% identity, 1 difference' },
    ]);
  });

  test('logs a run without a significant alignment', async () => {
    const reference = { ...GENE_REFERENCE, sequence: 'A'.repeat(402) };
    await alignSource(await insertTrace(buildSubstitutionTrace()), { reference });
    expect(await app.listLogEntries()).toMatchObject([
      { detail: 'read on gene: No significant alignment' },
    ]);
  });

  test('two simultaneous runs leave one alignment', async () => {
    const trace = await insertTrace(buildSubstitutionTrace());
    await Promise.all([alignSource(trace), alignSource(trace)]);
    expect(await listAlignments()).toHaveLength(1);
  });

  test('the same sequence under a new name replaces the alignment', async () => {
    const trace = await insertTrace(buildSubstitutionTrace());
    const id = await alignSource(trace);
    await alignSource(trace, { reference: { ...GENE_REFERENCE, name: 'saved' }, shouldSave: true });
    expect(await listAlignments()).toMatchObject([{ id, summary: { referenceName: 'saved' } }]);
  });

  test('another sequence adds an alignment', async () => {
    const trace = await insertTrace(buildSubstitutionTrace());
    await alignSource(trace);
    await alignSource(trace, { reference: { ...GENE_REFERENCE, sequence: `${GENE_SEQUENCE}A` } });
    expect(await listAlignments()).toHaveLength(2);
  });

  test('refuses a read with no usable sequence', async () => {
    const trace = await insertTrace(buildSubstitutionTrace({ quals: 3 }));
    await expect(alignSource(trace)).rejects.toThrow('This read has no usable sequence');
  });

  test('a trace deleted during the run leaves no alignment', async () => {
    const trace = await insertTrace(buildSubstitutionTrace());
    const running = expect(alignSource(trace)).rejects.toThrow('This trace has been deleted');
    await app.dispatch(deleteTraces([trace.id]));
    await running;
    expect(await listAlignments()).toEqual([]);
  });

  test('a cancelled run saves and logs nothing', async () => {
    const trace = await insertTrace(buildSubstitutionTrace());
    const controller = new AbortController();
    const running = alignSource(trace, { shouldSave: true }, { signal: controller.signal });
    controller.abort();
    await expect(running).rejects.toThrow(TaskCancelledError);
    expect([await listAlignments(), await app.listLogEntries()]).toEqual([[], []]);
  });

  test('deleting removes the alignment and logs it', async () => {
    await app.dispatch(
      deleteAlignment(await alignSource(await insertTrace(buildSubstitutionTrace()))),
    );
    expect(await listAlignments()).toEqual([]);
    expect((await app.listLogEntries()).at(-1).detail).toBe('Alignment of read on gene');
  });
});

describe('after an edit', () => {
  test('the alignment is out of date', async () => {
    const trace = await insertTrace(buildSubstitutionTrace());
    const id = await alignSource(trace);
    await changeBase(trace, 101, 'C');
    expect(await readAlignment(id)).toMatchObject({ isOutOfDate: true });
  });

  test('it runs again in place, although its reference was deleted', async () => {
    const trace = await insertTrace(buildSubstitutionTrace());
    const { id, referenceId } = await alignAndRead(trace, { shouldSave: true });
    await app.dispatch(deleteReference(referenceId));
    await changeBase(trace, 101, 'C');
    await app.dispatch(rerunAlignment(id));
    expect(await readAlignment(id)).toMatchObject({
      isOutOfDate: false,
      record: { body: { differences: [] } },
    });
  });
});

describe("the other strand's evidence", () => {
  const DIVERGENT_CALLS = Array.from({ length: 12 }, (_, index) => 10 + 20 * index).reduce(
    substituteBase,
    reverseComplement(GENE_SEQUENCE),
  );

  test.each([
    ['comes from the mate by name', [{}], 'mixed'],
    ['marks noise when the mate is clean', [{ mixedPeaks: [] }], 'clean'],
    ['never comes from another sample', [{ name: 'mouse2_R' }], 'notRead'],
    ['is not taken when two reads could be the mate', [{}, { mixedPeaks: [] }], 'notRead'],
    [
      "is not taken from a mate's name with another sample's sequence",
      [{ calls: DIVERGENT_CALLS }],
      'notRead',
    ],
  ])('%s', async (_name, reverseFields, otherStrand) => {
    const forward = await insertTrace(buildHeterozygousForwardTrace());
    for (const fields of reverseFields) await insertTrace(buildHeterozygousReverseTrace(fields));
    expect((await alignAndRead(forward)).body.mixedSites).toMatchObject([{ otherStrand }]);
  });

  test('never comes from a name that differs only before a slash', async () => {
    const forward = await insertTrace(buildHeterozygousForwardTrace({ name: 'wt/ex2_F' }));
    await insertTrace(buildHeterozygousReverseTrace({ name: 'ko/ex2_R' }));
    const { mixedSites } = (await alignAndRead(forward)).body;
    expect(mixedSites).toMatchObject([{ otherStrand: 'notRead' }]);
  });

  test('comes from the partner in a saved consensus, whatever its name', async () => {
    const forward = await insertTrace(buildHeterozygousForwardTrace());
    await insertConsensus(
      forward,
      await insertTrace(buildHeterozygousReverseTrace({ name: 'tube 9' })),
    );
    expect((await alignAndRead(forward)).body.mixedSites).toMatchObject([{ otherStrand: 'mixed' }]);
  });
});

describe('a consensus', () => {
  let forward, reverse, consensus;
  beforeEach(async () => {
    forward = await insertTrace(buildHeterozygousForwardTrace());
    reverse = await insertTrace(buildHeterozygousReverseTrace());
    consensus = await insertConsensus(forward, reverse);
  });

  test("locates a difference in both reads, on the reference's strand", async () => {
    const reference = { ...GENE_REFERENCE, sequence: reverseComplement(GENE_SEQUENCE) };
    const { body } = await alignAndRead(consensus, { reference });
    expect(body.differences[0].locations).toEqual([
      { traceId: forward.id, orientation: 'rev', position: createPosition(101) },
      { traceId: reverse.id, orientation: 'fwd', position: createPosition(302) },
    ]);
  });

  test('has an out-of-date alignment once one of its reads is edited', async () => {
    const id = await alignSource(consensus);
    await changeBase(forward, 101, 'T');
    expect(await readAlignment(id)).toMatchObject({ isOutOfDate: true });
  });

  test('is merged again when its alignment runs again', async () => {
    const id = await alignSource(consensus);
    await changeBase(forward, 101, 'T');
    await changeBase(reverse, 302, 'A');
    await app.dispatch(rerunAlignment(id));
    expect(await readAlignment(id)).toMatchObject({
      isOutOfDate: false,
      record: { body: { differences: [{ type: 'sub', read: 'T' }] } },
    });
  });

  test('aligns after its reads were deleted', async () => {
    await app.dispatch(deleteTraces([forward.id, reverse.id]));
    expect((await alignAndRead(consensus)).body.differences).toMatchObject([
      { refPos: 101, read: 'Y' },
    ]);
  });
});

test('a consensus reports once the deletion that both of its reads show', async () => {
  const keptRange = { start: 0, end: 395 };
  const forward = await insertTrace(buildDeletionTrace({ keptRange }));
  const reverse = await insertTrace(
    buildMixedTrace(DELETION_ALLELES.map(reverseComplement), { keptRange }),
  );
  const { summary } = await alignAndRead(await insertConsensus(forward, reverse));
  expect(summary.outcome).toBe('Heterozygous 7-base deletion at 201');
});
