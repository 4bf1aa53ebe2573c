import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { backUpLibrary } from '../../../src/actions/backup/backUpLibrary';
import { restoreLibrary } from '../../../src/actions/backup/restoreLibrary';
import { exportCloneCheck } from '../../../src/actions/cloneCheck/exportCloneCheck';
import { exportRead } from '../../../src/actions/exports/exportRead';
import { shareOriginalFile } from '../../../src/actions/exports/shareOriginalFile';
import { importFiles } from '../../../src/actions/import/importFiles';
import { deleteTraces } from '../../../src/actions/library/deleteTraces';
import { exportTraces } from '../../../src/actions/library/exportTraces';
import { updateSettings } from '../../../src/actions/settings/updateSettings';
import { editBase, revertAllBases } from '../../../src/actions/trace/editBases';
import { TaskCancelledError } from '../../../src/domain/tasks/task';
import { selectSettings } from '../../../src/state/settingsSlice';
import { assertLibraryIsConsistent, dumpLibrary } from '../../../test/libraryState';
import { buildBaseInput, createPopulatedLibrary, SAMPLE } from '../../../test/populatedLibrary';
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

async function startAppWithForwardRead() {
  const app = await startTestApp();
  await app.dispatch(importFiles([app.device.createExternalFile(SAMPLE.forward)]));
  const [traceId] = await app.readStores(({ traceSummaries }) =>
    traceSummaries.listIds({}, 'name'),
  );
  return { app, traceId };
}

const readEdits = async (app, traceId) =>
  (await app.readStores(({ traces }) => traces.get(traceId))).edits;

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

function modifyBackup(modifyEntries) {
  const entries = unzipSync(backupBytes);
  modifyEntries(entries);
  return zipSync(entries, { level: 0 });
}

beforeAll(async () => {
  // Reports print the current time.
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2027, 0, 8));
  source = await createPopulatedLibrary();
  const app = await copySourceApp();
  await app.dispatch(backUpLibrary());
  backupBytes = app.device.sharedFiles[0].bytes;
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
    const { app, traceId } = await startAppWithForwardRead();
    await app.dispatch(editBase(traceId, buildBaseInput(200, 'N')));
    const report = await restoreBytes(app);
    expect(await readEdits(app, traceId)).toMatchObject([{ baseIndex: 200 }]);
    expect(report.differingTraceNames).toEqual(['Sample_F']);
  });

  test('adds the edits to a separately imported trace that is untouched', async () => {
    const { app, traceId } = await startAppWithForwardRead();
    await restoreBytes(app);
    expect(await readEdits(app, traceId)).toEqual(await readEdits(source, source.ids.forward));
  });

  test('points every record at the id of a separately imported trace', async () => {
    const { app } = await startAppWithForwardRead();
    await restoreBytes(app);
    expect(JSON.stringify(await dumpLibrary(app.device))).not.toContain(source.ids.forward);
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

describe('a restore that cannot complete changes nothing', () => {
  async function assertRestoreIsRefused(bytes, expectedError, options = {}) {
    const app = await startTestApp();
    const expectedState = await dumpLibrary(app.device);
    await expect(restoreBytes(app, bytes, options)).rejects.toThrow(expectedError);
    expect(await dumpLibrary(app.device)).toEqual(expectedState);
    await assertLibraryIsConsistent(app);
  }

  test('for a file that is not a zip', () =>
    assertRestoreIsRefused(SAMPLE.forward.bytes, 'Not a Dyeline backup'));

  test('for another zip', () =>
    assertRestoreIsRefused(zipSync({ 'read.ab1': SAMPLE.forward.bytes }), 'Not a Dyeline backup'));

  test('for a truncated backup', () =>
    assertRestoreIsRefused(backupBytes.subarray(0, -100), 'Not a readable zip file'));

  test('for a newer version', () => {
    const bytes = modifyBackup(
      entries => (entries['dyeline-backup.json'] = strToU8('{"version":2}')),
    );
    return assertRestoreIsRefused(bytes, 'This backup needs a newer Dyeline');
  });

  test('for a missing entry', () => {
    const bytes = modifyBackup(entries => delete entries['traces/1.json']);
    return assertRestoreIsRefused(bytes, 'This backup is damaged');
  });

  test('for a replaced entry', () => {
    const bytes = modifyBackup(entries => (entries['log/0.json'] = strToU8('[]')));
    return assertRestoreIsRefused(bytes, 'This backup is damaged');
  });

  test('for a flipped bit in the last entry that is restored', () => {
    const bytes = Buffer.from(backupBytes);
    bytes[bytes.lastIndexOf('"detail"') + 12] ^= 1;
    return assertRestoreIsRefused(bytes, 'This backup is damaged');
  });

  test('for a cancellation', () => {
    let checkCount = 0;
    const signal = {
      get aborted() {
        return ++checkCount > 6;
      },
    };
    return assertRestoreIsRefused(backupBytes, TaskCancelledError, { signal });
  });
});
