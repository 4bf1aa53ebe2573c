import type { FileLocation } from '../../device/fileSystem';
import type { Services, ShareOutcome } from '../../device/services';
import { buildFileName } from '../../domain/exports/buildFileName';
import { describeError, UserError } from '../../domain/userError';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { createTemporaryLocation, deleteTemporaryFiles } from '../storage/temporaryFiles';

/** FASTA and FASTQ have no registered type, and most share targets accept plain text. */
const MIME_TYPE_BY_EXTENSION = {
  fasta: 'text/plain',
  fastq: 'text/plain',
  txt: 'text/plain',
  csv: 'text/csv',
  svg: 'image/svg+xml',
  pdf: 'application/pdf',
  zip: 'application/zip',
  ab1: 'application/octet-stream',
  scf: 'application/octet-stream',
};

type ExportContent =
  | { kind: 'text'; text: string }
  | { kind: 'pdf'; html: string }
  | { kind: 'file'; writeTo(location: FileLocation): Promise<void> };

export interface ExportRequest {
  /** Any text. `buildFileName` makes it safe. */
  baseName: string;
  extension: keyof typeof MIME_TYPE_BY_EXTENSION;
  content: ExportContent;
  logTargetId: string | null;
  logDetail: string;
}

/** Writes a file, opens the share sheet for it, and logs the export unless it was cancelled. */
export function shareExport(request: ExportRequest): AppThunk<ShareOutcome> {
  return async (dispatch, _getState, services) => {
    const fileName = buildFileName(request.baseName, request.extension);
    const location = createTemporaryLocation(services, fileName);
    let outcome: ShareOutcome = 'cancelled';
    try {
      await writeContent(services, request.content, location);
      outcome = await services.share.shareFile(location, MIME_TYPE_BY_EXTENSION[request.extension]);
    } finally {
      // A shared file stays until the next start, because the recipient may read it later.
      if (outcome === 'cancelled') await deleteTemporaryFiles(services, location);
    }
    if (outcome === 'shared') await dispatch(logExport(request));
    return outcome;
  };
}

function writeContent({ files, pdf }: Services, content: ExportContent, location: FileLocation) {
  switch (content.kind) {
    case 'text':
      return files.writeText(location, content.text);
    case 'pdf':
      return pdf.printToFile(content.html, location);
    case 'file':
      return content.writeTo(location);
  }
}

function logExport({ logTargetId: targetId, logDetail: detail }: ExportRequest): AppThunk {
  return async dispatch => {
    try {
      await dispatch(commitChange(({ log }) => log.append({ action: 'export', targetId, detail })));
    } catch (error) {
      throw new UserError(
        'The file was shared, but the log entry was not saved',
        describeError(error).detail,
      );
    }
  };
}
