import { containsIndex, type IndexRange } from '../sequence/indexRange';
import { computeQualityProfile } from '../trace/qualityStatistics';
import type { TraceRecord } from '../trace/traceRecord';
import type { ChromatogramLayout } from './chromatogramLayout';
import type { FlagCodes } from './layers/drawFlags';
import { FULL_SCALE_QUALITY } from './layers/drawQualityBars';
import { getSpanOfCalls } from './layoutQueries';
import { buildPolygonPath, buildRectanglePath, type Shape } from './shapes';

const BIN_WIDTH_PX = 2;
const MARK_WIDTH_PX = 3;
const MARK_HEIGHT_PX = 3;
const MARK_GAP_PX = 1;

export interface OverviewContent {
  trace: TraceRecord;
  layout: ChromatogramLayout;
  flagCodes: FlagCodes;
}

/** Draws the whole read: flags along the top, quality in the middle and edits along the bottom. */
export function drawOverview(
  { trace, layout, flagCodes }: OverviewContent,
  widthPx: number,
  heightPx: number,
): Shape[] {
  const { extent } = layout;
  const toPx = (x: number) => ((x - extent.startX) / (extent.endX - extent.startX)) * widthPx;
  const areaTop = MARK_HEIGHT_PX + MARK_GAP_PX;
  const areaBottom = heightPx - areaTop;

  function locateCalls(callRange: IndexRange) {
    const { startX, endX } = getSpanOfCalls(layout, callRange);
    return { leftPx: toPx(startX), widthPx: toPx(endX) - toPx(startX) };
  }

  function buildAreaPath(callRange: IndexRange): string {
    if (callRange.start === callRange.end) return '';
    const area = locateCalls(callRange);
    const profile = computeQualityProfile(
      trace.effectiveQuals.slice(callRange.start, callRange.end),
      Math.ceil(area.widthPx / BIN_WIDTH_PX),
    );
    if (layout.orientation === 'rev') profile.reverse();
    const points = profile.map((quality, binIndex): [number, number] => [
      area.leftPx + (area.widthPx * binIndex) / Math.max(1, profile.length - 1),
      areaBottom - Math.max(1, Math.min(1, quality / FULL_SCALE_QUALITY) * (areaBottom - areaTop)),
    ]);
    return buildPolygonPath([
      [area.leftPx, areaBottom],
      ...points,
      [area.leftPx + area.widthPx, areaBottom],
    ]);
  }

  function buildMarkPath(baseIndexes: readonly number[], topPx: number): string {
    const markLefts = baseIndexes.map(baseIndex => {
      const { leftPx } = locateCalls({ start: baseIndex, end: baseIndex + 1 });
      return Math.min(Math.floor(leftPx), widthPx - MARK_WIDTH_PX);
    });
    return [...new Set(markLefts)]
      .map(leftPx =>
        buildRectanglePath({ leftPx, topPx, widthPx: MARK_WIDTH_PX, heightPx: MARK_HEIGHT_PX }),
      )
      .join('');
  }

  const { keptRange, mixedStretch } = trace;
  const trimmedPath =
    buildAreaPath({ start: 0, end: keptRange.start }) +
    buildAreaPath({ start: keptRange.end, end: trace.calls.length });
  const stretchPath = mixedStretch
    ? buildRectanglePath({ ...locateCalls(mixedStretch), topPx: 0, heightPx: MARK_HEIGHT_PX })
    : '';
  // The flags of a noisy trimmed end would merge into a line and look like a mixed stretch.
  const keptFlagIndexes = [...flagCodes.keys()].filter(index => containsIndex(keptRange, index));
  const flagPath = stretchPath + buildMarkPath(keptFlagIndexes, 0);
  const editPath = buildMarkPath(
    trace.edits.map(edit => edit.baseIndex),
    heightPx - MARK_HEIGHT_PX,
  );
  return [
    { id: 'overview-trimmed', kind: 'fill', color: 'muted', opacity: 0.35, path: trimmedPath },
    { id: 'overview-kept', kind: 'fill', color: 'qualityArea', path: buildAreaPath(keptRange) },
    { id: 'overview-flags', kind: 'fill', color: 'mixedPeak', path: flagPath },
    { id: 'overview-edits', kind: 'fill', color: 'accent', path: editPath },
  ];
}
