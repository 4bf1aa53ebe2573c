import { selectRows } from '../sql';
import type { SqlDriver } from '../sqlDriver';

/**
 * A journal of data-directory paths that no trace owns. A path is added before its file is written
 * and when its trace is deleted, so that cleanup after a crash needs no directory scan and can
 * never remove a file that the database does not know.
 */
export interface OrphanFileStore {
  add(path: string): Promise<void>;
  remove(path: string): Promise<void>;
  list(): Promise<string[]>;
}

export function createOrphanFileStore(driver: SqlDriver): OrphanFileStore {
  return {
    async add(path) {
      await driver.execute('INSERT OR IGNORE INTO orphan_files (path) VALUES (?)', [path]);
    },

    async remove(path) {
      await driver.execute('DELETE FROM orphan_files WHERE path = ?', [path]);
    },

    async list() {
      const rows = await selectRows<{ path: string }>(driver, 'SELECT path FROM orphan_files');
      return rows.map(row => row.path);
    },
  };
}
