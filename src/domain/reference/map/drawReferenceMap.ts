import type { Reference } from '../reference';
import { drawCircularMap } from './drawCircularMap';
import { drawLinearMap } from './drawLinearMap';
import type { MapDrawing } from './mapDrawing';

export function drawReferenceMap(reference: Reference, widthPx: number): MapDrawing {
  if (reference.circular) return drawCircularMap(reference, widthPx);
  const viewRange = { start: 0, end: reference.sequence.length };
  return drawLinearMap(reference.features, { viewRange, widthPx });
}
