import { buildFileName } from '../exports/buildFileName';
import type { TraceRecord } from '../trace/traceRecord';
import type { BackupTrace } from './backupSchemas';

/** `index` keeps the entries of traces with the same name apart. */
export function buildBackupTrace(trace: TraceRecord, index: number): BackupTrace {
  const { id, name, fileName, sha256, importedAt, isSample, batchId, trim, keptRange, edits } =
    trace;
  const originalName = buildFileName(name, trace.format === 'abif' ? 'ab1' : 'scf');
  const originalEntryName = `originals/${index}/${originalName}`;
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
