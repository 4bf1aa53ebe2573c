import type { Base } from '../sequence/iupac';

/** A channel, or a role that the app's theme and the export palette both define. */
export type ShapeColor =
  | Base
  | 'text'
  | 'muted'
  | 'line'
  | 'accent'
  | 'accentSoft'
  | 'danger'
  | 'dangerSoft'
  | 'warning'
  | 'warningSoft'
  | 'ambiguousBase'
  | 'mixedPeak'
  | 'onMixedPeak'
  | 'qualityArea'
  | 'qualityBar'
  | 'lowQualityBar';

export interface Label {
  text: string;
  centerPx: number;
}

interface FillShape {
  kind: 'fill';
  id: string;
  color: ShapeColor;
  path: string;
  opacity?: number;
}

interface CurveShape {
  kind: 'curve';
  id: string;
  color: Base;
  path: string;
}

export interface TextShape {
  kind: 'text';
  id: string;
  color: ShapeColor;
  labels: readonly Label[];
  baselinePx: number;
  fontSize: number;
  isBold: boolean;
}

/**
 * What the screen's and the exports' renderers draw. One shape holds every mark of one style, so
 * the number of shapes does not depend on the bases. Path data is in path units.
 */
export type Shape = FillShape | CurveShape | TextShape;

export function areShapesEqual(first: Shape, second: Shape): boolean {
  if (first.id !== second.id || first.color !== second.color) return false;
  switch (first.kind) {
    case 'fill':
      return (
        second.kind === 'fill' && first.opacity === second.opacity && first.path === second.path
      );
    case 'curve':
      return second.kind === 'curve' && first.path === second.path;
    case 'text':
      return second.kind === 'text' && areTextShapesEqual(first, second);
  }
}

function areTextShapesEqual(first: TextShape, second: TextShape): boolean {
  return (
    first.baselinePx === second.baselinePx &&
    first.fontSize === second.fontSize &&
    first.isBold === second.isBold &&
    first.labels.length === second.labels.length &&
    first.labels.every(
      ({ text, centerPx }, index) =>
        text === second.labels[index].text && centerPx === second.labels[index].centerPx,
    )
  );
}

/** Path coordinates are integers in tenths of a pixel: Hermes formats fractions far more slowly. */
export const PATH_UNITS_PER_PX = 10;

export const CURVE_WIDTH_PX = 1.5;

/** The advance of one glyph of the monospaced font, as a fraction of the font size. */
export const GLYPH_ADVANCE = 0.6;

export function toPathUnits(lengthPx: number): number {
  return Math.round(lengthPx * PATH_UNITS_PER_PX);
}

/** Converts a `stroke-dasharray` value from pixels to path units. */
export function toPathDashes(dashesPx: string | undefined): number[] | undefined {
  return dashesPx?.split(' ').map(length => toPathUnits(Number(length)));
}

/** Returns the baseline that centres capital letters of `fontSize` on `centerPx`. */
export function getTextBaseline(centerPx: number, fontSize: number): number {
  return centerPx + fontSize * 0.365;
}

interface Rectangle {
  leftPx: number;
  topPx: number;
  widthPx: number;
  heightPx: number;
}

/** Returns an empty path for a rectangle without area. */
export function buildRectanglePath(rectangle: Rectangle, radiusPx = 0): string {
  const left = toPathUnits(rectangle.leftPx);
  const top = toPathUnits(rectangle.topPx);
  const width = toPathUnits(rectangle.widthPx);
  const height = toPathUnits(rectangle.heightPx);
  if (width <= 0 || height <= 0) return '';
  if (radiusPx === 0) return `M${left} ${top}h${width}v${height}h${-width}z`;
  const radius = Math.min(toPathUnits(radiusPx), width >> 1, height >> 1);
  const innerWidth = width - 2 * radius;
  return (
    `M${left} ${top + radius}q0 -${radius} ${radius} -${radius}h${innerWidth}` +
    `q${radius} 0 ${radius} ${radius}v${height - 2 * radius}` +
    `q0 ${radius} -${radius} ${radius}h${-innerWidth}q-${radius} 0 -${radius} -${radius}z`
  );
}

/** Each point is [x, y] in pixels. */
export function buildPolygonPath(points: readonly (readonly [number, number])[]): string {
  return `M${points.map(point => `${toPathUnits(point[0])} ${toPathUnits(point[1])}`).join('L')}z`;
}
