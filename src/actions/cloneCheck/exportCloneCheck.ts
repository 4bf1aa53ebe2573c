import type { ShareOutcome } from '../../device/services';
import { formatAssemblyFasta } from '../../domain/cloneCheck/exports/formatAssemblyFasta';
import { formatDifferencesCsv } from '../../domain/cloneCheck/exports/formatDifferencesCsv';
import { renderCheckReport } from '../../domain/cloneCheck/exports/renderCheckReport';
import type { JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import { isOutOfDate } from '../../domain/results/savedResult';
import { UserError } from '../../domain/userError';
import type { AppThunk } from '../../state/store';
import { shareExport, type ExportRequest } from '../exports/shareExport';
import { readStorage } from '../storage/readStorage';
import { requireJudgedCheck } from './loadJudgedCheck';

export type CheckExportFormat = 'pdf' | 'csv' | 'fasta';

const CONTENT_NAMES: Record<CheckExportFormat, string> = {
  pdf: 'clone check',
  csv: 'differences',
  fasta: 'assembly',
};

export function exportCloneCheck(
  checkId: string,
  format: CheckExportFormat,
): AppThunk<ShareOutcome> {
  return async dispatch => {
    const check = await dispatch(readStorage(stores => requireJudgedCheck(stores, checkId)));
    if (isOutOfDate(check.record)) {
      throw new UserError(
        'This check is out of date',
        'A read has changed since. Run the check again, then export it.',
      );
    }
    return dispatch(
      shareExport({
        baseName: `${check.record.name} ${CONTENT_NAMES[format]}`,
        extension: format,
        content: buildContent(check, format),
        logTargetId: checkId,
        logDetail: `${check.record.name}: ${CONTENT_NAMES[format]} as ${format.toUpperCase()}`,
      }),
    );
  };
}

function buildContent(check: JudgedCheck, format: CheckExportFormat): ExportRequest['content'] {
  switch (format) {
    case 'pdf':
      return { kind: 'pdf', html: renderCheckReport(check, Date.now()) };
    case 'csv':
      return { kind: 'text', text: formatDifferencesCsv(check) };
    case 'fasta':
      return { kind: 'text', text: formatAssemblyFasta(check) };
  }
}
