import { buildPolygonPath } from '../../chromatogram/shapes';
import { clamp } from '../../math/clamp';
import { getRangeLength, intersectRanges, type IndexRange } from '../../sequence/indexRange';

const MINIMUM_MARK_WIDTH_PX = 2;

/** The part of the reference that fills the map's width. */
export interface LinearScale {
  viewRange: IndexRange;
  widthPx: number;
}

/** Returns the visible parts of `ranges` in pixels, each wide enough to be seen. */
export function toPixelRanges(
  ranges: readonly IndexRange[],
  { viewRange, widthPx }: LinearScale,
): IndexRange[] {
  const toPx = (index: number) => ((index - viewRange.start) * widthPx) / getRangeLength(viewRange);
  return intersectRanges(ranges, [viewRange]).map(range => {
    const start = Math.min(toPx(range.start), widthPx - MINIMUM_MARK_WIDTH_PX);
    return { start, end: Math.max(toPx(range.end), start + MINIMUM_MARK_WIDTH_PX) };
  });
}

/** `fraction` is the distance from the map's left edge over its width. */
export function toReferenceIndex(fraction: number, viewRange: IndexRange): number {
  const index = viewRange.start + Math.floor(fraction * getRangeLength(viewRange));
  return clamp(index, viewRange.start, viewRange.end - 1);
}

/** Points right for `direction` 1 and left for -1. For 0 it is a plain bar. */
export function buildArrowPath(
  pixelRange: IndexRange,
  topPx: number,
  heightPx: number,
  direction: number,
): string {
  const [tailPx, tipPx] =
    direction < 0 ? [pixelRange.end, pixelRange.start] : [pixelRange.start, pixelRange.end];
  const shoulderPx = tipPx - direction * Math.min(5, getRangeLength(pixelRange) / 2);
  return buildPolygonPath([
    [tailPx, topPx],
    [shoulderPx, topPx],
    [tipPx, topPx + heightPx / 2],
    [shoulderPx, topPx + heightPx],
    [tailPx, topPx + heightPx],
  ]);
}
