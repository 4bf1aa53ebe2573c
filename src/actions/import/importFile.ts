import type { ExternalFile } from '../../device/services';
import { hasZipSignature, ZIP_SIGNATURE_LENGTH } from '../../domain/archives/zipFormat';
import { buildDisplayName, hasTraceExtension } from '../../domain/batches/fileNames';
import { checkImportSize, checkTraceSize } from '../../domain/batches/importLimits';
import { createReport, type ImportReport } from '../../domain/batches/importReport';
import { decodeTrace } from '../../domain/formats/decodeTrace';
import { TraceFormatError, UNREADABLE_TRACE_MESSAGE } from '../../domain/formats/traceFormatError';
import { isReferenceFile } from '../../domain/reference/decodeReference';
import type { DecodedTrace } from '../../domain/trace/decodedTrace';
import { UserError } from '../../domain/userError';
import { importReference } from '../references/importReference';
import type { ImportContext } from './importContext';
import { importZip } from './importZip';
import { storeTrace } from './storeTrace';
import { createSourceFile, withSourceFiles } from './withSourceFiles';

/** Imports a trace, a zip or a reference. The content chooses which. */
export async function importFile(
  context: ImportContext,
  file: ExternalFile,
): Promise<ImportReport> {
  const { files } = context;
  const fileName = file.name;
  checkImportSize(fileName, file.byteLength ?? 0);

  const sourceFile = createSourceFile(context);
  return withSourceFiles(context, [sourceFile], async () => {
    const { location } = sourceFile;
    await file.copyTo(location).catch(rethrowAsUnreadable);
    const byteLength = await files.getByteLength(location).catch(rethrowAsUnreadable);
    checkImportSize(fileName, byteLength);

    const signatureRange = { start: 0, end: ZIP_SIGNATURE_LENGTH };
    const signature = await files.readBytes(location, signatureRange).catch(rethrowAsUnreadable);
    if (hasZipSignature(signature)) return importZip(context, { fileName, location, byteLength });

    checkTraceSize(byteLength);
    const bytes = await files.readBytes(location).catch(rethrowAsUnreadable);
    const decoded = decodeUnlessReference(fileName, bytes);
    if (!decoded) return importReferenceFile(context, fileName, bytes);

    const name = buildDisplayName(fileName);
    return createReport([
      await storeTrace(context, { decoded, sourceFile, fileName, name, batch: null }),
    ]);
  });
}

function rethrowAsUnreadable(error: unknown): never {
  if (error instanceof UserError) throw error;
  throw new UserError(
    UNREADABLE_TRACE_MESSAGE,
    'The file could not be opened. Check that it is on this device, then try again.',
  );
}

/** Returns null for a reference. Text under a trace's extension is refused as a trace. */
function decodeUnlessReference(fileName: string, bytes: Uint8Array): DecodedTrace | null {
  try {
    return decodeTrace(bytes);
  } catch (error) {
    const isOtherFormat = error instanceof TraceFormatError && error.reason === 'unknownFormat';
    if (isOtherFormat && !hasTraceExtension(fileName) && isReferenceFile(fileName, bytes))
      return null;
    throw error;
  }
}

async function importReferenceFile(
  { dispatch }: ImportContext,
  fileName: string,
  bytes: Uint8Array,
): Promise<ImportReport> {
  const references = await dispatch(importReference(fileName, bytes));
  return createReport(
    references.map(({ id, name, isDuplicate }) => ({
      status: isDuplicate ? 'duplicate' : 'imported',
      fileName,
      record: { kind: 'reference', id, name },
    })),
  );
}
