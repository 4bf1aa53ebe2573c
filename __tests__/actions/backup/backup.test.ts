import { strFromU8 } from 'fflate';
import { runAlignment } from '../../../src/actions/alignment/runAlignment';
import { backUpLibrary } from '../../../src/actions/backup/backUpLibrary';
import { restoreLibrary } from '../../../src/actions/backup/restoreLibrary';
import { renameBatch } from '../../../src/actions/batches/renameBatch';
import { exportCloneCheck } from '../../../src/actions/cloneCheck/exportCloneCheck';
import { exportRead } from '../../../src/actions/exports/exportRead';
import { shareOriginalFile } from '../../../src/actions/exports/shareOriginalFile';
import { importFiles } from '../../../src/actions/import/importFiles';
import { deleteTraces } from '../../../src/actions/library/deleteTraces';
import { exportTraces } from '../../../src/actions/library/exportTraces';
import { renameTrace } from '../../../src/actions/library/renameTrace';
import { updateSettings } from '../../../src/actions/settings/updateSettings';
import { editBase, revertAllBases } from '../../../src/actions/trace/editBases';
import { formatRestoreHeadline } from '../../../src/domain/backup/restoreReport';
import { selectSettings } from '../../../src/state/settingsSlice';
import { ALL_ROWS } from '../../../src/storage/sql';
import { assertLibraryIsConsistent, dumpLibrary } from '../../../test/libraryState';
import {
  buildBaseInput,
  buildPairZip,
  createPopulatedLibrary,
  SAMPLE,
} from '../../../test/populatedLibrary';
import { createTestDevice, startTestApp } from '../../../test/testDevice';

let source;
let backupBytes;

const copySourceApp = async () => startTestApp(await createTestDevice(source.device));

function restoreBytes(app, bytes = backupBytes, options = {}) {
  return app.dispatch(
    restoreLibrary(app.device.createExternalFile({ name: 'backup.zip', bytes }), options),
  );
}

async function restoreIntoEmptyApp() {
  const app = await startTestApp();
  await restoreBytes(app);
  return app;
}

async function createBackup({ dispatch, device }) {
  await dispatch(backUpLibrary());
  return device.sharedFiles.at(-1).bytes;
}

const importFile = (app, file) => app.dispatch(importFiles([app.device.createExternalFile(file)]));

async function startAppWithRead(file, settings = {}) {
  const app = await startTestApp();
  await app.dispatch(updateSettings(settings));
  await importFile(app, file);
  const [traceId] = await app.readStores(({ traceSummaries }) =>
    traceSummaries.listIds({}, 'name'),
  );
  return { app, traceId };
}

const readTrace = (app, traceId) => app.readStores(({ traces }) => traces.get(traceId));
const readEdits = async (app, traceId) => (await readTrace(app, traceId)).edits;
const listAlignments = (app, sourceId) =>
  app.readStores(({ alignments }) => alignments.list({ sourceId }, ALL_ROWS));

async function exportEverything({ dispatch, device }) {
  const { forward, reverse, consensus, check } = source.ids;
  for (const exportSource of [
    { kind: 'trace', id: forward },
    { kind: 'consensus', id: consensus },
  ]) {
    for (const format of ['fasta', 'fastq', 'qualityCsv', 'alignmentReport', 'pdf']) {
      await dispatch(exportRead(exportSource, { format, orientation: 'fwd' }));
    }
  }
  for (const format of ['pdf', 'csv', 'fasta']) await dispatch(exportCloneCheck(check, format));
  await dispatch(exportTraces({ traceIds: [forward, reverse], format: 'csv', scopeName: 'plate' }));
  await dispatch(shareOriginalFile(reverse));
  return device.sharedFiles.map(({ name, bytes }) => ({ name, content: strFromU8(bytes, true) }));
}

beforeAll(async () => {
  // Reports print the current time.
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 8));
  source = await createPopulatedLibrary();
  backupBytes = await createBackup(await copySourceApp());
});

