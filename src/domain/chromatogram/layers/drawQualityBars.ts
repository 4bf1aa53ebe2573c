import { RELIABLE_QUALITY } from '../../sequence/read';
import { MINIMUM_LETTER_GAP } from '../chromatogramLayout';
import { buildRectanglePath, type Shape } from '../shapes';
import { areLettersLegible, type LayerFrame } from './layerFrame';

/** The quality that fills a row. Base callers rarely report more. */
export const FULL_SCALE_QUALITY = 62;

const MAXIMUM_BAR_WIDTH = 20;
const MINIMUM_BAR_HEIGHT = 1;

/** Draws one bar for each base, over a line `widthPx` long that marks RELIABLE_QUALITY. */
export function drawQualityBars(frame: LayerFrame, widthPx: number): Shape[] {
  if (!frame.rows.quality) return [];
  const { top, bottom } = frame.rows.quality;
  const barWidth = Math.min(MAXIMUM_BAR_WIDTH, frame.pxPerUnit * MINIMUM_LETTER_GAP * 0.92);
  const radiusPx = areLettersLegible(frame) ? 2 : 0;
  const getBarHeight = (quality: number) =>
    Math.max(MINIMUM_BAR_HEIGHT, Math.min(1, quality / FULL_SCALE_QUALITY) * (bottom - top));

  let reliablePath = '';
  let unreliablePath = '';
  frame.letters.forEach(({ letter, centerPx }) => {
    if (letter.edit === 'deleted') return;
    const heightPx = getBarHeight(letter.quality);
    const path = buildRectanglePath(
      { leftPx: centerPx - barWidth / 2, topPx: bottom - heightPx, widthPx: barWidth, heightPx },
      radiusPx,
    );
    if (letter.quality >= RELIABLE_QUALITY) reliablePath += path;
    else unreliablePath += path;
  });

  const thresholdTop = Math.round(bottom - getBarHeight(RELIABLE_QUALITY));
  const thresholdPath = buildRectanglePath({
    leftPx: 0,
    topPx: thresholdTop,
    widthPx,
    heightPx: 1,
  });
  return [
    { id: 'quality-threshold', kind: 'fill', color: 'line', path: thresholdPath },
    { id: 'quality-bars', kind: 'fill', color: 'qualityBar', path: reliablePath },
    { id: 'low-quality-bars', kind: 'fill', color: 'lowQualityBar', path: unreliablePath },
  ];
}
