import { drawColumnExcerpt } from '../chromatogram/drawExcerpts';
import { serializeShapes } from '../chromatogram/serializeShapes';
import type { HtmlContent } from '../reports/html';
import {
  renderCaption,
  renderFigure,
  renderParagraph,
  renderSection,
  renderUnbreakable,
} from '../reports/reportBlocks';
import type { Settings } from '../settings/settings';
import type { Channels } from '../trace/decodedTrace';
import type { TraceRecord } from '../trace/traceRecord';
import {
  ORIENTATION_BY_ROLE,
  READ_ROLES,
  ROLE_LABELS,
  type ByRole,
  type Conflict,
} from './consensus';
import { sliceColumnWindow, type ReadPositions } from './consensusPositions';
import { describeConflict, formatCode, formatConflictPosition } from './describeConflict';

const MAXIMUM_FIGURE_COUNT = 30;
const FIGURE_COLUMN_RADIUS = 17;
const FIGURE_SIZE = { widthPx: 700, heightPx: 78 };

export interface ConsensusPeaks {
  signals: ByRole<{ trace: TraceRecord; channels: Channels }>;
  channelPalette: Settings['channelPalette'];
}

/** Draws both traces at each conflict for the PDF. */
export function renderPeaksSection(
  conflicts: readonly Conflict[],
  columnPositions: ReadPositions,
  peaks: ConsensusPeaks | null,
): HtmlContent {
  if (!peaks) {
    return renderSection('Peaks', renderParagraph('Not shown: a trace was changed or deleted.'));
  }
  const [firstFigure, ...otherFigures] = conflicts
    .slice(0, MAXIMUM_FIGURE_COUNT)
    .map(conflict => renderConflictFigure(conflict, columnPositions, peaks));
  const caption = renderCaption([
    'The forward read is above the complemented reverse read.',
    conflicts.length > MAXIMUM_FIGURE_COUNT &&
      ` Only the first ${MAXIMUM_FIGURE_COUNT} conflicts are drawn.`,
  ]);
  return [renderUnbreakable(renderSection('Peaks', caption, firstFigure)), otherFigures];
}

function renderConflictFigure(
  conflict: Conflict,
  columnPositions: ReadPositions,
  { signals, channelPalette }: ConsensusPeaks,
): HtmlContent {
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
