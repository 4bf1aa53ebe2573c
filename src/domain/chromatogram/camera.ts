import { clamp } from '../math/clamp';
import type { Span } from './chromatogramLayout';

// The Babel plugin turns each worklet into a constant, so one must be defined before its callers.

export const MINIMUM_ZOOM = 0.25;
export const MAXIMUM_ZOOM = 8;

/** The width of one layout unit at zoom 1. */
const BASE_PX_PER_UNIT = 20;

/** Keeps the first and last bases, and their trim handles, clear of the screen's edges. */
const END_MARGIN_PX = 32;

/** The part of a layout that a viewport shows. It is independent of the viewport's width. */
export interface Camera {
  centerX: number;
  zoom: number;
}

export interface ViewportBounds {
  extent: Span;
  widthPx: number;
}

export function getPxPerUnit(zoom: number): number {
  'worklet';
  return BASE_PX_PER_UNIT * zoom;
}

export function toViewportPx(x: number, camera: Camera, widthPx: number): number {
  'worklet';
  return widthPx / 2 + (x - camera.centerX) * getPxPerUnit(camera.zoom);
}

export function toLayoutX(viewportPx: number, camera: Camera, widthPx: number): number {
  'worklet';
  return camera.centerX + (viewportPx - widthPx / 2) / getPxPerUnit(camera.zoom);
}

export function getVisibleSpan(camera: Camera, widthPx: number): Span {
  'worklet';
  return { startX: toLayoutX(0, camera, widthPx), endX: toLayoutX(widthPx, camera, widthPx) };
}

/** Returns the least and greatest `centerX`. A read narrower than the viewport is centred. */
export function getCenterLimits(
  zoom: number,
  { extent, widthPx }: ViewportBounds,
): [number, number] {
  'worklet';
  const inset = (widthPx / 2 - END_MARGIN_PX) / getPxPerUnit(zoom);
  const middleX = (extent.startX + extent.endX) / 2;
  return [Math.min(middleX, extent.startX + inset), Math.max(middleX, extent.endX - inset)];
}

export function clampCamera({ centerX, zoom }: Camera, bounds: ViewportBounds): Camera {
  'worklet';
  const limits = getCenterLimits(zoom, bounds);
  return { centerX: clamp(centerX, limits[0], limits[1]), zoom };
}

/** Multiplies the zoom by `factor` and keeps the point at `focalPx` where it is. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPx: number,
  bounds: ViewportBounds,
): Camera {
  'worklet';
  const zoom = clamp(camera.zoom * factor, MINIMUM_ZOOM, MAXIMUM_ZOOM);
  const focalX = toLayoutX(focalPx, camera, bounds.widthPx);
  const centerX = focalX + ((camera.centerX - focalX) * camera.zoom) / zoom;
  return clampCamera({ centerX, zoom }, bounds);
}
