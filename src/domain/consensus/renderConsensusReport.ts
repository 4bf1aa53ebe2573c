import { describeBaseChange } from '../edits/describeEdit';
import { describeKeptRange, describeTrim } from '../edits/describeTrim';
import type { Html, HtmlContent } from '../reports/html';
import { renderReport } from '../reports/renderReport';
import {
  renderCallout,
  renderCode,
  renderFacts,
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
import { formatDateTime } from '../text/formatDates';
import { formatReadPosition } from '../trace/readPosition';
import { READ_ROLES, ROLE_LABELS, type Conflict, type ReadRole } from './consensus';
import { listColumnPositions, type ReadPositions } from './consensusPositions';
import { describeConflict, formatConflictPosition, getConflictCall } from './describeConflict';
import {
  listConsensusFacts,
  listConsensusStats,
  listConsensusWarnings,
  OUT_OF_DATE_CONSENSUS_NOTE,
} from './describeConsensus';
import { renderPeaksSection, type ConsensusPeaks } from './renderPeaksSection';

const SOURCE_STATUS_NOTES = { current: '', changed: ' (changed since)', deleted: ' (deleted)' };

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
      isOutOfDate(record) && renderCallout('Out of date', OUT_OF_DATE_CONSENSUS_NOTE),
      listConsensusWarnings(body).map(({ message, detail }) => renderCallout(message, detail)),
      renderStats(listConsensusStats(record.summary)),
      renderFacts(listConsensusFacts(body)),
      READ_ROLES.map(role => renderReadSection(record, role)),
      renderSection('Sequence', renderSequenceBlock(body.sequence)),
      renderSection('Conflicts', renderConflictTable(body, columnPositions)),
      body.conflicts.length > 0 && renderPeaksSection(body.conflicts, columnPositions, peaks),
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
