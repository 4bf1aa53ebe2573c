import { mkdir } from '@dr.pogodin/react-native-fs';
import { open, type Scalar, type SQLiteError } from '@op-engineering/op-sqlite';
import { StorageFullError } from '../../domain/userError';
import type { SqlDriver, SqlRow } from '../../storage/sqlDriver';
import { getDataDirectory } from './paths';
import { rethrowWriteError } from './runFileWrite';

const DATABASE_FILE_NAME = 'dyeline.sqlite';
const SQLITE_FULL = 13;

/** Opens the database, creating it only when there is none. A damaged file is left as it is. */
export async function openNativeDatabase(): Promise<SqlDriver> {
  const location = getDataDirectory();
  // The exclusion also covers the imported files, which are stored below this directory.
  await mkdir(location, { NSURLIsExcludedFromBackupKey: true }).catch(rethrowWriteError);

  // The journal mode stays at its default: WAL needs free space even to read, so a full disk would
  // lock users out of the library. Neither pragma reads or writes the file.
  const database = open({ name: DATABASE_FILE_NAME, location });
  database.executeSync('PRAGMA foreign_keys = ON');
  // Android gives SQLite no temporary directory for large sorts and statement journals.
  database.executeSync('PRAGMA temp_store = MEMORY');

  return {
    async execute(sql, parameters = []) {
      try {
        const { rows } = await database.execute(sql, [...parameters]);
        return rows.map(wrapBlobs);
      } catch (error) {
        throw (error as SQLiteError).code === SQLITE_FULL ? new StorageFullError() : error;
      }
    },
    close: () => database.closeAsync(),
  };
}

/** op-sqlite returns each BLOB as a new ArrayBuffer. `row` is converted in place. */
function wrapBlobs(row: Record<string, Scalar>): SqlRow {
  for (const column in row) {
    const value = row[column];
    if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
  }
  return row as SqlRow;
}
