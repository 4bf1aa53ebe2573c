import { buildFileName } from '../exports/buildFileName';
import type { TraceRecord } from '../trace/traceRecord';
import type { BackupTrace } from './backupSchemas';

/** `index` keeps the entries of traces with the same name apart. */
export function getOriginalEntryName({ name, format }: TraceRecord, index: number): string {
  return `originals/${index}/${buildFileName(name, format === 'abif' ? 'ab1' : 'scf')}`;
}

export function buildBackupTrace(
  trace: TraceRecord,
  originalEntryName: string | null,
): BackupTrace {
  const { id, name, fileName, sha256, importedAt, isSample, batchId, trim, keptRange, edits } =
    trace;
  return {
    id,
    name,
    fileName,
    sha256,
    originalEntryName,
    importedAt,
    isSample,
    batchId,
    trim,
    keptRange,
    edits,
  };
}

/** True when the kept range and every edit of `trace` lie within `baseCount` calls. */
export function fitsBaseCount({ keptRange, edits }: BackupTrace, baseCount: number): boolean {
  return (
    keptRange.start <= keptRange.end &&
    keptRange.end <= baseCount &&
    edits.every(edit => edit.baseIndex < baseCount)
  );
}
