import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { ShapeCanvas } from '../../components/chromatogram/ShapeCanvas';
import { useMeasuredLength } from '../../components/useMeasuredLength';
import type { MapDrawing } from '../../domain/reference/map/mapDrawing';

const TOUCH_SLOP_PX = 8;

interface MapCanvasProps {
  /** The accessible name. */
  label: string;
  /** Must keep its identity between renders. */
  drawMap: (widthPx: number) => MapDrawing;
  /** Receives the tap's distance from the left edge as a fraction of the width. */
  onTap?: (fraction: number) => void;
}

/** Draws a map across its parent's width. */
export function MapCanvas({ label, drawMap, onTap }: MapCanvasProps) {
  const [widthPx, measureProps] = useMeasuredLength('width');
  const drawing = useMemo(() => (widthPx > 0 ? drawMap(widthPx) : null), [drawMap, widthPx]);
  const tap = useTapGesture({
    enabled: onTap !== undefined,
    runOnJS: true,
    maxDistance: TOUCH_SLOP_PX,
    onActivate: event => onTap?.(event.x / widthPx),
  });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        {...measureProps}
        style={{ height: drawing?.heightPx }}
      >
        <View style={styles.drawing}>
          {drawing && <ShapeCanvas {...drawing} widthPx={widthPx} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
