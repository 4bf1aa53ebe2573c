import { DamagedBackupError } from '../../domain/backup/backupFormat';
import { TRACE_SCHEMA, type BackupTrace } from '../../domain/backup/backupSchemas';
import { fitsBaseCount } from '../../domain/backup/backupTrace';
import { decodeTrace } from '../../domain/formats/decodeTrace';
import { buildTraceRecord } from '../../domain/trace/buildTraceRecord';
import { getReadFingerprint } from '../../domain/trace/traceRead';
import { requireTrace } from '../storage/requireTrace';
import type { RestoreContext } from './restoreContext';

/** Records the local id of a trace that this device imported by itself, for records that cite it. */
export async function matchLocalTrace(
  { backup, stores, localIdByBackupId }: RestoreContext,
  entryName: string,
): Promise<void> {
  const { id, fileName, sha256 } = await backup.readJson(entryName, TRACE_SCHEMA);
  const duplicate = await stores.traceSummaries.findDuplicate(fileName, sha256);
  if (duplicate && duplicate.id !== id) localIdByBackupId.set(id, duplicate.id);
}

/** `sourceFile` is an unused path that is already in the orphan file journal. */
export async function restoreTrace(
  context: RestoreContext,
  entryName: string,
  sourceFile: string,
): Promise<void> {
  const { backup, stores, files, report } = context;
  const backupTrace = await backup.readJson(entryName, TRACE_SCHEMA);
  const { originalEntryName, trim, keptRange, edits, ...identity } = backupTrace;
  if (identity.batchId !== null && !(await stores.batches.get(identity.batchId))) {
    throw new DamagedBackupError(entryName);
  }

  const duplicate = await stores.traceSummaries.findDuplicate(identity.fileName, identity.sha256);
  if (duplicate) {
    if (!fitsBaseCount(backupTrace, duplicate.baseCount)) throw new DamagedBackupError(entryName);
    await mergeIntoLocalTrace(context, backupTrace, duplicate.id);
    return;
  }

  if (originalEntryName === null) {
    report.incompleteTraceNames.push(identity.name);
    return;
  }

  const original = await backup.readBytes(originalEntryName);
  const location = { area: 'data', path: sourceFile } as const;
  await files.writeBytes(location, original);
  if ((await files.hashFile(location)) !== identity.sha256) {
    throw new DamagedBackupError(originalEntryName);
  }
  const decoded = decodeTrace(original);
  if (!fitsBaseCount(backupTrace, decoded.calls.length)) throw new DamagedBackupError(entryName);

  const trace = buildTraceRecord(decoded, { ...identity, sourceFile }, trim);
  await stores.traces.insert({ ...trace, keptRange, edits });
  await stores.channels.insert(trace.id, decoded.channels);
  report.traceCount += 1;
}

/** Takes from the backup only what replaces none of the user's work on this device. */
async function mergeIntoLocalTrace(
  { stores, locallyChangedIds, locallyRenamedIds, backupTrimmedIds, report }: RestoreContext,
  backupTrace: BackupTrace,
  localId: string,
): Promise<void> {
  const localTrace = await requireTrace(stores, localId);
  const isSameRead = getReadFingerprint(localTrace) === getReadFingerprint(backupTrace);
  const isChangedInBackup = backupTrace.edits.length > 0 || backupTrimmedIds.has(localId);
  const isChangedLocally = locallyChangedIds.has(localId);

  const takesBackupRead = isChangedInBackup && !isChangedLocally;
  const { trim, keptRange, edits } = takesBackupRead ? backupTrace : localTrace;
  const { name } = locallyRenamedIds.has(localId) ? localTrace : backupTrace;
  const batchId = localTrace.batchId ?? backupTrace.batchId;
  await stores.traces.update({ ...localTrace, name, batchId, trim, keptRange, edits });

  const hasNewRead = takesBackupRead && !isSameRead;
  if (hasNewRead || name !== localTrace.name || batchId !== localTrace.batchId) {
    report.traceCount += 1;
  }
  if (isChangedLocally && !isSameRead) report.differingTraceNames.push(name);
}
