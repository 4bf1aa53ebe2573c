import { drawColumnExcerpt } from '../chromatogram/drawExcerpts';
import { serializeShapes } from '../chromatogram/serializeShapes';
import { describeBaseChange } from '../edits/describeEdit';
import { describeKeptRange, describeTrim } from '../edits/describeTrim';
import type { Html, HtmlContent } from '../reports/html';
import { renderReport } from '../reports/renderReport';
import {
  renderCallout,
  renderCaption,
  renderCode,
  renderFacts,
  renderFigure,
  renderParagraph,
  renderSection,
  renderSequenceBlock,
  renderStats,
  renderTable,
} from '../reports/reportBlocks';
import {
  getSourcesByRole,
  type ConsensusBody,
  type ConsensusRecord,
} from '../results/consensusRecord';
import { isOutOfDate } from '../results/savedResult';
import type { Settings } from '../settings/settings';
import { formatDateTime } from '../text/formatDates';
import { formatRange } from '../text/formatNumbers';
import type { Channels } from '../trace/decodedTrace';
import { formatReadPosition } from '../trace/readPosition';
import type { TraceRecord } from '../trace/traceRecord';
import {
  ORIENTATION_BY_ROLE,
  READ_ROLES,
  ROLE_LABELS,
  type ByRole,
  type Conflict,
  type ReadRole,
} from './consensus';
import { listColumnPositions, sliceColumnWindow, type ReadPositions } from './consensusPositions';
import {
  describeConflict,
  formatCode,
  formatConflictPosition,
  getConflictCall,
} from './describeConflict';
import { listConsensusStats, listConsensusWarnings } from './describeConsensus';

const MAXIMUM_FIGURE_COUNT = 30;
const FIGURE_COLUMN_RADIUS = 17;
const FIGURE_SIZE = { widthPx: 700, heightPx: 78 };

const SOURCE_STATUS_NOTES = { current: '', changed: ' (changed since)', deleted: ' (deleted)' };

export interface ConsensusPeaks {
  signals: ByRole<{ trace: TraceRecord; channels: Channels }>;
  channelPalette: Settings['channelPalette'];
}

/** Returns the PDF's HTML. `peaks` is null unless both traces still are as they were merged. */
export function renderConsensusReport(
  record: ConsensusRecord,
  peaks: ConsensusPeaks | null,
  alignmentSection: Html | null,
  exportedAt: number,
): string {
  const { body } = record;
  const columnPositions = listColumnPositions(body);
  return renderReport({
    kind: 'Consensus report',
    title: record.name,
    subtitle: `Merged ${formatDateTime(record.createdAt)}`,
    exportedAt,
    blocks: [
      isOutOfDate(record) &&
        renderCallout('Out of date', 'A read was edited or trimmed after this consensus was made.'),
      listConsensusWarnings(body).map(({ message, detail }) => renderCallout(message, detail)),
      renderStats(listConsensusStats(record.summary)),
      renderFacts([
        { label: 'Both strands cover', value: formatRange(body.overlapRange) },
        { label: 'Quality gap', value: String(body.settings.qualityGap) },
        { label: 'Mixed-peak share', value: String(body.settings.mixedPeakShare) },
      ]),
      READ_ROLES.map(role => renderReadSection(record, role)),
      renderSection('Sequence', renderSequenceBlock(body.sequence)),
      renderSection('Conflicts', renderConflictTable(body, columnPositions)),
      body.conflicts.length > 0 &&
        renderSection('Peaks', renderConflictFigures(body.conflicts, columnPositions, peaks)),
      alignmentSection,
    ],
  });
}

function renderReadSection(record: ConsensusRecord, role: ReadRole): Html {
  const source = getSourcesByRole(record)[role];
  const { fileName, sha256, trim, keptRange, edits } = record.body.provenance[role];
  const editTexts = edits.map(edit => describeBaseChange(edit, edit.originalBase, edit.newBase));
  return renderSection(
    `${ROLE_LABELS[role]} read`,
    renderFacts([
      { label: 'Trace', value: source.name + SOURCE_STATUS_NOTES[source.status] },
      { label: 'File', value: fileName },
      { label: 'SHA-256', value: sha256, isMonospace: true },
      { label: 'Trim', value: `${describeTrim(trim)}; ${describeKeptRange(keptRange)}` },
      { label: 'Edits', value: editTexts.join('; ') || 'None' },
    ]),
  );
}

function renderConflictTable(body: ConsensusBody, columnPositions: ReadPositions): HtmlContent {
  if (body.conflicts.length === 0)
    return renderParagraph('The reads agree over the whole overlap.');

  function renderCall(conflict: Conflict, role: ReadRole): HtmlContent {
    const { code, qualityText } = getConflictCall(body, conflict, role);
    const position = columnPositions[role][conflict.columnIndex];
    const notes = [qualityText, position && `base ${formatReadPosition(position)}`];
    return [renderCode(code), ' ', notes.filter(Boolean).join(', ')];
  }

  const rows = body.conflicts.map(conflict => [
    formatConflictPosition(conflict),
    ...READ_ROLES.map(role => renderCall(conflict, role)),
    renderCode(conflict.result),
    describeConflict(conflict),
  ]);
  return renderTable(['Position', 'Forward', 'Reverse, complemented', 'Result', 'Reason'], rows);
}

function renderConflictFigures(
  conflicts: readonly Conflict[],
  columnPositions: ReadPositions,
  peaks: ConsensusPeaks | null,
): HtmlContent {
  if (!peaks) return renderParagraph('Not shown, because a trace has been changed or deleted.');
  const limitNote =
    conflicts.length > MAXIMUM_FIGURE_COUNT &&
    ` Only the first ${MAXIMUM_FIGURE_COUNT} conflicts are drawn.`;
  return [
    renderCaption(['The forward read is above the complemented reverse read.', limitNote]),
    conflicts
      .slice(0, MAXIMUM_FIGURE_COUNT)
      .map(conflict => renderConflictFigure(conflict, columnPositions, peaks)),
  ];
}

function renderConflictFigure(
  conflict: Conflict,
  columnPositions: ReadPositions,
  { signals, channelPalette }: ConsensusPeaks,
): Html {
  const columns = sliceColumnWindow(columnPositions, conflict.columnIndex, FIGURE_COLUMN_RADIUS);
  const highlightedColumns = { start: FIGURE_COLUMN_RADIUS, end: FIGURE_COLUMN_RADIUS + 1 };
  const drawings = READ_ROLES.map(role => {
    const frame = { ...signals[role], ...FIGURE_SIZE, orientation: ORIENTATION_BY_ROLE[role] };
    const shapes = drawColumnExcerpt(frame, { columns: columns[role], highlightedColumns });
    return serializeShapes(shapes, { title: ROLE_LABELS[role], ...FIGURE_SIZE, channelPalette });
  });
  const outcome = `${formatConflictPosition(conflict)}: ${formatCode(conflict.result)}`;
  return renderFigure(drawings.join(''), `Position ${outcome}. ${describeConflict(conflict)}.`);
}
