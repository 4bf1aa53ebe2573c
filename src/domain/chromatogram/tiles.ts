import { getPxPerUnit, toViewportPx, type Camera } from './camera';
import type { Span } from './chromatogramLayout';

/** Narrower than any phone, and a whole number of device pixels at the usual screen densities. */
export const TILE_WIDTH_PX = 256;

/** Tiles beyond each edge of the viewport, which a fling can enter before the next redraw. */
const OVERSCAN_TILE_COUNT = 2;
const REDRAW_DISTANCE_PX = TILE_WIDTH_PX / 2;
/** How far a pinch may stretch the tiles, and with them the letters, before they are redrawn. */
const REDRAW_ZOOM_RATIO = 1.25;

/**
 * Returns a run of tile indexes whose length depends on `widthPx` alone. The array is a ring buffer:
 * a tile retains its slot while the camera pans, so only the tile that enters must be drawn.
 */
export function listTileIndexes(camera: Camera, widthPx: number): number[] {
  const tileCount = Math.ceil(widthPx / TILE_WIDTH_PX) + 1 + 2 * OVERSCAN_TILE_COUNT;
  const centerTile = (camera.centerX * getPxPerUnit(camera.zoom)) / TILE_WIDTH_PX;
  const firstIndex = Math.round(centerTile - tileCount / 2);
  return Array.from(
    { length: tileCount },
    (_, slot) => slot + Math.ceil((firstIndex - slot) / tileCount) * tileCount,
  );
}

/** True when the tile is in view, or can come into view before `needsRedraw` is true. */
export function isTileNearViewport(tileIndex: number, camera: Camera, widthPx: number): boolean {
  const leftPx = toViewportPx(getTileSpan(tileIndex, camera.zoom).startX, camera, widthPx);
  return leftPx + TILE_WIDTH_PX > -REDRAW_DISTANCE_PX && leftPx < widthPx + REDRAW_DISTANCE_PX;
}

export function getTileSpan(tileIndex: number, zoom: number): Span {
  const tileWidth = TILE_WIDTH_PX / getPxPerUnit(zoom);
  return { startX: tileIndex * tileWidth, endX: (tileIndex + 1) * tileWidth };
}

/** True when `camera` has moved so far from `drawnCamera` that the tiles must follow. */
export function needsRedraw(camera: Camera, drawnCamera: Camera): boolean {
  'worklet';
  const zoomRatio = Math.max(camera.zoom / drawnCamera.zoom, drawnCamera.zoom / camera.zoom);
  const distancePx = Math.abs(camera.centerX - drawnCamera.centerX) * getPxPerUnit(camera.zoom);
  return zoomRatio > REDRAW_ZOOM_RATIO || distancePx > REDRAW_DISTANCE_PX;
}

/** True when the tiles drawn for `camera` already reach as far as `centerX`. */
export function isWithinOverscan(centerX: number, camera: Camera): boolean {
  const distancePx = Math.abs(centerX - camera.centerX) * getPxPerUnit(camera.zoom);
  return distancePx <= OVERSCAN_TILE_COUNT * TILE_WIDTH_PX - REDRAW_DISTANCE_PX;
}
