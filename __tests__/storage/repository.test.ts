import { StorageFullError } from '../../src/domain/userError';
import { NewerDatabaseError } from '../../src/storage/migrations/migrateDatabase';
import { openRepository } from '../../src/storage/openRepository';
import { createMemorySqlDriver } from '../../test/memorySqlDriver';

const EVENT = { action: 'import', targetId: null, detail: 'read.ab1' };

let driver;
beforeEach(async () => {
  driver = await createMemorySqlDriver();
});

async function appendAndFail({ log }) {
  await log.append(EVENT);
  throw new Error('injected failure');
}

const countEntries = repository => repository.read(({ log }) => log.count());

test('creates schema version 1', async () => {
  await openRepository(driver);
  expect(await driver.execute('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('retains data when it is opened again', async () => {
  await (await openRepository(driver)).write(({ log }) => log.append(EVENT));
  expect(await countEntries(await openRepository(driver))).toBe(1);
});

test('rejects a database with a newer schema', async () => {
  await driver.execute('PRAGMA user_version = 2');
  await expect(openRepository(driver)).rejects.toThrow(NewerDatabaseError);
});

test('leaves no table behind when a migration runs out of space', async () => {
  await driver.execute('PRAGMA max_page_count = 8');
  await expect(openRepository(driver)).rejects.toThrow(StorageFullError);
  expect(await driver.execute('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('rolls back a write that throws', async () => {
  const repository = await openRepository(driver);
  await expect(repository.write(appendAndFail)).rejects.toThrow('injected failure');
  expect(await countEntries(repository)).toBe(0);
});

test('a concurrent read does not see an uncommitted write', async () => {
  const repository = await openRepository(driver);
  let concurrentCount;
  const write = repository.write(async stores => {
    await stores.log.append(EVENT);
    concurrentCount = countEntries(repository);
    await appendAndFail(stores);
  });
  await expect(write).rejects.toThrow('injected failure');
  expect(await concurrentCount).toBe(0);
});

test('accepts writes again after a full disk', async () => {
  const repository = await openRepository(driver);
  await driver.execute('PRAGMA max_page_count = 1');
  const largeEvent = { ...EVENT, detail: 'x'.repeat(100_000) };
  await expect(repository.write(({ log }) => log.append(largeEvent))).rejects.toThrow(
    StorageFullError,
  );
  await repository.write(({ log }) => log.append(EVENT));
  expect(await countEntries(repository)).toBe(1);
});
