import { MINIMUM_LETTER_GAP, type Letter } from '../chromatogramLayout';
import type { ChromatogramRows } from '../chromatogramRows';
import { GLYPH_ADVANCE } from '../shapes';

const MAXIMUM_LETTER_SIZE = 16;
const MINIMUM_LEGIBLE_SIZE = 7;

export interface PositionedLetter {
  letter: Letter;
  centerPx: number;
}

/** The positions that all layers of one drawing share. */
export interface LayerFrame {
  letters: readonly PositionedLetter[];
  pxPerUnit: number;
  rows: ChromatogramRows;
}

/** Returns the largest font size at which letters MINIMUM_LETTER_GAP apart do not overlap. */
export function getLetterSize({ pxPerUnit }: LayerFrame): number {
  return Math.min(MAXIMUM_LETTER_SIZE, (pxPerUnit * MINIMUM_LETTER_GAP) / GLYPH_ADVANCE);
}

export function areLettersLegible(frame: LayerFrame): boolean {
  return getLetterSize(frame) >= MINIMUM_LEGIBLE_SIZE;
}
