import { memo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clampCamera, getPxPerUnit, toViewportPx } from '../../domain/chromatogram/camera';
import {
  drawChromatogram,
  type ChromatogramScene,
} from '../../domain/chromatogram/drawChromatogram';
import { getTileSpan, listTileIndexes, TILE_WIDTH_PX } from '../../domain/chromatogram/tiles';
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
  const drawn = clampCamera(
    useSyncExternalStore(drawnCamera.subscribe, drawnCamera.getSnapshot),
    bounds,
  );
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: toViewportPx(0, camera.get(), widthPx) },
      { scaleX: camera.get().zoom },
    ],
  }));

  const tileIndexes = listTileIndexes(drawn, widthPx);
  // A tile that leaves one side is reused on the other, so panning creates and moves no view.
  const getSlot = (tileIndex: number) =>
    tileIndex - Math.floor(tileIndex / tileIndexes.length) * tileIndexes.length;
  tileIndexes.sort((first, second) => getSlot(first) - getSlot(second));
  return (
    <Animated.View testID="tile-layer" style={[styles.layer, cameraStyle]}>
      <View collapsable={false} style={[styles.layer, { transform: [{ scaleX: 1 / drawn.zoom }] }]}>
        {tileIndexes.map((tileIndex, slot) => (
          <Tile key={slot} scene={scene} tileIndex={tileIndex} zoom={drawn.zoom} />
        ))}
      </View>
    </Animated.View>
  );
});

interface TileProps {
  scene: ChromatogramScene;
  tileIndex: number;
  zoom: number;
}

const Tile = memo(function Tile({ scene, tileIndex, zoom }: TileProps) {
  const shapes = drawChromatogram(scene, getTileSpan(tileIndex, zoom), getPxPerUnit(zoom));
  return (
    <View testID="tile" style={[styles.tile, { left: tileIndex * TILE_WIDTH_PX }]}>
      <ShapeCanvas shapes={shapes} widthPx={TILE_WIDTH_PX} heightPx={scene.rows.heightPx} />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left', pointerEvents: 'none' },
  tile: { position: 'absolute', top: 0, width: TILE_WIDTH_PX },
});
