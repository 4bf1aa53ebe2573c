import { memo, useDeferredValue, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clampCamera, getPxPerUnit, toViewportPx } from '../../domain/chromatogram/camera';
import {
  drawChromatogram,
  type ChromatogramScene,
} from '../../domain/chromatogram/drawChromatogram';
import {
  getTileSpan,
  isTileNearViewport,
  listTileIndexes,
  TILE_WIDTH_PX,
} from '../../domain/chromatogram/tiles';
import { ShapeCanvas } from './ShapeCanvas';
import type { Viewport } from './useViewport';

interface TileLayerProps {
  scene: ChromatogramScene;
  viewport: Viewport;
}

/**
 * The UI thread scales the outer view by the current zoom. React scales the inner one by the
 * inverse of the drawn zoom, in the same commit as the tiles, so a redraw never shifts the picture.
 */
export const TileLayer = memo(function TileLayer({ scene, viewport }: TileLayerProps) {
  const { camera, drawnCamera, bounds } = viewport;
  const { widthPx } = bounds;
  const tileCamera = clampCamera(
    useSyncExternalStore(drawnCamera.subscribe, drawnCamera.getSnapshot),
    bounds,
  );
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: toViewportPx(0, camera.get(), widthPx) },
      { scaleX: camera.get().zoom },
    ],
  }));

  // A new scene or zoom invalidates every tile. Those out of view follow in a background render.
  const deferredScene = useDeferredValue<ChromatogramScene | null>(scene, null);
  const deferredZoom = useDeferredValue(tileCamera.zoom);
  const isUrgentRender = deferredScene !== scene || deferredZoom !== tileCamera.zoom;

  return (
    <Animated.View aria-hidden testID="tile-layer" style={[styles.layer, cameraStyle]}>
      <View
        collapsable={false}
        style={[styles.layer, { transform: [{ scaleX: 1 / tileCamera.zoom }] }]}
      >
        {listTileIndexes(tileCamera, widthPx).map((tileIndex, slot) => (
          <Tile
            key={slot}
            scene={scene}
            tileIndex={tileIndex}
            zoom={tileCamera.zoom}
            isDeferred={isUrgentRender && !isTileNearViewport(tileIndex, tileCamera, widthPx)}
          />
        ))}
      </View>
    </Animated.View>
  );
});

interface TileProps {
  scene: ChromatogramScene;
  tileIndex: number;
  zoom: number;
  /** A deferred tile is hidden, and retains its previous nodes instead of drawing. */
  isDeferred: boolean;
}

const Tile = memo(function Tile(props: TileProps) {
  const style = { left: props.tileIndex * TILE_WIDTH_PX, opacity: props.isDeferred ? 0 : 1 };
  return (
    <View testID="tile" style={[styles.tile, style]}>
      <MemoizedTileCanvas {...props} />
    </View>
  );
});

const MemoizedTileCanvas = memo(TileCanvas, (_previous, next) => next.isDeferred);

function TileCanvas({ scene, tileIndex, zoom, isDeferred }: TileProps) {
  if (isDeferred) return null;
  const shapes = drawChromatogram(scene, getTileSpan(tileIndex, zoom), getPxPerUnit(zoom));
  return <ShapeCanvas shapes={shapes} widthPx={TILE_WIDTH_PX} heightPx={scene.rows.heightPx} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left', pointerEvents: 'none' },
  tile: { position: 'absolute', top: 0, width: TILE_WIDTH_PX },
});
