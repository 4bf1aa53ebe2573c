import { getRangeLength, type IndexRange } from '../sequence/indexRange';
import type { ReadPosition } from '../trace/readPosition';
import { getPxPerUnit, type Camera } from './camera';
import type { ChromatogramLayout } from './chromatogramLayout';
import { findLetter, getSpanOfCalls } from './layoutQueries';

/** The width of the trimmed end that shows before the first kept base. */
const TRIMMED_MARGIN_PX = 96;
const TABLET_SHORT_SIDE_PX = 600;
/** A tablet's peaks are about twice as tall as a phone's, and would look like spikes at zoom 1. */
const TABLET_ZOOM = 1.5;

/** Centres `focus` when given. Otherwise the view starts at the left end of the kept bases. */
export function getInitialCamera(
  layout: ChromatogramLayout,
  keptRange: IndexRange,
  screen: { widthPx: number; heightPx: number },
  focus?: ReadPosition,
): Camera {
  const zoom = Math.min(screen.widthPx, screen.heightPx) >= TABLET_SHORT_SIDE_PX ? TABLET_ZOOM : 1;
  if (focus) return { centerX: findLetter(layout, focus).x, zoom };
  const { startX } =
    getRangeLength(keptRange) > 0 ? getSpanOfCalls(layout, keptRange) : layout.extent;
  return { centerX: startX + (screen.widthPx / 2 - TRIMMED_MARGIN_PX) / getPxPerUnit(zoom), zoom };
}
