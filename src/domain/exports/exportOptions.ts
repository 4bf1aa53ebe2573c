import type { SourceKey } from '../results/savedResult';
import type { Orientation } from '../sequence/read';

export const EXPORT_FORMAT_LABELS = {
  fasta: 'FASTA',
  fastq: 'FASTQ',
  qualityCsv: 'Quality CSV',
  alignmentReport: 'Alignment report',
  pdf: 'PDF report',
} as const;

export type ExportFormat = keyof typeof EXPORT_FORMAT_LABELS;

export interface ExportOptions {
  format: ExportFormat;
  /** See `getExportOrientation`. */
  orientation: Orientation;
  /** Used only by a trace's quality CSV. */
  includeTrimmedEnds?: boolean;
  /** The alignment for the report and the PDF. Defaults to the newest one that is up to date. */
  alignmentId?: string;
}

/** An alignment report follows its reference, and a consensus PDF its forward read. */
export function getExportOrientation(source: SourceKey, options: ExportOptions): Orientation {
  const { format, orientation } = options;
  const isFixed = format === 'alignmentReport' || (format === 'pdf' && source.kind === 'consensus');
  return isFixed ? 'fwd' : orientation;
}
