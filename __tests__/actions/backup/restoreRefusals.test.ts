import { strToU8, unzipSync, zipSync } from 'fflate';
import { backUpLibrary } from '../../../src/actions/backup/backUpLibrary';
import { restoreLibrary } from '../../../src/actions/backup/restoreLibrary';
import { TaskCancelledError } from '../../../src/domain/tasks/task';
import { assertLibraryIsConsistent, dumpLibrary } from '../../../test/libraryState';
import { createPopulatedLibrary, SAMPLE } from '../../../test/populatedLibrary';
import { startTestApp } from '../../../test/testDevice';

let backupBytes;

beforeAll(async () => {
  const { dispatch, device } = await createPopulatedLibrary();
  await dispatch(backUpLibrary());
  backupBytes = device.sharedFiles[0].bytes;
});

function modifyBackup(modifyEntries) {
  const entries = unzipSync(backupBytes);
  modifyEntries(entries);
  return zipSync(entries, { level: 0 });
}

describe('a restore that cannot complete changes nothing', () => {
  async function assertRestoreIsRefused(bytes, expectedError, options = {}) {
    const app = await startTestApp();
    const expectedState = await dumpLibrary(app.device);
    const file = app.device.createExternalFile({ name: 'backup.zip', bytes });
    await expect(app.dispatch(restoreLibrary(file, options))).rejects.toThrow(expectedError);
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
    bytes[bytes.indexOf('"name"', bytes.indexOf('cloneChecks/0.json')) + 9] ^= 1;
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
