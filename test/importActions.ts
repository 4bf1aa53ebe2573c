import { importFiles } from '../src/actions/import/importFiles';
import { ALL_ROWS } from '../src/storage/sql';
import { buildZip } from './buildZip';
import type { TestFile } from './testDevice';

// Helpers for an app from `startTestApp`.

export function runImport(app, files: TestFile[]) {
  return app.dispatch(importFiles(files.map(app.device.createExternalFile)));
}

export function runZipImport(app, entries) {
  return runImport(app, [{ name: 'plate7.zip', bytes: buildZip(entries) }]);
}

export function listTraces(app) {
  return app.readStores(stores => stores.traceSummaries.list({}, 'name', ALL_ROWS));
}

export async function listTraceNames(app) {
  return (await listTraces(app)).map(trace => trace.name);
}

export async function listLogDetails(app, action: string) {
  const entries = await app.listLogEntries();
  return entries.filter(entry => entry.action === action).map(entry => entry.detail);
}

/** Returns every file and journalled path that belongs to no trace. */
export async function listLeftoverPaths(app) {
  const ownedPaths = (await listTraces(app)).map(trace => `traces/${trace.id}`);
  const { data, cache } = app.device.blobsByArea;
  const unownedPaths = [...data.keys(), ...cache.keys()].filter(path => !ownedPaths.includes(path));
  return [...unownedPaths, ...(await app.readStores(stores => stores.orphanFiles.list()))];
}
