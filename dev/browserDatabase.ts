import { wrap } from 'comlink';
import type { SqlDriver } from '../src/storage/sqlDriver';

/** The database file can be open in one tab at a time. */
export async function openBrowserDatabase(): Promise<SqlDriver> {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  const workerDriver = wrap<Pick<SqlDriver, 'execute'>>(worker);
  return {
    execute: (sql, parameters) => workerDriver.execute(sql, parameters),
    close: async () => worker.terminate(),
  };
}
