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
import { createSourceFile, withSourceFiles, type SourceFile } from './withSourceFiles';

export interface ZipContext extends ImportContext {
  archive: ZipArchive;
  batch: Batch;
}

interface EntryImport {
  entry: ZipEntry;
  name: string;
  /** Already journalled. */
  sourceFile: SourceFile;
}

/** Returns one outcome for each entry of a read. Rejects only when the whole import must stop. */
export async function importZipRead(
  context: ZipContext,
  { entry, scfCopy, name }: PlannedRead,
  sourceFile: SourceFile,
): Promise<ImportOutcome[]> {
  const outcome = await tryImportEntry(context, { entry, name, sourceFile });
  if (!scfCopy) return [outcome];
  if (outcome.status !== 'failed') {
    return [
      outcome,
      { status: 'skipped', fileName: scfCopy.name, reason: 'The same read came as ABIF' },
    ];
  }

  const scfFile = createSourceFile(context);
  const importScfCopy = () =>
    tryImportEntry(context, { entry: scfCopy, name, sourceFile: scfFile });
  return [outcome, await withSourceFiles(context, [scfFile], importScfCopy)];
}

async function tryImportEntry(
  context: ZipContext,
  entryImport: EntryImport,
): Promise<ImportOutcome> {
  const { entry } = entryImport;
  try {
    return { ...(await importEntry(context, entryImport)), fileName: entry.name };
  } catch (error) {
    if (stopsImport(error)) throw error;
    return isNonTraceEntry(entry, error)
      ? createNonTraceOutcome(entry.name)
      : createFailure(entry.name, error);
  }
}

async function importEntry(
  context: ZipContext,
  { entry, name, sourceFile }: EntryImport,
): Promise<ImportOutcome> {
  const { archive, batch, files, signal } = context;
  if (/\.zip$/i.test(entry.name)) {
    throw new UserError('A zip inside a zip', 'Unzip the outer one, then import this one.');
  }
  const bytes = await archive.readEntry(entry, { signal });
  const decoded = decodeTrace(bytes);
  await files.writeBytes(sourceFile.location, bytes);
  const fileName = removeDirectory(entry.name);
  return storeTrace(context, { decoded, sourceFile, fileName, name, batch });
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
