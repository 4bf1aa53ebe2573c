import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlDriver, SqlRow } from '../src/storage/sqlDriver';

/** Opens SQLite on the origin-private file system, whose synchronous API exists only in workers. */
async function openDatabase() {
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ preserveOnInitFailure: true });
  const database = new pool.OpfsSAHPoolDb('/dyeline.sqlite');
  database.exec('PRAGMA foreign_keys = ON');
  // These minimise file accesses, each of which is an inter-process call in a private window.
  database.exec(
    'PRAGMA page_size = 16384; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL',
  );
  return database;
}

const openedDatabase = openDatabase();

const driver: Pick<SqlDriver, 'execute'> = {
  async execute(sql, parameters = []) {
    const database = await openedDatabase;
    return database.selectObjects(sql, [...parameters]) as SqlRow[];
  },
};

expose(driver);
