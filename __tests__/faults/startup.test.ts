import { startApp } from '../../src/actions/startApp';
import { FAULT_KINDS, injectFault } from '../../test/injectFault';
import { assertLibraryIsConsistent, dumpLibrary } from '../../test/libraryState';
import { createMemorySqlDriver } from '../../test/memorySqlDriver';
import { createPopulatedLibrary } from '../../test/populatedLibrary';
import { createTestDevice, startTestApp } from '../../test/testDevice';

let template;

beforeAll(async () => {
  template = (await createPopulatedLibrary()).device;
  await template.driver.execute("INSERT INTO orphan_files VALUES ('traces/orphan')");
  await template.services.files.writeText({ area: 'data', path: 'traces/orphan' }, 'partial');
  await template.services.files.writeText({ area: 'cache', path: 'temporary/1/read.fasta' }, '>');
});

const listPaths = ({ blobsByArea }) => [...blobsByArea.data.keys(), ...blobsByArea.cache.keys()];

/** Starts a copy of `sourceDevice` with a fault at each call in turn, then restarts it. */
async function restartAfterEachFault(sourceDevice, kind, assertRestartedApp) {
  for (let faultIndex = 0, callCount = 1; faultIndex <= callCount; faultIndex++) {
    const device = await createTestDevice(sourceDevice);
    const removeFault = injectFault(device, kind, faultIndex);
    await Promise.allSettled([startApp(device.services)]);
    callCount = removeFault();
    await device.driver.close();
    await assertRestartedApp(await startTestApp(device));
  }
}

test.each(FAULT_KINDS)('the first start recovers from a fault: %s', kind =>
  restartAfterEachFault(undefined, kind, assertLibraryIsConsistent),
);

test.each(FAULT_KINDS)(
  'the next start completes a sweep that a fault interrupted: %s',
  async kind => {
    const expectedState = await dumpLibrary(template);
    await restartAfterEachFault(template, kind, async app => {
      expect(await dumpLibrary(app.device)).toEqual(expectedState);
      await assertLibraryIsConsistent(app);
    });
  },
);

describe.each([
  ['a corrupt database', 0, 'file is not a database'],
  // Bytes 60 to 63 of the SQLite header hold user_version.
  ['a newer database', 63, 'needs a newer Dyeline'],
])('%s', (_description, byteOffset, expectedMessage) => {
  async function failToStart() {
    const device = await createTestDevice(template);
    const databaseBytes = device.driver.exportBytes();
    databaseBytes[byteOffset] = 99;
    const driver = await createMemorySqlDriver(databaseBytes);
    jest.spyOn(driver, 'execute');
    const services = { ...device.services, openDatabase: async () => driver };
    await expect(startApp(services)).rejects.toThrow(expectedMessage);
    return { device, driver };
  }

  test('is only read', async () => {
    const { driver } = await failToStart();
    expect(driver.execute.mock.calls.map(([sql]) => sql)).toEqual(['PRAGMA user_version']);
  });

  test('causes no file to be swept', async () => {
    const { device } = await failToStart();
    expect(listPaths(device)).toEqual(listPaths(template));
  });
});
