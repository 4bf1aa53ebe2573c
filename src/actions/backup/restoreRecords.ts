import { DamagedBackupError, SETTINGS_ENTRY_NAME } from '../../domain/backup/backupFormat';
import {
  BATCH_SCHEMA,
  LOG_PAGE_SCHEMA,
  REFERENCE_SCHEMA,
  RESULT_SCHEMA,
  SETTINGS_SCHEMA,
} from '../../domain/backup/backupSchemas';
import type { ResultStore } from '../../storage/stores/resultStore';
import type { RestoreContext } from './restoreContext';

/** A setting that the user has set on this device is retained. */
export async function restoreSettings({ backup, stores }: RestoreContext): Promise<void> {
  const backupSettings = await backup.readJson(SETTINGS_ENTRY_NAME, SETTINGS_SCHEMA);
  await stores.settings.put({ ...backupSettings, ...(await stores.settings.get()) });
}

export async function restoreBatch(
  { backup, stores, localIdByBackupId }: RestoreContext,
  entryName: string,
): Promise<void> {
  const batch = await backup.readJson(entryName, BATCH_SCHEMA, localIdByBackupId);
  await stores.batches.put({ ...batch, ...(await stores.batches.get(batch.id)) });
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
  { backup, stores, localIdByBackupId, report }: RestoreContext,
  entryName: string,
  store: ResultStore<unknown, unknown>,
): Promise<void> {
  const result = await backup.readJson(entryName, RESULT_SCHEMA, localIdByBackupId);
  if (await store.get(result.id)) return;
  if (result.referenceId !== null && !(await stores.references.get(result.referenceId))) {
    throw new DamagedBackupError(entryName);
  }
  await store.put(result);
  report.resultCount += 1;
}

export async function restoreLogPage(
  { backup, stores, localIdByBackupId }: RestoreContext,
  entryName: string,
): Promise<void> {
  await stores.log.merge(await backup.readJson(entryName, LOG_PAGE_SCHEMA, localIdByBackupId));
}
