import type { ZipArchive } from '../../domain/archives/openZipArchive';
import { ZipError, type ZipEntry } from '../../domain/archives/zipFormat';
import type { Batch } from '../../domain/batches/batch';
import { hasTraceExtension, removeDirectory } from '../../domain/batches/fileNames';
import {
  createFailure,
  createNonTraceOutcome,
  type ImportOutcome,
} from '../../domain/batches/importReport';
import type { PlannedRead } from '../../domain/batches/planZipImport';
import { decodeTrace } from '../../domain/formats/decodeTrace';
import { TraceFormatError } from '../../domain/formats/traceFormatError';
import { TaskCancelledError } from '../../domain/tasks/task';
import { StorageFullError, UserError } from '../../domain/userError';
import type { ImportContext } from './importContext';
import { storeTrace } from './storeTrace';
import { withSourceFile } from './withSourceFile';

interface ZipContext extends ImportContext {
  archive: ZipArchive;
  batch: Batch;
}

/** Returns one outcome for each entry of `read`. Rejects only when the whole import must stop. */
export async function importZipRead(
  context: ZipContext,
  { entry, scfCopy, name }: PlannedRead,
): Promise<ImportOutcome[]> {
  const outcome = await tryImportEntry(context, entry, name);
  if (!scfCopy) return [outcome];
  if (outcome.status === 'failed') return [outcome, await tryImportEntry(context, scfCopy, name)];
  return [
    outcome,
    { status: 'skipped', fileName: scfCopy.name, reason: 'The same read came as ABIF' },
  ];
}

async function tryImportEntry(
  context: ZipContext,
  entry: ZipEntry,
  name: string,
): Promise<ImportOutcome> {
  try {
    return { ...(await importEntry(context, entry, name)), fileName: entry.name };
  } catch (error) {
    if (stopsImport(error)) throw error;
    return isNonTraceEntry(entry, error)
      ? createNonTraceOutcome(entry.name)
      : createFailure(entry.name, error);
  }
}

async function importEntry(
  context: ZipContext,
  entry: ZipEntry,
  name: string,
): Promise<ImportOutcome> {
  const { archive, batch, files, signal } = context;
  if (/\.zip$/i.test(entry.name)) {
    throw new UserError('A zip inside a zip', 'Unzip the outer one, then import this one.');
  }
  const bytes = await archive.readEntry(entry, { signal });
  const decoded = decodeTrace(bytes);
  return withSourceFile(context, async sourceFile => {
    await files.writeBytes(sourceFile.location, bytes);
    return storeTrace(context, {
      decoded,
      sourceFile,
      fileName: removeDirectory(entry.name),
      name,
      batch,
    });
  });
}

function stopsImport(error: unknown): boolean {
  return (
    error instanceof TaskCancelledError ||
    error instanceof StorageFullError ||
    (error instanceof ZipError && error.reason === 'archiveTooLarge')
  );
}

/** True when neither the name nor the content is a trace's. */
function isNonTraceEntry(entry: ZipEntry, error: unknown): boolean {
  const hasOtherContent =
    error instanceof TraceFormatError && ['unknownFormat', 'empty'].includes(error.reason);
  return hasOtherContent && !hasTraceExtension(entry.name);
}
