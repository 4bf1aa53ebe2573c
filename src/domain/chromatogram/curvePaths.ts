import { PATH_UNITS_PER_PX } from './shapes';

// These loops use `+`: on Hermes a template literal is a function call.

/** Points further apart than this are joined by cubic segments, because corners would show. */
const SMOOTHING_DISTANCE_PX = 3;

/** Returns a function that builds path data through `pointXs`, which the four channels share. */
export function createPathBuilder(
  pointXs: readonly number[],
): (pointYs: readonly number[]) => string {
  const lastIndex = pointXs.length - 1;
  const meanDistancePx = Math.abs(pointXs[lastIndex] - pointXs[0]) / lastIndex / PATH_UNITS_PER_PX;
  if (meanDistancePx > SMOOTHING_DISTANCE_PX) return pointYs => buildSmoothPath(pointXs, pointYs);
  const commandPrefixes = pointXs.map((x, index) => (index === 0 ? 'M' : 'L') + x + ' ');
  return pointYs => buildPolylinePath(commandPrefixes, pointYs);
}

/** Omits the inner points of horizontal runs, which make up much of a channel. */
function buildPolylinePath(commandPrefixes: readonly string[], pointYs: readonly number[]): string {
  const pointCount = pointYs.length;
  let path = commandPrefixes[0] + pointYs[0];
  for (let index = 1; index < pointCount; index++) {
    const y = pointYs[index];
    if (y !== pointYs[index - 1] || y !== pointYs[index + 1]) path += commandPrefixes[index] + y;
  }
  return path;
}

/** A monotone cubic spline (Fritsch-Butland tangents): it adds no peak that the samples lack. */
function buildSmoothPath(pointXs: readonly number[], pointYs: readonly number[]): string {
  let path = 'M' + pointXs[0] + ' ' + pointYs[0];
  for (let index = 1; index < pointYs.length; index++) {
    const x = pointXs[index];
    const y = pointYs[index];
    const rise = y - pointYs[index - 1];
    const nextRise = index + 1 < pointYs.length ? pointYs[index + 1] - y : rise;
    const tangent = rise * nextRise > 0 ? (2 * rise * nextRise) / (rise + nextRise) : 0;
    const controlX = x - (((x - pointXs[index - 1]) / 3) | 0);
    const controlY = y - ((tangent / 3) | 0);
    path += 'S' + controlX + ' ' + controlY + ' ' + x + ' ' + y;
  }
  return path;
}
