import type { FileLocation } from '../../device/fileSystem';
import { openZipArchive } from '../../domain/archives/openZipArchive';
import { BACKUP_MANIFEST_NAME } from '../../domain/backup/backupFormat';
import type { Batch } from '../../domain/batches/batch';
import { buildDisplayName } from '../../domain/batches/fileNames';
import { PLATE_ZIP_LIMITS } from '../../domain/batches/importLimits';
import {
  createFailure,
  createNonTraceOutcome,
  createReport,
  formatImportHeadline,
  listExceptionCounts,
  listOutcomes,
  type ImportReport,
} from '../../domain/batches/importReport';
import { planZipImport } from '../../domain/batches/planZipImport';
import { createCheckpoint, TaskCancelledError } from '../../domain/tasks/task';
import { formatInteger } from '../../domain/text/formatNumbers';
import { describeError, formatFailure, UserError } from '../../domain/userError';
import { importProgressed } from '../../state/importSlice';
import type { ImportContext } from './importContext';
import { importZipRead, type ZipContext } from './importZipRead';
import { createSourceFile, withSourceFiles } from './withSourceFiles';

interface ZipFile {
  fileName: string;
  location: FileLocation;
  byteLength: number;
}

/** Imports a zip's traces into one batch. Each commits by itself, so a cancellation keeps them. */
export async function importZip(
  context: ImportContext,
  { fileName, location, byteLength }: ZipFile,
): Promise<ImportReport> {
  const { files } = context;
  const archive = await openZipArchive(
    { byteLength, readBytes: range => files.readBytes(location, range) },
    PLATE_ZIP_LIMITS,
  );
  if (archive.entries.some(entry => entry.name === BACKUP_MANIFEST_NAME)) {
    throw new UserError('This is a Dyeline backup', 'To use it, open Settings and tap Restore.');
  }

  const batch = {
    id: await files.hashFile(location),
    name: buildDisplayName(fileName),
    createdAt: context.importedAt,
  };
  const report = await importEntries({ ...context, archive, batch });
  if (
    report.unprocessedCount === 0 &&
    report.outcomes.every(({ status }) => status === 'skipped')
  ) {
    throw new UserError(
      'This zip holds no traces',
      'Dyeline imports the ABIF and SCF files in a zip.',
    );
  }

  try {
    const storedBatch = await logSummary(context, fileName, batch.id, report);
    return { ...report, batches: storedBatch ? [storedBatch] : [] };
  } catch (error) {
    const logError = new UserError(
      'The summary was not saved to the log',
      describeError(error).detail,
    );
    return { ...report, outcomes: [...report.outcomes, createFailure(fileName, logError)] };
  }
}

async function importEntries(context: ZipContext): Promise<ImportReport> {
  const { reads, ignoredEntries } = planZipImport(context.archive.entries);
  const outcomes = ignoredEntries.map(entry => createNonTraceOutcome(entry.name));
  const passCheckpoint = createCheckpoint(context);
  // One transaction journals every path, which halves the number of commits.
  const sourceFiles = reads.map(() => createSourceFile(context));

  return withSourceFiles(context, sourceFiles, async () => {
    for (const [index, read] of reads.entries()) {
      const fraction = index / reads.length;
      const label = `Importing trace ${formatInteger(index + 1)} of ${formatInteger(reads.length)}`;
      context.dispatch(importProgressed({ label, fraction }));
      try {
        await passCheckpoint(fraction);
        outcomes.push(...(await importZipRead(context, read, sourceFiles[index])));
      } catch (error) {
        const remainingCount = reads.length - index;
        if (error instanceof TaskCancelledError) return createReport(outcomes, remainingCount);
        return createReport(
          [...outcomes, createFailure(read.entry.name, error)],
          remainingCount - 1,
        );
      }
    }
    return createReport(outcomes);
  });
}

/** Logs each failure and the counts. Returns the batch, or null when no trace belongs to it. */
function logSummary(
  { repository }: ImportContext,
  zipName: string,
  batchId: string,
  report: ImportReport,
): Promise<Batch | null> {
  const failureTexts = listOutcomes(report, 'failed').map(
    ({ fileName, error }) => `${fileName} failed. ${formatFailure(error)}`,
  );
  const countsText = [formatImportHeadline(report), ...listExceptionCounts(report)].join(', ');
  return repository.write(async ({ batches, log }) => {
    for (const text of [...failureTexts, countsText]) {
      await log.append({ action: 'import', targetId: null, detail: `${zipName}: ${text}` });
    }
    return batches.get(batchId);
  });
}
