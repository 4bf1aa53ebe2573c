import type { ExternalFile } from '../../device/services';
import {
  createFailure,
  createReport,
  mergeReports,
  type ImportReport,
} from '../../domain/batches/importReport';
import { getDefaultTrim } from '../../domain/settings/settings';
import { createSerialQueue, type SerialQueue } from '../../domain/tasks/serialQueue';
import { createCheckpoint, TaskCancelledError } from '../../domain/tasks/task';
import { formatInteger } from '../../domain/text/formatNumbers';
import {
  importFinished,
  importProgressed,
  importRequested,
  selectIsImportCancelled,
  selectLatestImportNumber,
} from '../../state/importSlice';
import { selectSettings } from '../../state/settingsSlice';
import { storageChanged } from '../../state/storageSlice';
import type { AppThunk } from '../../state/store';
import type { Repository } from '../../storage/repository';
import type { ImportContext } from './importContext';
import { importFile } from './importFile';

const queueByRepository = new WeakMap<Repository, SerialQueue>();

function getImportQueue(repository: Repository): SerialQueue {
  const queue = queueByRepository.get(repository) ?? createSerialQueue();
  queueByRepository.set(repository, queue);
  return queue;
}

/**
 * Imports traces, zips and references, after any import that is already running. Never rejects:
 * each failure is an outcome in the report, which the Library shows.
 */
export function importFiles(
  files: readonly ExternalFile[],
  { isSample = false } = {},
): AppThunk<ImportReport> {
  return (dispatch, getState, dependencies) => {
    dispatch(importRequested());
    const importNumber = selectLatestImportNumber(getState());
    const signal = {
      get aborted() {
        return selectIsImportCancelled(getState(), importNumber);
      },
    };

    const enqueue = getImportQueue(dependencies.repository);
    return enqueue(async () => {
      const trim = getDefaultTrim(selectSettings(getState()));
      const context = { ...dependencies, dispatch, signal, trim, isSample, importedAt: Date.now() };
      const report = await importInOrder(context, files);
      dispatch(storageChanged());
      dispatch(importFinished(report));
      return report;
    });
  };
}

async function importInOrder(
  context: ImportContext,
  files: readonly ExternalFile[],
): Promise<ImportReport> {
  const passCheckpoint = createCheckpoint(context);
  let report = createReport();
  for (const [index, file] of files.entries()) {
    const fraction = index / files.length;
    const label = `Importing file ${formatInteger(index + 1)} of ${formatInteger(files.length)}`;
    if (files.length > 1) context.dispatch(importProgressed({ label, fraction }));
    const fileReport = await passCheckpoint(fraction)
      .then(() => importFile(context, file))
      .catch(error => reportError(file, error));
    await file.release();
    report = mergeReports(report, fileReport);
  }
  return report;
}

function reportError(file: ExternalFile, error: unknown): ImportReport {
  return error instanceof TaskCancelledError
    ? createReport([], 1)
    : createReport([createFailure(file.name, error)]);
}
