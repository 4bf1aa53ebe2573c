import { exportOutcomeCsv, exportOutcomeFasta } from '../../../src/actions/batches/exportOutcomes';
import { forceMergePair } from '../../../src/actions/batches/forceMergePair';
import { mergeAllPairs } from '../../../src/actions/batches/mergeAllPairs';
import { deleteTraces } from '../../../src/actions/library/deleteTraces';
import { applyTrim } from '../../../src/actions/trace/applyTrim';
import { buildPairing } from '../../../src/domain/pairing/buildPairing';
import { NO_CORRECTIONS } from '../../../src/domain/pairing/pairCorrections';
import { TaskCancelledError } from '../../../src/domain/tasks/task';
import { ALL_ROWS } from '../../../src/storage/sql';
import {
  buildFailedReadFile,
  buildPairFiles,
  buildReadFile,
  drawTemplate,
  mutateTemplate,
} from '../../../test/buildPlate';
import { listLogDetails, listTraces, runImport } from '../../../test/importActions';
import { startTestApp } from '../../../test/testDevice';

const TEMPLATE = drawTemplate(1);
const [FORWARD, REVERSE] = buildPairFiles('s1', TEMPLATE);
const [, UNRELATED_REVERSE] = buildPairFiles('s1', drawTemplate(2));
const [, RELATED_REVERSE] = buildPairFiles('s1', mutateTemplate(TEMPLATE));
const FAILED_PAIR = [buildFailedReadFile('s2_F'), buildFailedReadFile('s2_R')];

let app;
beforeEach(async () => {
  app = await startTestApp();
});

async function getPairing() {
  return buildPairing(await listTraces(app), NO_CORRECTIONS);
}

async function mergeAll(options?) {
  return app.dispatch(mergeAllPairs(await getPairing(), 'plate7', options));
}

async function importAndMerge(files) {
  await runImport(app, files);
  return mergeAll();
}

function listRecords() {
  return app.readStores(stores => stores.consensuses.list({}, ALL_ROWS));
}

describe('outcomes', () => {
  test('a pair gives its template and a saved record', async () => {
    const [outcome] = await importAndMerge([FORWARD, REVERSE]);
    expect(outcome).toMatchObject({ status: 'merged', sequence: { name: 's1', bases: TEMPLATE } });
    expect(await listRecords()).toMatchObject([{ id: outcome.consensusId, name: 's1' }]);
  });

  test('a merge names a read that is not good, in its note and its FASTA header', async () => {
    const shortForward = buildReadFile('s1_F', TEMPLATE.slice(180, 260));
    const warningText = expect.stringContaining('forward read: short');
    expect(await importAndMerge([shortForward, REVERSE])).toMatchObject([
      {
        status: 'merged',
        hasWarning: true,
        note: warningText,
        sequence: { description: warningText },
      },
    ]);
  });

  test('the only usable read is a single, in the direction of a consensus', async () => {
    expect(await importAndMerge([buildFailedReadFile('s1_F'), REVERSE])).toMatchObject([
      { status: 'single', sequence: { name: 's1', bases: TEMPLATE.slice(200) } },
    ]);
  });

  test('a good read is a single when its short mate does not reach it', async () => {
    expect(
      await importAndMerge([buildReadFile('s1_F', TEMPLATE.slice(0, 80)), REVERSE]),
    ).toMatchObject([{ status: 'single', note: 'No overlap, and only the reverse read is good' }]);
  });

  test('a read without a mate is a single', async () => {
    expect(await importAndMerge([FORWARD])).toMatchObject([{ sample: 's1_F', status: 'single' }]);
  });

  test('two failed reads are unusable', async () => {
    expect(await importAndMerge(FAILED_PAIR)).toMatchObject([{ sample: 's2', status: 'unusable' }]);
  });

  test.each([
    ['Reads do not overlap', UNRELATED_REVERSE],
    ['These reads look like different samples', RELATED_REVERSE],
  ])('two good reads are not merged with "%s"', async (note, reverse) => {
    expect(await importAndMerge([FORWARD, reverse])).toMatchObject([{ status: 'notMerged', note }]);
  });

  test('every sample is in the log', async () => {
    await importAndMerge([FORWARD, REVERSE, ...FAILED_PAIR]);
    expect(await listLogDetails(app, 'consensus')).toEqual([
      expect.stringMatching(/^s1: saved from s1_F and s1_R/),
      's2: unusable. Neither read has usable sequence',
      'plate7: merge of 2 samples gave 1 merged, 1 unusable',
    ]);
  });
});

