import {
  clamp,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { toViewportPx } from '../../domain/chromatogram/camera';
import type { Viewport } from './useViewport';

export type LayoutX = number | SharedValue<number>;

/**
 * Follows `x` across the viewport and up to `marginPx` beyond its edges. Out there the value is
 * constant, so a style that reads it causes no view update during a pan.
 */
export function useViewportPx(viewport: Viewport, x: LayoutX, marginPx = 0): DerivedValue<number> {
  const { camera } = viewport;
  const { widthPx } = viewport.bounds;
  return useDerivedValue(() => {
    const viewportPx = toViewportPx(typeof x === 'number' ? x : x.get(), camera.get(), widthPx);
    return clamp(viewportPx, -marginPx, widthPx + marginPx);
  });
}
