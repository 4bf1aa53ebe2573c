import initializeSqlJs from 'sql.js';
import { StorageFullError } from '../src/domain/userError';

/** Real SQLite in memory. `close` discards only an open transaction, so a test can reopen it. */
export async function createMemorySqlDriver(databaseBytes?: Uint8Array) {
  const { Database } = await initializeSqlJs();
  const database = new Database(databaseBytes?.slice());
  database.run('PRAGMA foreign_keys = ON');

  async function execute(sql, parameters = []) {
    const statement = database.prepare(sql, [...parameters]);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } catch (error) {
      throw error.message === 'database or disk is full' ? new StorageFullError() : error;
    } finally {
      statement.free();
    }
  }

  function exportBytes(): Uint8Array {
    const bytes = database.export();
    // `export` reopens the connection, which resets its pragmas.
    database.run('PRAGMA foreign_keys = ON');
    return bytes;
  }

  return {
    execute,
    exportBytes,
    destroy: () => database.close(),
    close: async () => void (await execute('ROLLBACK').catch(() => undefined)),
  };
}