describe('running again', () => {
  test('leaves an up-to-date record untouched', async () => {
    await importAndMerge([FORWARD, REVERSE]);
    const records = await listRecords();
    await mergeAll();
    expect(await listRecords()).toEqual(records);
  });

  test('at the same time saves one record', async () => {
    await runImport(app, [FORWARD, REVERSE]);
    await Promise.all([mergeAll(), mergeAll()]);
    expect(await listRecords()).toHaveLength(1);
  });

  test('after a trim replaces the record', async () => {
    const [{ source }] = await importAndMerge([FORWARD, REVERSE]);
    await app.dispatch(
      applyTrim(source.forward.id, { method: 'manual', range: { start: 50, end: 400 } }),
    );
    await mergeAll();
    expect(await listRecords()).toMatchObject([{ summary: { baseCount: 550 } }]);
  });

  test('keeps a forced merge, marked as such', async () => {
    const [{ source }] = await importAndMerge([FORWARD, RELATED_REVERSE]);
    await app.dispatch(forceMergePair(source));
    expect(await mergeAll()).toMatchObject([
      {
        status: 'merged',
        hasWarning: true,
        sequence: { description: expect.stringContaining('possibly different samples') },
      },
    ]);
  });
});

describe('interruptions', () => {
  test('a cancelled run saves nothing further', async () => {
    await runImport(app, [FORWARD, REVERSE]);
    await expect(mergeAll({ signal: { aborted: true } })).rejects.toThrow(TaskCancelledError);
    expect(await listRecords()).toEqual([]);
  });

  test('deleting a trace during the run leaves no record', async () => {
    await runImport(app, [FORWARD, REVERSE]);
    const pairing = await getPairing();
    const merge = app.dispatch(mergeAllPairs(pairing, 'plate7'));
    app.dispatch(deleteTraces([pairing.pairs[0].forward.id]));
    await expect(merge).rejects.toThrow('This trace has been deleted');
    expect(await listRecords()).toEqual([]);
  });
});

describe('exports', () => {
  let outcomes;
  beforeEach(async () => {
    outcomes = await importAndMerge([
      FORWARD,
      REVERSE,
      ...FAILED_PAIR,
      buildReadFile('s3', TEMPLATE),
    ]);
  });

  test('the FASTA marks single reads', async () => {
    await app.dispatch(exportOutcomeFasta(outcomes, 'plate7'));
    expect(app.device.sharedFiles[0].text.match(/>.*/g)).toEqual([
      '>s1 consensus of s1_F and s1_R',
      '>s3 single read s3, bases 1-600',
    ]);
  });

  test('the log names the samples that the FASTA leaves out', async () => {
    await app.dispatch(exportOutcomeFasta(outcomes, 'plate7', { includeSingles: false }));
    expect(await listLogDetails(app, 'export')).toEqual([
      'plate7: FASTA of 1 merged; left out s2, s3',
    ]);
  });

  test('the CSV has a row for every sample', async () => {
    await app.dispatch(exportOutcomeCsv(outcomes, 'plate7'));
    expect(app.device.sharedFiles[0].text.match(/^s\d,\w+,\d*/gm)).toEqual([
      's1,Merged,600',
      's2,Unusable,',
      's3,Single,600',
    ]);
  });
});
