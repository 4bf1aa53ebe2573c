import { clamp } from '../math/clamp';
import type { MixedPeak } from '../mixedPeaks/mixedPeak';
import type { IndexRange } from '../sequence/indexRange';
import type { Base } from '../sequence/iupac';
import type { Orientation } from '../sequence/read';
import type { Settings } from '../settings/settings';
import { formatRange } from '../text/formatNumbers';
import type { Channels } from '../trace/decodedTrace';
import type { TraceRecord } from '../trace/traceRecord';
import { getChromatogramLayout, type Span } from './chromatogramLayout';
import { computeRows, FLAG_ROW_HEIGHT } from './chromatogramRows';
import { drawChromatogram } from './drawChromatogram';
import { indexFlagCodes } from './layers/drawFlags';
import type { CodonSpan } from './layers/drawTranslation';
import { getSpanOfCalls } from './layoutQueries';
import { serializeShapes } from './serializeShapes';
import { buildRectanglePath, getTextBaseline, GLYPH_ADVANCE, type Shape } from './shapes';
import { computeTypicalPeakHeight } from './typicalPeakHeight';

const BAND_LABEL = 'Mixed';
const BAND_FONT_SIZE = 10;

export interface ChromatogramSvgOptions {
  trace: TraceRecord;
  channels: Channels;
  /** A non-empty range of the file's calls. It fills the width. */
  range: IndexRange;
  /** About 9 or more for each base keeps the letters legible. */
  widthPx: number;
  heightPx: number;
  /** In the file's orientation, as `findMixedPeaks` returns them. */
  flags?: readonly MixedPeak[];
  orientation?: Orientation;
  channelPalette?: Settings['channelPalette'];
  heightScale?: number;
  hiddenChannels?: readonly Base[];
  codons?: readonly CodonSpan[];
}

/** Returns a self-contained SVG of curves, calls, positions, flags, edits, qualities and trim. */
export function renderChromatogramSvg(options: ChromatogramSvgOptions): string {
  const { trace, channels, range, widthPx, heightPx, hiddenChannels, codons } = options;
  const { flags = [], orientation = 'fwd', channelPalette = 'standard', heightScale = 1 } = options;
  const layout = getChromatogramLayout(trace, orientation);
  const span = getSpanOfCalls(layout, range);
  const pxPerUnit = widthPx / (span.endX - span.startX);
  const rows = computeRows(heightPx, {
    hasRuler: true,
    hasTranslation: codons !== undefined,
    hasQualities: trace.hasQualities,
  });
  const referenceHeight = computeTypicalPeakHeight(trace) / heightScale;
  const signal = { channels, referenceHeight, hiddenChannels };
  const flagCodes = indexFlagCodes(flags, trace.mixedStretch, orientation);

  const toClippedPx = (x: number) => clamp((x - span.startX) * pxPerUnit, 0, widthPx);
  const toEdges = ({ startX, endX }: Span) => ({
    leftPx: toClippedPx(startX),
    rightPx: toClippedPx(endX),
  });
  const shapes = [
    ...(trace.mixedStretch
      ? drawMixedBand(toEdges(getSpanOfCalls(layout, trace.mixedStretch)), rows.curveTop)
      : []),
    ...drawChromatogram({ layout, signal, rows, flagCodes, codons }, span, pxPerUnit),
    drawTrimShade(toEdges(getSpanOfCalls(layout, trace.keptRange)), widthPx, heightPx),
  ];

  const title = `${trace.name}, ${describeFigure(options)}`;
  return serializeShapes(
    shapes.map(shape => omitClippedLabels(shape, widthPx)),
    { title, widthPx, heightPx, channelPalette },
  );
}

export function describeFigure({
  range,
  orientation,
}: Pick<ChromatogramSvgOptions, 'range' | 'orientation'>): string {
  return `bases ${formatRange(range)}${orientation === 'rev' ? ', reverse complement' : ''}`;
}

interface Edges {
  leftPx: number;
  rightPx: number;
}

function drawMixedBand({ leftPx, rightPx }: Edges, topPx: number): Shape[] {
  const widthPx = rightPx - leftPx;
  if (widthPx === 0) return [];
  const heightPx = FLAG_ROW_HEIGHT * 0.7;
  const isLabelShown = widthPx > BAND_LABEL.length * BAND_FONT_SIZE;
  return [
    {
      id: 'mixed-band',
      kind: 'fill',
      color: 'warningSoft',
      path: buildRectanglePath({ leftPx, topPx, widthPx, heightPx }),
    },
    {
      id: 'mixed-label',
      kind: 'text',
      color: 'warning',
      labels: isLabelShown ? [{ text: BAND_LABEL, centerPx: leftPx + widthPx / 2 }] : [],
      baselinePx: getTextBaseline(topPx + heightPx / 2, BAND_FONT_SIZE),
      fontSize: BAND_FONT_SIZE,
      isBold: true,
    },
  ];
}

function drawTrimShade(kept: Edges, widthPx: number, heightPx: number): Shape {
  const path = [
    { leftPx: 0, topPx: 0, widthPx: kept.leftPx, heightPx },
    { leftPx: kept.rightPx, topPx: 0, widthPx: widthPx - kept.rightPx, heightPx },
  ]
    .map(rectangle => buildRectanglePath(rectangle))
    .join('');
  return { id: 'trim-shade', kind: 'fill', color: 'muted', opacity: 0.18, path };
}

/** A position that the figure's edge cuts would read as a different number. */
function omitClippedLabels(shape: Shape, widthPx: number): Shape {
  if (shape.kind !== 'text') return shape;
  const labels = shape.labels.filter(({ text, centerPx }) => {
    const outerGlyphOffset = ((text.length - 1) * shape.fontSize * GLYPH_ADVANCE) / 2;
    return centerPx - outerGlyphOffset > 0 && centerPx + outerGlyphOffset < widthPx;
  });
  return { ...shape, labels };
}
