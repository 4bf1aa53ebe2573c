import {
  getTextBaseline,
  GLYPH_ADVANCE,
  type Label,
  type Shape,
  type ShapeColor,
} from '../../chromatogram/shapes';
import type { Feature } from '../reference';

const FONT_SIZE = 10;
export const GLYPH_WIDTH_PX = FONT_SIZE * GLYPH_ADVANCE;
const MINIMUM_SHORTENED_LENGTH = 6;

export interface MapDrawing {
  shapes: Shape[];
  heightPx: number;
}

export function createFill(
  id: string,
  color: ShapeColor,
  paths: readonly string[],
  opacity = 1,
): Shape {
  return { id, kind: 'fill', color, opacity, path: paths.join('') };
}

export function createLabelRow(
  id: string,
  color: ShapeColor,
  labels: Label[],
  middlePx: number,
): Shape {
  const baselinePx = getTextBaseline(middlePx, FONT_SIZE);
  return { id, kind: 'text', color, labels, baselinePx, fontSize: FONT_SIZE, isBold: false };
}

/** Returns `text`, shortened to fit `widthPx`, or '' when too little of it would remain. */
export function fitLabel(text: string, widthPx: number): string {
  const glyphCount = Math.floor(widthPx / GLYPH_WIDTH_PX);
  if (text.length <= glyphCount) return text;
  return glyphCount < MINIMUM_SHORTENED_LENGTH
    ? ''
    : `${[...text].slice(0, glyphCount - 1).join('')}…`;
}

export function createFeatureFills(
  outlines: readonly { feature: Feature; path: string }[],
  opacity: number,
): Shape[] {
  const listPaths = (isCoding: boolean) =>
    outlines.filter(({ feature }) => (feature.type === 'CDS') === isCoding).map(({ path }) => path);
  return [
    createFill('coding-features', 'accent', listPaths(true), opacity),
    createFill('other-features', 'qualityBar', listPaths(false), opacity),
  ];
}
