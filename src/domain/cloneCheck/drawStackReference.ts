import {
  buildRectanglePath,
  getTextBaseline,
  type Label,
  type Shape,
} from '../chromatogram/shapes';
import { createFill, createLabelRow } from '../reference/map/mapDrawing';
import type { IndexRange } from '../sequence/indexRange';
import { BASES, GAP, isBase } from '../sequence/iupac';
import { formatInteger } from '../text/formatNumbers';
import type { ReadStack } from './readStack';

export const COLUMN_WIDTH_PX = 22;
export const REFERENCE_HEIGHT_PX = 42;
const RULER_HEIGHT_PX = 18;
const BASE_FONT_SIZE = 14;
const POSITION_STEP = 5;

/** Draws the positions and bases of the reference above `columns` of a stack. */
export function drawStackReference(
  stack: ReadStack,
  sequence: string,
  columns: IndexRange,
): Shape[] {
  const positions: Label[] = [];
  const codes: Label[] = [];
  // A position label is wider than its column, so those of the adjacent columns reach in.
  for (let column = columns.start - 1; column <= columns.end; column++) {
    const referenceIndex: number | null | undefined = stack.referenceIndexes[column];
    if (referenceIndex === undefined) continue;
    const centerPx = (column - columns.start + 0.5) * COLUMN_WIDTH_PX;
    codes.push({ text: referenceIndex === null ? GAP : sequence[referenceIndex], centerPx });
    if (referenceIndex !== null && (referenceIndex + 1) % POSITION_STEP === 0) {
      positions.push({ text: formatInteger(referenceIndex + 1), centerPx });
    }
  }

  const highlight = buildRectanglePath(
    {
      leftPx: (stack.focusColumn - columns.start) * COLUMN_WIDTH_PX,
      topPx: RULER_HEIGHT_PX,
      widthPx: COLUMN_WIDTH_PX,
      heightPx: REFERENCE_HEIGHT_PX - RULER_HEIGHT_PX,
    },
    4,
  );
  const codeShapes = [...BASES, 'muted' as const].map((color): Shape => ({
    id: `reference-${color}`,
    kind: 'text',
    color,
    labels: codes.filter(({ text }) => (isBase(text) ? text : 'muted') === color),
    baselinePx: getTextBaseline((RULER_HEIGHT_PX + REFERENCE_HEIGHT_PX) / 2, BASE_FONT_SIZE),
    fontSize: BASE_FONT_SIZE,
    isBold: true,
  }));
  return [
    createFill('highlight', 'accent', [highlight], 0.14),
    createLabelRow('positions', 'muted', positions, RULER_HEIGHT_PX / 2),
    ...codeShapes,
  ];
}
