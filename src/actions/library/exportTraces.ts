import type { ShareOutcome } from '../../device/services';
import { formatSummaryCsv } from '../../domain/batches/formatSummaryCsv';
import { formatFasta } from '../../domain/exports/formatFasta';
import { formatFastq, type FastqRecord } from '../../domain/exports/formatFastq';
import { makeNamesUnique } from '../../domain/exports/makeNamesUnique';
import { buildTraceExport } from '../../domain/exports/traceExport';
import { createCheckpoint, type TaskOptions } from '../../domain/tasks/task';
import { formatCount } from '../../domain/text/formatNumbers';
import type { AppThunk } from '../../state/store';
import { ALL_ROWS } from '../../storage/sql';
import { UserError } from '../../domain/userError';
import { shareExport } from '../exports/shareExport';
import { requireTrace } from '../storage/requireTrace';

export type BulkExportFormat = 'fasta' | 'fastq' | 'csv';

interface BulkExportRequest {
  traceIds: readonly string[];
  format: BulkExportFormat;
  /** Names the file and the log entry. */
  scopeName: string;
}

/** Shares several traces as one file, in name order. */
export function exportTraces(
  request: BulkExportRequest,
  options: TaskOptions = {},
): AppThunk<ShareOutcome> {
  return request.format === 'csv' ? exportSummary(request) : exportReads(request, options);
}

function exportSummary({ traceIds, scopeName }: BulkExportRequest): AppThunk<ShareOutcome> {
  return async (dispatch, _getState, { repository }) => {
    const traces = await repository.read(stores =>
      stores.traceSummaries.list({ ids: traceIds }, 'name', ALL_ROWS),
    );
    return dispatch(
      shareExport({
        baseName: `${scopeName}_summary`,
        extension: 'csv',
        content: { kind: 'text', text: formatSummaryCsv(traces) },
        logTargetId: null,
        logDetail: `${scopeName}: summary CSV of ${formatCount(traces.length, 'trace')}`,
      }),
    );
  };
}

function exportReads(
  { traceIds, format, scopeName }: BulkExportRequest,
  options: TaskOptions,
): AppThunk<ShareOutcome> {
  return async (dispatch, _getState, { repository }) => {
    const passCheckpoint = createCheckpoint(options);
    const sortedIds = await repository.read(stores =>
      stores.traceSummaries.listIds({ ids: traceIds }, 'name'),
    );
    const records: FastqRecord[] = [];
    const omittedNames: string[] = [];
    for (const [index, traceId] of sortedIds.entries()) {
      const trace = await repository.read(stores => requireTrace(stores, traceId));
      const record = buildTraceExport(trace, 'fwd');
      if (record) records.push(record);
      else omittedNames.push(trace.name);
      await passCheckpoint((index + 1) / sortedIds.length);
    }
    if (records.length === 0) {
      throw new UserError(
        'None of these traces has usable sequence',
        'Loosen their trim, or export the summary.',
      );
    }

    const formatRecords = format === 'fasta' ? formatFasta : formatFastq;
    const omittedText =
      omittedNames.length === 0 ? '' : `; no usable sequence in ${omittedNames.join(', ')}`;
    return dispatch(
      shareExport({
        baseName: `${scopeName}_reads`,
        extension: format,
        content: { kind: 'text', text: formatRecords(makeNamesUnique(records)) },
        logTargetId: null,
        logDetail: `${scopeName}: ${format.toUpperCase()} of ${formatCount(records.length, 'read')}${omittedText}`,
      }),
    );
  };
}
