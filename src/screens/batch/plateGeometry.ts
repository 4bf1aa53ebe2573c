import type { PlateMap } from '../../domain/batches/plateMap';
import type { Well } from '../../domain/batches/wells';
import type { Circle } from './verdictSymbols';

/** The width of the row letters and the height of the column numbers. */
export const LABEL_SIZE_PX = 16;
const WELL_RADIUS_PER_PITCH = 0.43;

export interface PlateGeometry {
  widthPx: number;
  heightPx: number;
  /** The distance between the centres of adjacent wells. */
  pitchPx: number;
}

export function computePlateGeometry(
  { rowCount, columnCount }: PlateMap,
  widthPx: number,
): PlateGeometry {
  const pitchPx = (widthPx - LABEL_SIZE_PX) / columnCount;
  return { widthPx, heightPx: LABEL_SIZE_PX + rowCount * pitchPx, pitchPx };
}

/** Returns the x of a column's centre, or the y of a row's. */
export function getCenterPx({ pitchPx }: PlateGeometry, index: number): number {
  return LABEL_SIZE_PX + (index + 0.5) * pitchPx;
}

export function getWellCircle(geometry: PlateGeometry, { rowIndex, columnIndex }: Well): Circle {
  return {
    x: getCenterPx(geometry, columnIndex),
    y: getCenterPx(geometry, rowIndex),
    radius: geometry.pitchPx * WELL_RADIUS_PER_PITCH,
  };
}

/** Wells are smaller than a fingertip, so a tap selects the nearest of `wells`, which must not be empty. */
export function findNearestWell(
  geometry: PlateGeometry,
  wells: readonly Well[],
  point: { x: number; y: number },
): Well {
  const getDistance = (well: Well) => {
    const { x, y } = getWellCircle(geometry, well);
    return Math.hypot(x - point.x, y - point.y);
  };
  return wells.reduce((nearest, well) =>
    getDistance(well) < getDistance(nearest) ? well : nearest,
  );
}
