import dayjs from 'dayjs';
import type { FileSystem } from '../../device/fileSystem';
import {
  getRecordEntryName,
  RESULT_SECTIONS,
  SETTINGS_ENTRY_NAME,
  type BackupSection,
} from '../../domain/backup/backupFormat';
import { buildBackupTrace, getOriginalEntryName } from '../../domain/backup/backupTrace';
import { createBackupWriter, type BackupWriter } from '../../domain/backup/createBackupWriter';
import type { TaskOptions } from '../../domain/tasks/task';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';
import { shareExport } from '../exports/shareExport';
import { isOriginalIntact } from '../storage/isOriginalIntact';
import { requireTrace } from '../storage/requireTrace';
import { runSteps, type Step } from './runSteps';

const LOG_PAGE_SIZE = 500;

export interface BackupReport {
  /** Traces whose original is missing or damaged. The backup holds only their trim and edits. */
  incompleteTraceNames: string[];
}

/** Shares the whole library as one zip. */
export function backUpLibrary(options: TaskOptions = {}): AppThunk<BackupReport> {
  return async (dispatch, _getState, { files, repository }) => {
    const report: BackupReport = { incompleteTraceNames: [] };
    await dispatch(
      shareExport({
        baseName: `dyeline-backup-${dayjs().format('YYYY-MM-DD')}`,
        extension: 'zip',
        content: {
          kind: 'file',
          async writeTo(location) {
            const writer = createBackupWriter(bytes => files.appendBytes(location, bytes));
            // One repository operation, so that the backup is a snapshot.
            await repository.read(async stores =>
              runSteps(await listBackupSteps(stores, files, writer, report), options),
            );
            await writer.finish(Date.now());
          },
        },
        logTargetId: null,
        logDetail: 'Library backup',
      }),
    );
    return report;
  };
}

/** Lists only ids. Each step loads its own record, so memory does not grow with the library. */
async function listBackupSteps(
  stores: Stores,
  files: FileSystem,
  writer: BackupWriter,
  report: BackupReport,
): Promise<Step[]> {
  const steps: Step[] = [
    async () => writer.addJson(SETTINGS_ENTRY_NAME, await stores.settings.get()),
  ];

  function addSection<Key>(
    section: BackupSection,
    keys: readonly Key[],
    loadRecord: (key: Key, index: number) => Promise<unknown>,
  ) {
    keys.forEach((key, index) =>
      steps.push(async () =>
        writer.addJson(getRecordEntryName(section, index), await loadRecord(key, index)),
      ),
    );
  }

  addSection('batches', await stores.batches.list(), async batch => batch);

  addSection('traces', await stores.traceSummaries.listIds({}, 'date'), async (id, index) => {
    const trace = await requireTrace(stores, id);
    if (!(await isOriginalIntact(files, trace))) {
      report.incompleteTraceNames.push(trace.name);
      return buildBackupTrace(trace, null);
    }
    const originalEntryName = getOriginalEntryName(trace, index);
    const original = await files.readBytes({ area: 'data', path: trace.sourceFile });
    await writer.addBytes(originalEntryName, original);
    return buildBackupTrace(trace, originalEntryName);
  });

  const referenceIds = new Set((await stores.references.listSaved()).map(({ id }) => id));
  for (const section of RESULT_SECTIONS) {
    const resultIds: string[] = [];
    for (const { id, referenceId } of await stores[section].list({}, ALL_ROWS)) {
      resultIds.push(id);
      if (referenceId !== null) referenceIds.add(referenceId);
    }
    // Oldest first, so that results with equal times are restored in their original order.
    addSection(section, resultIds.reverse(), id => stores[section].get(id));
  }
  addSection('references', [...referenceIds], id => stores.references.get(id));

  const logPageCount = Math.ceil((await stores.log.count()) / LOG_PAGE_SIZE);
  const logOffsets = Array.from({ length: logPageCount }, (_, index) => index * LOG_PAGE_SIZE);
  addSection('log', logOffsets, offset =>
    stores.log.list({ order: 'oldestFirst' }, { offset, limit: LOG_PAGE_SIZE }),
  );
  return steps;
}
