import { CHANNEL_PALETTES } from '../chromatogram/channelPalettes';
import { renderChromatogramSvg } from '../chromatogram/renderChromatogramSvg';
import type { MixedPeak } from '../mixedPeaks/mixedPeak';
import { containsIndex, getRangeLength, type IndexRange } from '../sequence/indexRange';
import { BASES } from '../sequence/iupac';
import type { Orientation } from '../sequence/read';
import type { Settings } from '../settings/settings';
import type { Channels } from '../trace/decodedTrace';
import type { TraceRecord } from '../trace/traceRecord';
import type { Task } from '../tasks/task';
import { buildHtml, type Html } from './html';
import { renderCaption, renderFigure, renderSection, renderUnbreakable } from './reportBlocks';

const BASES_PER_ROW = 80;
const BASE_WIDTH_PX = 11;
const ROW_HEIGHT_PX = 172;

export interface ChromatogramContent {
  trace: TraceRecord;
  channels: Channels;
  flags: readonly MixedPeak[];
  orientation: Orientation;
  channelPalette: Settings['channelPalette'];
}

/** Draws the kept range, which must not be empty, as vector rows. */
export function* renderChromatogramSection(content: ChromatogramContent): Task<Html> {
  const ranges = splitIntoRows(content.trace.keptRange, content.orientation);
  const rows: Html[] = [];
  for (const range of ranges) {
    rows.push(renderRow(content, range));
    yield rows.length / ranges.length;
  }
  const [firstRow, ...otherRows] = rows;
  const opening = renderUnbreakable(renderSection('Chromatogram', renderLegend(content), firstRow));
  return buildHtml`${opening}${otherRows}`;
}

/** Returns the rows in reading order, so the short row comes last in either orientation. */
function splitIntoRows({ start, end }: IndexRange, orientation: Orientation): IndexRange[] {
  const rows: IndexRange[] = [];
  for (let offset = 0; offset < end - start; offset += BASES_PER_ROW) {
    const nextOffset = Math.min(offset + BASES_PER_ROW, end - start);
    rows.push(
      orientation === 'fwd'
        ? { start: start + offset, end: start + nextOffset }
        : { start: end - nextOffset, end: end - offset },
    );
  }
  return rows;
}

/** A short row is narrower, so that every row has the same scale. */
function renderRow(content: ChromatogramContent, range: IndexRange): Html {
  const baseCount = getRangeLength(range);
  const svgMarkup = renderChromatogramSvg({
    ...content,
    range,
    // A neighbouring base's marker would reach over the row's edge.
    flags: content.flags.filter(flag => containsIndex(range, flag.position)),
    widthPx: baseCount * BASE_WIDTH_PX,
    heightPx: ROW_HEIGHT_PX,
  });
  const widthPercent = (100 * baseCount) / BASES_PER_ROW;
  return buildHtml`<div style="width: ${widthPercent}%">${renderFigure(svgMarkup)}</div>`;
}

function renderLegend({ trace, channelPalette }: ChromatogramContent): Html {
  const colors = CHANNEL_PALETTES[channelPalette].light;
  return renderCaption([
    BASES.map(base => buildHtml`<b style="color: ${colors[base]}">${base}</b> `),
    ' · Orange: a mixed peak’s suggested code',
    trace.hasQualities && ' · Bars: quality, red below Q20',
    trace.edits.length > 0 && ' · Marked letters: edits',
  ]);
}
