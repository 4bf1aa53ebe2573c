import type { VerdictKind } from '../../domain/verdicts/readVerdict';

export interface Circle {
  x: number;
  y: number;
  radius: number;
}

type Stroke = [x1: number, y1: number, x2: number, y2: number];

/**
 * Each verdict has its own symbol, so the plate is readable without colour: a tick, a dash, two
 * bars, a downward arrow and a cross. Coordinates are in units of the well's radius.
 */
const STROKES_BY_VERDICT: Record<VerdictKind, Stroke[]> = {
  good: [
    [-0.32, 0.02, -0.1, 0.24],
    [-0.1, 0.24, 0.32, -0.22],
  ],
  short: [[-0.45, 0, 0.45, 0]],
  mixed: [
    [-0.22, -0.42, -0.22, 0.42],
    [0.22, -0.42, 0.22, 0.42],
  ],
  weak: [
    [0, -0.48, 0, 0.48],
    [-0.4, 0.08, 0, 0.48],
    [0.4, 0.08, 0, 0.48],
  ],
  noSignal: [
    [-0.36, -0.36, 0.36, 0.36],
    [-0.36, 0.36, 0.36, -0.36],
  ],
};

export function buildSymbolPath(verdict: VerdictKind, { x, y, radius }: Circle): string {
  const formatPoint = (offsetX: number, offsetY: number) =>
    `${(x + offsetX * radius).toFixed(1)} ${(y + offsetY * radius).toFixed(1)}`;
  return STROKES_BY_VERDICT[verdict]
    .map(([x1, y1, x2, y2]) => `M${formatPoint(x1, y1)}L${formatPoint(x2, y2)}`)
    .join('');
}

export function buildCirclePath({ x, y, radius }: Circle): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
