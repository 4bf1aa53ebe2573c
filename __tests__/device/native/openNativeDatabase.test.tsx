import { PLATFORMS, setUpPhone } from '../../../test/native/setUpPhone';
import { startApp } from '../../../src/actions/startApp';
import { createNativeServices } from '../../../src/device/native/createNativeServices';
import { nativeFileSystem } from '../../../src/device/native/nativeFileSystem';
import { openNativeDatabase } from '../../../src/device/native/openNativeDatabase';
import { StorageFullError } from '../../../src/domain/userError';
import { fillDisk, phone } from '../../../test/native/phone';

const TRACE_LOCATION = { area: 'data', path: 'traces/read.ab1' };

describe.each(PLATFORMS)('on %s', platform => {
  setUpPhone(platform);

  test('returns a BLOB as a Uint8Array that owns its buffer', async () => {
    const driver = await openNativeDatabase();
    const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
    const [{ content }] = await driver.execute('SELECT ? AS content', [view]);
    expect(content).toEqual(Uint8Array.of(2, 3));
    expect(content.buffer.byteLength).toBe(2);
  });

  test('enforces foreign keys', async () => {
    const driver = await openNativeDatabase();
    await driver.execute('CREATE TABLE nodes (id PRIMARY KEY, parent_id REFERENCES nodes (id))');
    await expect(driver.execute('INSERT INTO nodes VALUES (1, 2)')).rejects.toThrow('FOREIGN KEY');
  });

  test('uses memory for temporary storage', async () => {
    const driver = await openNativeDatabase();
    expect(await driver.execute('PRAGMA temp_store')).toEqual([{ temp_store: 2 }]);
  });

  test('rejects SQLITE_FULL with StorageFullError', async () => {
    const driver = await openNativeDatabase();
    await driver.execute('CREATE TABLE blobs (content)');
    await driver.execute('PRAGMA max_page_count = 4');
    const insertion = driver.execute('INSERT INTO blobs VALUES (zeroblob(100000))');
    await expect(insertion).rejects.toBeInstanceOf(StorageFullError);
  });

  test('rejects a first start on a full disk with StorageFullError', async () => {
    fillDisk();
    await expect(openNativeDatabase()).rejects.toBeInstanceOf(StorageFullError);
  });

  test('reopens an existing database on a full disk', async () => {
    const firstDriver = await openNativeDatabase();
    await firstDriver.execute('CREATE TABLE numbers AS SELECT 7 AS value');
    await firstDriver.close();
    fillDisk();
    const secondDriver = await openNativeDatabase();
    expect(await secondDriver.execute('SELECT value FROM numbers')).toEqual([{ value: 7 }]);
  });

  test('changes no file when the database is damaged', async () => {
    await (await openNativeDatabase()).close();
    const [databasePath] = phone.bytesByPath.keys();
    phone.bytesByPath.set(databasePath, new Uint8Array(4096).fill(0x55));
    await nativeFileSystem.writeText(TRACE_LOCATION, 'ABIF');
    const expectedFiles = new Map(phone.bytesByPath);

    await expect(startApp(createNativeServices())).rejects.toThrow('file is not a database');
    expect(phone.bytesByPath).toEqual(expectedFiles);
  });
});

describe('iCloud backup', () => {
  setUpPhone('ios');

  test('excludes the database and the imported files', async () => {
    await (await openNativeDatabase()).close();
    await nativeFileSystem.writeText(TRACE_LOCATION, 'ABIF');
    const [excludedDirectory] = phone.backupExcludedPaths;
    expect([...phone.bytesByPath.keys()]).toEqual([
      `${excludedDirectory}/dyeline.sqlite`,
      `${excludedDirectory}/traces/read.ab1`,
    ]);
  });
});
