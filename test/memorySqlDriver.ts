import initializeSqlJs from 'sql.js';
import { StorageFullError } from '../src/domain/userError';
import type { SqlDriver } from '../src/storage/sqlDriver';

/** Real SQLite in memory. `close` discards only an open transaction, so a test can reopen it. */
export async function createMemorySqlDriver(): Promise<SqlDriver> {
  const { Database } = await initializeSqlJs();
  const database = new Database();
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

  return { execute, close: async () => void (await execute('ROLLBACK').catch(() => undefined)) };
}
