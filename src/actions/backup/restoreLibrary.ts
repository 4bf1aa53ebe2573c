import type { ExternalFile } from '../../device/services';
import type { BackupSection } from '../../domain/backup/backupFormat';
import { openBackup, type Backup } from '../../domain/backup/openBackup';
import {
  createRestoreReport,
  formatRestoreHeadline,
  type RestoreReport,
} from '../../domain/backup/restoreReport';
import type { TaskOptions } from '../../domain/tasks/task';
import { formatDateTime } from '../../domain/text/formatDates';
import { settingsChanged } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { deleteOrphanFiles, getSourceFilePath } from '../storage/orphanFiles';
import { createTemporaryLocation, deleteTemporaryFiles } from '../storage/temporaryFiles';
import type { RestoreContext } from './restoreContext';
import {
  restoreAlignment,
  restoreBatch,
  restoreLogPage,
  restoreReference,
  restoreResult,
  restoreSettings,
} from './restoreRecords';
import { matchLocalTrace, restoreTrace } from './restoreTrace';
import { runSteps, type Step } from './runSteps';

/** Resolves with null when the user cancels the file picker. */
export function pickAndRestoreLibrary(options: TaskOptions): AppThunk<RestoreReport | null> {
  return async (dispatch, _getState, { picker }) => {
    const [file] = await picker.pickFiles({ allowMultiple: false });
    return file ? dispatch(restoreLibrary(file, options)) : null;
  };
}

/**
 * Merges a backup into the library. It is one transaction that commits only after every entry has
 * passed its checks, so a damaged backup, a cancellation or a crash changes nothing.
 */
export function restoreLibrary(
  file: ExternalFile,
  options: TaskOptions = {},
): AppThunk<RestoreReport> {
  return async (dispatch, _getState, services) => {
    const { files } = services;
    const location = createTemporaryLocation(services, 'backup.zip');
    try {
      await file.copyTo(location);
      const backup = await openBackup({
        byteLength: await files.getByteLength(location),
        readBytes: range => files.readBytes(location, range),
      });
      return await dispatch(mergeBackup(backup, options));
    } finally {
      await file.release();
      await deleteTemporaryFiles(services, location);
    }
  };
}

function mergeBackup(backup: Backup, options: TaskOptions): AppThunk<RestoreReport> {
  return async (dispatch, _getState, dependencies) => {
    const { createId, files, repository } = dependencies;
    const report = createRestoreReport();
    // An id from the backup is untrusted text, so each file gets a new one.
    const sourceFiles = backup.listEntryNames('traces').map(() => getSourceFilePath(createId()));
    await repository.write(async ({ orphanFiles }) => {
      for (const path of sourceFiles) await orphanFiles.add(path);
    });

    const mergeAll = commitChange(async stores => {
      const context: RestoreContext = {
        backup,
        stores,
        files,
        report,
        locallyChangedIds: new Set(await stores.log.listTargetIds(['trim', 'edit', 'revert'])),
        locallyRenamedIds: new Set(await stores.log.listTargetIds(['rename'])),
        backupTrimmedIds: new Set(),
        localIdByBackupId: new Map(),
      };
      await runSteps(listRestoreSteps(context, sourceFiles), options);
      await stores.batches.deleteEmpty();
      await stores.references.deleteUnused();
      const detail = `Backup of ${formatDateTime(backup.createdAt)}. ${formatRestoreHeadline(report)}`;
      await stores.log.append({ action: 'restore', targetId: null, detail });
      return stores.settings.get();
    });
    try {
      dispatch(settingsChanged(await dispatch(mergeAll)));
      return report;
    } finally {
      await deleteOrphanFiles(dependencies, sourceFiles);
    }
  };
}

/** A record comes after the records that it refers to, and traces after the log of their trims. */
function listRestoreSteps(context: RestoreContext, sourceFiles: readonly string[]): Step[] {
  function listSteps(
    section: BackupSection,
    restoreEntry: (entryName: string, index: number) => Promise<void>,
  ): Step[] {
    return context.backup
      .listEntryNames(section)
      .map((name, index) => () => restoreEntry(name, index));
  }
  return [
    () => restoreSettings(context),
    ...listSteps('traces', name => matchLocalTrace(context, name)),
    ...listSteps('references', name => restoreReference(context, name)),
    ...listSteps('log', name => restoreLogPage(context, name)),
    ...listSteps('batches', name => restoreBatch(context, name)),
    ...listSteps('traces', (name, index) => restoreTrace(context, name, sourceFiles[index])),
    ...listSteps('consensuses', name => restoreResult(context, name, context.stores.consensuses)),
    ...listSteps('alignments', name => restoreAlignment(context, name)),
    ...listSteps('cloneChecks', name => restoreResult(context, name, context.stores.cloneChecks)),
  ];
}
