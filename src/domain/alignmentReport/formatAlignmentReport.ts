import type { AlignmentRecord } from '../results/alignmentRecord';
import { normalizeName } from '../text/recordName';
import { RESEARCH_USE_NOTICE } from '../text/researchNotice';
import { listReportParts, type ReportPart } from './listReportParts';

export function formatAlignmentReport(record: AlignmentRecord): string {
  const paragraphs = listReportParts(record).map(formatPart);
  return `${['Dyeline alignment report', ...paragraphs, RESEARCH_USE_NOTICE].join('\n\n')}\n`;
}

function formatPart(part: ReportPart): string {
  switch (part.kind) {
    case 'heading':
      return `${part.text}\n${'-'.repeat(part.text.length)}`;
    case 'note':
    case 'preformatted':
      return part.text;
    case 'headline':
      return `${part.title}\n${part.detail}`;
    case 'facts':
      return formatColumns(part.facts.map(({ label, value }) => [`${label}:`, value]));
    case 'table':
      return formatColumns([part.columns, ...part.rows]);
  }
}

function formatColumns(rows: readonly string[][]): string {
  const widths = rows[0].map((_, column) => Math.max(...rows.map(row => row[column].length)));
  const formatRow = (row: string[]) =>
    row.map((cell, column) => normalizeName(cell).padEnd(widths[column])).join('  ');
  return rows.map(row => formatRow(row).trimEnd()).join('\n');
}
