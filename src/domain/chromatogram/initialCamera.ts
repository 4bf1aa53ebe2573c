import { getRangeLength, type IndexRange } from '../sequence/indexRange';
import type { ReadPosition } from '../trace/readPosition';
import { BASE_PX_PER_UNIT, type Camera } from './camera';
import type { ChromatogramLayout } from './chromatogramLayout';
import { findLetter, getSpanOfCalls } from './layoutQueries';

/** The width of the trimmed end that shows before the first kept base. */
const TRIMMED_MARGIN_PX = 96;

/** Centres `focus` when given. Otherwise the view starts at the left end of the kept bases. */
export function getInitialCamera(
  layout: ChromatogramLayout,
  keptRange: IndexRange,
  widthPx: number,
  focus?: ReadPosition,
): Camera {
  if (focus) return { centerX: findLetter(layout, focus).x, zoom: 1 };
  const { startX } =
    getRangeLength(keptRange) > 0 ? getSpanOfCalls(layout, keptRange) : layout.extent;
  return { centerX: startX + (widthPx / 2 - TRIMMED_MARGIN_PX) / BASE_PX_PER_UNIT, zoom: 1 };
}
