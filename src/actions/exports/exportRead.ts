import { formatAlignmentReport } from '../../domain/alignmentReport/formatAlignmentReport';
import { renderAlignmentSection } from '../../domain/alignmentReport/renderAlignmentSection';
import {
  EXPORT_FORMAT_LABELS,
  getExportOrientation,
  type ExportFormat,
  type ExportOptions,
} from '../../domain/exports/exportOptions';
import { formatFasta } from '../../domain/exports/formatFasta';
import { formatFastq } from '../../domain/exports/formatFastq';
import { formatQualityCsv } from '../../domain/exports/formatQualityCsv';
import type { AlignmentRecord } from '../../domain/results/alignmentRecord';
import type { SourceKey } from '../../domain/results/savedResult';
import type { Orientation } from '../../domain/sequence/read';
import { throwIfCancelled, type TaskOptions } from '../../domain/tasks/task';
import { UserError } from '../../domain/userError';
import type { ShareOutcome } from '../../device/services';
import { selectSettings } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { readStorage } from '../storage/readStorage';
import { findExportAlignment } from './findExportAlignment';
import { loadExportSubject, type ExportSubject } from './loadExportSubject';
import { shareExport, type ExportRequest } from './shareExport';

const FILE_NAMING = {
  fasta: { suffix: '', extension: 'fasta' },
  fastq: { suffix: '', extension: 'fastq' },
  qualityCsv: { suffix: '_quality', extension: 'csv' },
  alignmentReport: { suffix: '_alignment', extension: 'txt' },
  pdf: { suffix: '', extension: 'pdf' },
} as const;

interface ExportInput {
  subject: ExportSubject;
  alignment: AlignmentRecord | null;
}

/** Shares a trace or a consensus in one format. */
export function exportRead(
  source: SourceKey,
  options: ExportOptions,
  taskOptions: TaskOptions = {},
): AppThunk<ShareOutcome> {
  return async (dispatch, getState) => {
    // One read, so that no edit can come between the sequence and its alignment.
    const input = await dispatch(
      readStorage(async stores => ({
        subject: await loadExportSubject(stores, source, options, selectSettings(getState())),
        alignment: await loadCurrentAlignment(stores, source, options),
      })),
    );
    const content = await dispatch(buildContent(options, input, taskOptions));
    throwIfCancelled(taskOptions);

    const { id, name } = input.subject;
    const { suffix, extension } = FILE_NAMING[options.format];
    const isReversed = getExportOrientation(source, options) === 'rev';
    return dispatch(
      shareExport({
        baseName: `${name}${isReversed ? '_revcomp' : ''}${suffix}`,
        extension,
        content,
        logTargetId: id,
        logDetail: `${name}: ${EXPORT_FORMAT_LABELS[options.format]}${isReversed ? ', reverse complement' : ''}`,
      }),
    );
  };
}

async function loadCurrentAlignment(stores: Stores, source: SourceKey, options: ExportOptions) {
  if (options.format !== 'alignmentReport' && options.format !== 'pdf') return null;
  const alignment = await findExportAlignment(stores, source.id, options.alignmentId);
  return alignment && !alignment.isOutOfDate ? alignment.record : null;
}

function buildContent(
  { format, orientation }: ExportOptions,
  input: ExportInput,
  taskOptions: TaskOptions,
): AppThunk<ExportRequest['content']> {
  return async dispatch => {
    if (format !== 'pdf') return { kind: 'text', text: formatText(format, orientation, input) };
    const alignmentSection = input.alignment && renderAlignmentSection(input.alignment);
    const html = await dispatch(input.subject.renderPdfHtml(alignmentSection, taskOptions));
    return { kind: 'pdf', html };
  };
}

function formatText(
  format: Exclude<ExportFormat, 'pdf'>,
  orientation: Orientation,
  { subject, alignment }: ExportInput,
): string {
  switch (format) {
    case 'fasta':
      return formatFasta([requireSequence(subject.buildSequenceRecord())]);
    case 'fastq':
      return formatFastq([requireSequence(subject.buildSequenceRecord())]);
    case 'qualityCsv':
      return formatQualityCsv(requireSequence(subject.listQualityRows()), orientation);
    case 'alignmentReport':
      if (alignment) return formatAlignmentReport(alignment);
      throw new UserError('No up-to-date alignment', 'Align this read, then export the report.');
  }
}

function requireSequence<Content>(content: Content | null): Content {
  if (content) return content;
  throw new UserError(
    'No usable sequence',
    'Change the trim to keep some bases, then export again.',
  );
}
