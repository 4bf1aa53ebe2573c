import {
  buildConsensusExport,
  listConsensusQualityRows,
} from '../../domain/exports/consensusExport';
import type { ExportOptions } from '../../domain/exports/exportOptions';
import type { FastqRecord } from '../../domain/exports/formatFastq';
import type { QualityRow } from '../../domain/exports/formatQualityCsv';
import { buildTraceExport, listTraceQualityRows } from '../../domain/exports/traceExport';
import type { Html } from '../../domain/reports/html';
import { renderTraceReport } from '../../domain/reports/renderTraceReport';
import type { ConsensusRecord } from '../../domain/results/consensusRecord';
import type { SourceKey } from '../../domain/results/savedResult';
import type { Settings } from '../../domain/settings/settings';
import { runTask, type TaskOptions } from '../../domain/tasks/task';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { UserError } from '../../domain/userError';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { buildConsensusReport } from '../consensus/buildConsensusReport';
import { requireConsensus } from '../consensus/requireConsensus';
import { readStorage } from '../storage/readStorage';
import { requireTrace } from '../storage/requireTrace';

/** A trace or a consensus, as the export formats see it. Null means no usable sequence. */
export interface ExportSubject {
  id: string;
  name: string;
  buildSequenceRecord(): FastqRecord | null;
  listQualityRows(): QualityRow[] | null;
  renderPdfHtml(alignmentSection: Html | null, taskOptions: TaskOptions): AppThunk<string>;
}

export async function loadExportSubject(
  stores: Stores,
  source: SourceKey,
  options: ExportOptions,
  settings: Settings,
): Promise<ExportSubject> {
  if (source.kind === 'trace') {
    return createTraceSubject(await requireTrace(stores, source.id), options, settings);
  }
  return createConsensusSubject(await requireConsensus(stores, source.id), options);
}

function createTraceSubject(
  trace: TraceRecord,
  options: ExportOptions,
  settings: Settings,
): ExportSubject {
  const { orientation } = options;
  return {
    id: trace.id,
    name: trace.name,
    buildSequenceRecord: () => buildTraceExport(trace, orientation),
    listQualityRows: () => listTraceQualityRows(trace, settings.mixedPeakShare, options),
    renderPdfHtml: (alignmentSection, taskOptions) => async dispatch => {
      const channels = await dispatch(readStorage(stores => stores.channels.get(trace.id)));
      if (!channels) throw new UserError('This trace has been deleted');
      const content = { trace, channels, settings, orientation, alignmentSection };
      return runTask(renderTraceReport({ ...content, exportedAt: Date.now() }), taskOptions);
    },
  };
}

function createConsensusSubject(
  record: ConsensusRecord,
  { orientation }: ExportOptions,
): ExportSubject {
  return {
    id: record.id,
    name: record.name,
    buildSequenceRecord: () => buildConsensusExport(record, orientation),
    listQualityRows: () => listConsensusQualityRows(record, orientation),
    renderPdfHtml: alignmentSection => buildConsensusReport(record.id, alignmentSection),
  };
}
