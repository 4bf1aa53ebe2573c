import { DamagedBackupError, SETTINGS_ENTRY_NAME } from '../../domain/backup/backupFormat';
import {
  BATCH_SCHEMA,
  LOG_PAGE_SCHEMA,
  REFERENCE_SCHEMA,
  RESULT_SCHEMA,
  SETTINGS_SCHEMA,
} from '../../domain/backup/backupSchemas';
import type { ResultDraft } from '../../domain/results/savedResult';
import { ALL_ROWS } from '../../storage/sql';
import type { ResultStore } from '../../storage/stores/resultStore';
import type { RestoreContext } from './restoreContext';

/** A setting that the user has set on this device is retained. */
export async function restoreSettings({ backup, stores, report }: RestoreContext): Promise<void> {
  const backupSettings = await backup.readJson(SETTINGS_ENTRY_NAME, SETTINGS_SCHEMA);
  const localSettings = await stores.settings.get();
  const mergedSettings = { ...backupSettings, ...localSettings };
  await stores.settings.put(mergedSettings);
  report.settingCount = Object.keys(mergedSettings).length - Object.keys(localSettings).length;
}

export async function restoreBatch(
  { backup, stores, localIdByBackupId, locallyRenamedIds, report }: RestoreContext,
  entryName: string,
): Promise<void> {
  const batch = await backup.readJson(entryName, BATCH_SCHEMA, localIdByBackupId);
  const localBatch = await stores.batches.get(batch.id);
  if (!localBatch) return stores.batches.put(batch);

  const name = locallyRenamedIds.has(batch.id) ? localBatch.name : batch.name;
  const mergedBatch = { ...batch, ...localBatch, name };
  await stores.batches.put(mergedBatch);
  if (name !== localBatch.name || mergedBatch.pairCorrections !== localBatch.pairCorrections) {
    report.batchCount += 1;
  }
}

export async function restoreReference(
  { backup, stores, localIdByBackupId, report }: RestoreContext,
  entryName: string,
): Promise<void> {
  const { references } = stores;
  const reference = await backup.readJson(entryName, REFERENCE_SCHEMA);
  const localReference =
    (await references.get(reference.id)) ?? (await references.findEqual(reference));
  if (localReference && localReference.id !== reference.id) {
    localIdByBackupId.set(reference.id, localReference.id);
  }
  if (localReference?.isSaved) return;
  await references.put({ ...(localReference ?? reference), isSaved: reference.isSaved });
  if (reference.isSaved) report.referenceCount += 1;
}

export async function restoreResult(
  context: RestoreContext,
  entryName: string,
  store: ResultStore<unknown, unknown>,
): Promise<void> {
  const result = await context.backup.readJson(entryName, RESULT_SCHEMA, context.localIdByBackupId);
  await addResult(context, entryName, result, store);
}

/** An alignment never outlives its read, and a read has one alignment for each reference. */
export async function restoreAlignment(context: RestoreContext, entryName: string): Promise<void> {
  const { alignments, consensuses, traceSummaries } = context.stores;
  const result = await context.backup.readJson(entryName, RESULT_SCHEMA, context.localIdByBackupId);
  const { referenceId, sources } = result;
  if (referenceId === null || sources.length !== 1) throw new DamagedBackupError(entryName);

  const [{ kind, id: sourceId }] = sources;
  const hasSource =
    kind === 'trace'
      ? (await traceSummaries.count({ ids: [sourceId] })) > 0
      : (await consensuses.get(sourceId)) !== null;
  const localAlignments = await alignments.list({ sourceId, referenceId }, ALL_ROWS);
  if (hasSource && localAlignments.length === 0)
    await addResult(context, entryName, result, alignments);
}

async function addResult(
  { stores, report }: RestoreContext,
  entryName: string,
  result: ResultDraft<unknown, unknown>,
  store: ResultStore<unknown, unknown>,
): Promise<void> {
  if (await store.get(result.id)) return;
  if (result.referenceId !== null && !(await stores.references.get(result.referenceId))) {
    throw new DamagedBackupError(entryName);
  }
  await store.put(result);
  report.resultCount += 1;
}

export async function restoreLogPage(
  { backup, stores, localIdByBackupId, backupTrimmedIds }: RestoreContext,
  entryName: string,
): Promise<void> {
  const entries = await backup.readJson(entryName, LOG_PAGE_SCHEMA, localIdByBackupId);
  await stores.log.merge(entries);
  for (const { action, targetId } of entries) {
    if (action === 'trim' && targetId !== null) backupTrimmedIds.add(targetId);
  }
}
