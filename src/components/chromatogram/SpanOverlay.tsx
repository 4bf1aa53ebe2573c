import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { toViewportPx } from '../../domain/chromatogram/camera';
import type { Viewport } from './useViewport';

type Edge = number | SharedValue<number>;

interface SpanOverlayProps {
  viewport: Viewport;
  startX: Edge;
  endX: Edge;
  /** The colour, and the vertical position when it is not the full height. */
  style: ViewStyle;
  testID: string;
}

function readEdge(edge: Edge): number {
  'worklet';
  return typeof edge === 'number' ? edge : edge.get();
}

/** Tints a span of the layout. It moves by transform alone, without a layout pass or a redraw. */
export function SpanOverlay({ viewport, startX, endX, style, testID }: SpanOverlayProps) {
  const { camera } = viewport;
  const { widthPx } = viewport.bounds;
  const spanStyle = useAnimatedStyle(() => {
    const leftPx = clamp(toViewportPx(readEdge(startX), camera.get(), widthPx), 0, widthPx);
    const rightPx = clamp(toViewportPx(readEdge(endX), camera.get(), widthPx), 0, widthPx);
    // Android cannot decompose a zero scale, so an empty span is moved out of view instead.
    const isEmpty = rightPx - leftPx < 0.5;
    return {
      transform: [
        { translateX: isEmpty ? widthPx : leftPx },
        { scaleX: isEmpty ? 1 : (rightPx - leftPx) / widthPx },
      ],
    };
  });
  return <Animated.View testID={testID} style={[styles.overlay, style, spanStyle]} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
});
