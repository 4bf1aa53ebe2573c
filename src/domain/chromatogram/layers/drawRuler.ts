import { formatReadPosition } from '../../trace/readPosition';
import { RULER_ROW_HEIGHT } from '../chromatogramRows';
import type { Shape } from '../shapes';
import type { LayerFrame } from './layerFrame';

const FONT_SIZE = 11;
/** At the median spacing. Where letters are most crowded, "10,000" still fits. */
const MINIMUM_LABEL_DISTANCE_PX = 120;
const LABEL_INTERVALS = [1, 2, 5, 10, 20];
const LARGEST_LABEL_INTERVAL = 50;

export function drawRuler({ letters, pxPerUnit, rows }: LayerFrame): Shape[] {
  if (rows.rulerTop === null) return [];
  const minimumInterval = MINIMUM_LABEL_DISTANCE_PX / pxPerUnit;
  const interval =
    LABEL_INTERVALS.find(candidate => candidate >= minimumInterval) ?? LARGEST_LABEL_INTERVAL;
  const labels = letters
    .filter(({ letter }) => letter.insertionOffset === 0 && (letter.baseIndex + 1) % interval === 0)
    .map(({ letter, centerPx }) => ({ text: formatReadPosition(letter), centerPx }));
  const baselinePx = rows.rulerTop + RULER_ROW_HEIGHT - 3;
  return [
    {
      id: 'ruler',
      kind: 'text',
      color: 'muted',
      labels,
      baselinePx,
      fontSize: FONT_SIZE,
      isBold: false,
    },
  ];
}