describe('restoring into an empty library', () => {
  test('gives identical exports', async () => {
    const expectedExports = await exportEverything(await copySourceApp());
    expect(expectedExports).toHaveLength(15);
    expect(await exportEverything(await restoreIntoEmptyApp())).toEqual(expectedExports);
  });

  test('gives identical records, apart from their file paths', async () => {
    const { records } = await dumpLibrary(source.device);
    const traces = records.traces.map(row => ({ ...row, source_file: expect.any(String) }));
    const restored = await dumpLibrary((await restoreIntoEmptyApp()).device);
    expect(restored.records).toEqual({ ...records, traces });
  });

  test('gives the same log, followed by the restore', async () => {
    const app = await restoreIntoEmptyApp();
    expect(await app.listLogEntries()).toMatchObject([
      ...(await source.listLogEntries()),
      { action: 'restore' },
    ]);
  });

  test('applies the settings without a restart', async () => {
    const { store } = await restoreIntoEmptyApp();
    expect(selectSettings(store.getState()).qualityGap).toBe(12);
  });

  test('leaves no temporary file', async () => {
    await assertLibraryIsConsistent(await restoreIntoEmptyApp());
  });
});

describe('merging', () => {
  test('a second restore changes no record and repeats no log entry', async () => {
    const app = await restoreIntoEmptyApp();
    const { records, log } = await dumpLibrary(app.device);
    await restoreBytes(app);
    expect(await dumpLibrary(app.device)).toMatchObject({
      records,
      log: [...log, { action: 'restore' }],
    });
  });

  test('does not bring back edits that were reverted since the backup', async () => {
    const app = await copySourceApp();
    await app.dispatch(revertAllBases(source.ids.forward));
    await restoreBytes(app);
    expect(await readEdits(app, source.ids.forward)).toEqual([]);
  });

  test('retains and reports a separately imported trace that has its own edits', async () => {
    const { app, traceId } = await startAppWithRead(SAMPLE.forward);
    await app.dispatch(editBase(traceId, buildBaseInput(200, 'N')));
    const report = await restoreBytes(app);
    expect(await readEdits(app, traceId)).toMatchObject([{ baseIndex: 200 }]);
    expect(report.differingTraceNames).toEqual(['Sample_F']);
  });

  test('reports a trace that was first edited after the backup', async () => {
    const { app, traceId } = await startAppWithRead(SAMPLE.forward);
    const bytes = await createBackup(app);
    await app.dispatch(editBase(traceId, buildBaseInput(200, 'N')));
    expect((await restoreBytes(app, bytes)).differingTraceNames).toEqual(['Sample_F']);
  });

  test('adds the edits to a separately imported trace that is untouched', async () => {
    const { app, traceId } = await startAppWithRead(SAMPLE.forward);
    await restoreBytes(app);
    expect(await readEdits(app, traceId)).toEqual(await readEdits(source, source.ids.forward));
  });

  test('points every record at the id of a separately imported trace', async () => {
    const { app } = await startAppWithRead(SAMPLE.forward);
    await restoreBytes(app);
    expect(JSON.stringify(await dumpLibrary(app.device))).not.toContain(source.ids.forward);
  });

  test('adds the trim to a separately imported trace that is untouched', async () => {
    const { app, traceId } = await startAppWithRead(SAMPLE.reverse);
    await restoreBytes(app);
    expect((await readTrace(app, traceId)).keptRange).toEqual({ start: 40, end: 400 });
  });

  test('adds the edits to a trace that was only renamed, and retains its name', async () => {
    const { app, traceId } = await startAppWithRead(SAMPLE.forward);
    await app.dispatch(renameTrace(traceId, 'Local name'));
    await restoreBytes(app);
    expect(await readTrace(app, traceId)).toMatchObject({
      name: 'Local name',
      edits: await readEdits(source, source.ids.forward),
    });
  });

  test('does not replace one default trim with another', async () => {
    const otherDevice = await startAppWithRead(SAMPLE.forward, { trimMethod: 'window' });
    const { app, traceId } = await startAppWithRead(SAMPLE.forward);
    await restoreBytes(app, await createBackup(otherDevice.app));
    expect((await readTrace(app, traceId)).trim.method).toBe('mott');
  });

  test('adds no second alignment of one read to one reference', async () => {
    const { app, traceId } = await startAppWithRead(SAMPLE.forward);
    const choice = { reference: { ...SAMPLE.reference, name: 'Unsaved' }, shouldSave: false };
    const id = await app.dispatch(runAlignment({ kind: 'trace', id: traceId }, choice));
    await restoreBytes(app);
    expect(await listAlignments(app, traceId)).toMatchObject([{ id }]);
  });

  test('leaves no unused reference for an alignment that was replaced since the backup', async () => {
    const app = await copySourceApp();
    await app.dispatch(runAlignment({ kind: 'trace', id: source.ids.forward }, source.choice));
    await restoreBytes(app);
    await assertLibraryIsConsistent(app);
  });

  test('adds the name to a separately imported batch', async () => {
    const otherApp = await copySourceApp();
    await otherApp.dispatch(renameBatch(source.ids.batch, 'Isolates'));
    const app = await startTestApp();
    await importFile(app, buildPairZip('plate.zip', SAMPLE));
    await restoreBytes(app, await createBackup(otherApp));
    expect(await app.readStores(({ batches }) => batches.list())).toMatchObject([
      { name: 'Isolates' },
    ]);
  });

  test('stores each read once beside a running import of the same reads', async () => {
    const app = await startTestApp();
    await Promise.all([importFile(app, buildPairZip('plate.zip', SAMPLE)), restoreBytes(app)]);
    const { records } = await dumpLibrary(app.device);
    expect([records.traces.length, records.edits.length]).toEqual([2, 3]);
    await assertLibraryIsConsistent(app);
  });

  test('brings back a deleted trace with its alignment', async () => {
    const app = await copySourceApp();
    await app.dispatch(deleteTraces([source.ids.forward]));
    expect(await restoreBytes(app)).toMatchObject({ traceCount: 1, resultCount: 1 });
  });

  test('retains a setting that was set on this device', async () => {
    const app = await startTestApp();
    await app.dispatch(updateSettings({ qualityGap: 30 }));
    await restoreBytes(app);
    expect(selectSettings(app.store.getState()).qualityGap).toBe(30);
  });
});

