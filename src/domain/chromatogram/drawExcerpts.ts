import { getRangeLength, type IndexRange } from '../sequence/indexRange';
import type { Orientation } from '../sequence/read';
import type { Channels } from '../trace/decodedTrace';
import { compareReadPositions, type ReadPosition } from '../trace/readPosition';
import type { TraceRecord } from '../trace/traceRecord';
import { getChromatogramLayout } from './chromatogramLayout';
import { computeRows, LETTER_ROW_HEIGHT } from './chromatogramRows';
import { drawChromatogram } from './drawChromatogram';
import { drawCalls } from './layers/drawCalls';
import { drawCurves } from './layers/drawCurves';
import { drawEditMarks } from './layers/drawEditMarks';
import type { PositionedLetter } from './layers/layerFrame';
import { findLetter } from './layoutQueries';
import { planColumnRuns } from './planColumnRuns';
import { buildRectanglePath, type Shape } from './shapes';
import { computeLocalPeakHeight } from './typicalPeakHeight';

const EXCERPT_BASE_COUNT = 15;
const MAXIMUM_PX_PER_UNIT = 32;

export interface ExcerptFrame {
  trace: TraceRecord;
  channels: Channels;
  orientation: Orientation;
  widthPx: number;
  heightPx: number;
}

export interface ColumnOptions {
  /** The base in each equal-width column, left to right. Null is a gap. */
  columns: readonly (ReadPosition | null)[];
  highlightedColumns?: IndexRange;
  /**
   * The call whose surrounding peaks set the vertical scale; by default the middle column's.
   * Drawings that continue each other must share it.
   */
  scaleBaseIndex?: number;
}

function drawHighlight(leftPx: number, widthPx: number, heightPx: number): Shape {
  const path = buildRectanglePath({ leftPx, topPx: 0, widthPx, heightPx }, 4);
  return { id: 'highlight', kind: 'fill', color: 'accent', opacity: 0.14, path };
}

/** Draws the bases around `focus` at the signal's own spacing, with `focus` in the middle. */
export function drawFocusExcerpt(frame: ExcerptFrame, focus: ReadPosition): Shape[] {
  const { trace, channels, orientation, widthPx, heightPx } = frame;
  const layout = getChromatogramLayout(trace, orientation);
  const { x, baseIndex } = findLetter(layout, focus);
  const pxPerUnit = Math.min(MAXIMUM_PX_PER_UNIT, widthPx / EXCERPT_BASE_COUNT);
  const halfWidth = widthPx / pxPerUnit / 2;
  const signal = { channels, referenceHeight: computeLocalPeakHeight(trace, baseIndex) };
  const scene = { layout, signal, rows: computeRows(heightPx) };
  const highlightWidth = pxPerUnit * 0.85;
  return [
    drawHighlight((widthPx - highlightWidth) / 2, highlightWidth, heightPx),
    ...drawChromatogram(scene, { startX: x - halfWidth, endX: x + halfWidth }, pxPerUnit),
  ];
}

/** Draws one base in each column and stretches the signal to fit, so that several reads line up. */
export function drawColumnExcerpt(frame: ExcerptFrame, options: ColumnOptions): Shape[] {
  const { trace, channels, orientation, widthPx, heightPx } = frame;
  const { columns, highlightedColumns = { start: 0, end: 0 } } = options;
  const layout = getChromatogramLayout(trace, orientation);
  const columnWidth = widthPx / Math.max(1, columns.length);
  const rows = computeRows(heightPx);

  const letters = columns.flatMap((position, columnIndex) => {
    if (!position) return [];
    const letter = findLetter(layout, position);
    // A saved result can name an inserted base that has since been removed.
    if (compareReadPositions(letter, position) !== 0) return [];
    return [{ letter, centerPx: (columnIndex + 0.5) * columnWidth }];
  });
  const scaleBaseIndex =
    options.scaleBaseIndex ?? letters[letters.length >> 1]?.letter.baseIndex ?? 0;
  const signal = { channels, referenceHeight: computeLocalPeakHeight(trace, scaleBaseIndex) };
  const runs = planColumnRuns(layout, letters, columnWidth, channels.A.length);
  const layerFrame = { letters, pxPerUnit: columnWidth, rows };
  const { backgrounds, marks } = drawEditMarks(layerFrame);
  return [
    drawHighlight(
      highlightedColumns.start * columnWidth,
      getRangeLength(highlightedColumns) * columnWidth,
      heightPx,
    ),
    ...drawCurves(signal, runs, rows, orientation),
    drawGaps(letters, columnWidth),
    ...backgrounds,
    ...drawCalls(layerFrame),
    ...marks,
  ];
}

/** Draws a dash in each empty column between two letters. Columns beyond the read stay blank. */
function drawGaps(letters: readonly PositionedLetter[], columnWidth: number): Shape {
  const widthPx = Math.min(8, columnWidth / 2);
  let path = '';
  for (let index = 1; index < letters.length; index++) {
    const previousPx = letters[index - 1].centerPx;
    const columnDistance = Math.round((letters[index].centerPx - previousPx) / columnWidth);
    for (let offset = 1; offset < columnDistance; offset++) {
      const leftPx = previousPx + offset * columnWidth - widthPx / 2;
      path += buildRectanglePath({
        leftPx,
        topPx: LETTER_ROW_HEIGHT / 2 - 1,
        widthPx,
        heightPx: 2,
      });
    }
  }
  return { id: 'gaps', kind: 'fill', color: 'muted', path };
}
