import { createHash } from 'node:crypto';
import { summarizeTrace } from '../src/domain/trace/summarizeTrace';
import { ALL_ROWS } from '../src/storage/sql';

const RECORD_TABLES = [
  'batches',
  'traces',
  'edits',
  'reference_sequences',
  'results',
  'result_sources',
  'settings',
];

/** Returns the rows of every table that an action can change. */
export async function dumpLibrary({ driver }) {
  const records = {};
  for (const table of RECORD_TABLES) {
    records[table] = await driver.execute(`SELECT * FROM ${table} ORDER BY 1, 2`);
  }
  return { records, log: await driver.execute('SELECT * FROM log_entries ORDER BY id') };
}

async function hashDataFiles({ blobsByArea }) {
  const sha256ByPath = {};
  for (const [path, blob] of blobsByArea.data) {
    sha256ByPath[path] = createHash('sha256')
      .update(Buffer.from(await blob.arrayBuffer()))
      .digest('hex');
  }
  return sha256ByPath;
}

/** Asserts that records and files agree, that originals are intact, and that nothing is left over. */
export async function assertLibraryIsConsistent({ device, readStores }) {
  const expectedSha256ByPath = {};
  for (const summary of await readStores(stores =>
    stores.traceSummaries.list({}, 'name', ALL_ROWS),
  )) {
    const trace = await readStores(stores => stores.traces.get(summary.id));
    expect(summary).toEqual(summarizeTrace(trace));
    expect(await readStores(stores => stores.channels.get(trace.id))).not.toBeNull();
    expectedSha256ByPath[trace.sourceFile] = trace.sha256;
  }
  expect(await hashDataFiles(device)).toEqual(expectedSha256ByPath);
  expect([...device.blobsByArea.cache.keys()]).toEqual([]);
  expect(await device.driver.execute('PRAGMA foreign_key_check')).toEqual([]);
  const leftoverRows = await device.driver.execute(`
    SELECT path FROM orphan_files
    UNION SELECT id FROM batches WHERE NOT EXISTS (SELECT 1 FROM traces WHERE batch_id = batches.id)
    UNION SELECT id FROM reference_sequences WHERE is_saved = 0
      AND NOT EXISTS (SELECT 1 FROM results WHERE reference_id = reference_sequences.id)`);
  expect(leftoverRows).toEqual([]);
}
