import type { Html } from '../reports/html';
import {
  renderCallout,
  renderCaption,
  renderFacts,
  renderPreformatted,
  renderSection,
  renderTable,
} from '../reports/reportBlocks';
import type { AlignmentRecord } from '../results/alignmentRecord';
import { listReportParts, type ReportPart } from './listReportParts';

/** Returns the alignment report as a section of a PDF. */
export function renderAlignmentSection(record: AlignmentRecord): Html {
  return renderSection('Alignment', listReportParts(record).map(renderPart));
}

function renderPart(part: ReportPart): Html {
  switch (part.kind) {
    case 'heading':
      return renderSection(part.text);
    case 'note':
      return renderCaption(part.text);
    case 'preformatted':
      return renderPreformatted(part.text);
    case 'headline':
      return renderCallout(part.title, part.detail);
    case 'facts':
      return renderFacts(part.facts);
    case 'table':
      return renderTable(part.columns, part.rows);
  }
}