describe('the headline', () => {
  test('counts a trace that took only its name from the backup', async () => {
    const otherDevice = await startAppWithRead(SAMPLE.forward);
    await otherDevice.app.dispatch(renameTrace(otherDevice.traceId, 'Renamed'));
    const { app } = await startAppWithRead(SAMPLE.forward);
    const report = await restoreBytes(app, await createBackup(otherDevice.app));
    expect(formatRestoreHeadline(report)).toBe('Restored 1 trace');
  });

  test('counts every kind of record', async () => {
    expect(formatRestoreHeadline(await restoreBytes(await startTestApp()))).toBe(
      'Restored 2 traces, 1 reference, 4 saved results, 1 setting',
    );
  });

  test('reports nothing new for the library that the backup came from', async () => {
    const report = await restoreBytes(await copySourceApp());
    expect(formatRestoreHeadline(report)).toBe('Nothing new to restore');
  });
});

describe.each([
  ['missing', (blobByPath, path) => blobByPath.delete(path)],
  ['damaged', (blobByPath, path) => blobByPath.set(path, blobByPath.get(path).slice(0, -1))],
])('with a %s original', (_description, damageFile) => {
  let damagedApp;
  beforeEach(async () => {
    damagedApp = await copySourceApp();
    const { sourceFile } = await readTrace(damagedApp, source.ids.forward);
    damageFile(damagedApp.device.blobsByArea.data, sourceFile);
  });

  test('the backup names its trace', async () => {
    expect(await damagedApp.dispatch(backUpLibrary())).toEqual({
      incompleteTraceNames: ['Sample_F'],
    });
  });

  test('a restore names its trace, and adds everything but the trace and its alignment', async () => {
    const app = await startTestApp();
    expect(await restoreBytes(app, await createBackup(damagedApp))).toMatchObject({
      traceCount: 1,
      resultCount: 3,
      incompleteTraceNames: ['Sample_F'],
    });
    await assertLibraryIsConsistent(app);
  });

  test('importing the file and restoring again brings its edits back', async () => {
    const bytes = await createBackup(damagedApp);
    const app = await startTestApp();
    await restoreBytes(app, bytes);
    const { outcomes } = await importFile(app, SAMPLE.forward);
    await restoreBytes(app, bytes);
    expect(await readEdits(app, outcomes[0].record.id)).toEqual(
      await readEdits(source, source.ids.forward),
    );
  });

  test('sharing the original is refused', () =>
    expect(damagedApp.dispatch(shareOriginalFile(source.ids.forward))).rejects.toThrow(
      'The original file is missing or damaged',
    ));
});
