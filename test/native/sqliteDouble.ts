// A double of @op-engineering/op-sqlite over sql.js, after OPBridge.cpp and OPUtils.cpp.
import initializeSqlJs from 'sql.js';
import { createNativeError, phone } from './phone';

const SQLITE_ERROR = 1;
const SQLITE_FULL = 13;
const SQLITE_NOTADB = 26;
const CODE_BY_MESSAGE = {
  'database or disk is full': SQLITE_FULL,
  'file is not a database': SQLITE_NOTADB,
};

let sqlJs;

/** The library's `open` is synchronous, so the engine must be loaded beforehand. */
export async function loadSqliteEngine() {
  sqlJs = await initializeSqlJs();
}

function convertBlobsToArrayBuffers(row) {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => {
      if (!ArrayBuffer.isView(value)) return [column, value];
      const buffer = new ArrayBuffer(value.byteLength);
      new Uint8Array(buffer).set(value);
      return [column, buffer];
    }),
  );
}

export function open({ name, location }) {
  const path = `${location}/${name}`;
  const database = new sqlJs.Database(phone.bytesByPath.get(path));
  let isDamaged = false;

  function executeSync(sql, parameters = []) {
    let statement;
    try {
      statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(convertBlobsToArrayBuffers(statement.getAsObject()));
      return { rows };
    } catch ({ message }) {
      const code = CODE_BY_MESSAGE[message] ?? SQLITE_ERROR;
      isDamaged ||= code === SQLITE_NOTADB;
      throw createNativeError(code, `[op-sqlite] ${message}`);
    } finally {
      statement?.free();
    }
  }

  return {
    executeSync,
    execute: async (sql, parameters) => executeSync(sql, parameters),
    async closeAsync() {
      // SQLite writes nothing to a file that is not a database, and sql.js cannot close one.
      if (isDamaged) return;
      phone.bytesByPath.set(path, database.export());
      database.close();
    },
  };
}
