import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Viewport } from './useViewport';
import { useViewportPx, type LayoutX } from './useViewportPx';

interface SpanOverlayProps {
  viewport: Viewport;
  startX: LayoutX;
  endX: LayoutX;
  /** The colour, and the vertical position when it is not the full height. */
  style: ViewStyle;
  testID: string;
}

/** Tints a span of the layout. It moves by transform alone, without a layout pass or a redraw. */
export function SpanOverlay({ viewport, startX, endX, style, testID }: SpanOverlayProps) {
  const startPx = useViewportPx(viewport, startX);
  const endPx = useViewportPx(viewport, endX);
  const { widthPx } = viewport.bounds;
  const spanStyle = useAnimatedStyle(() => {
    const spanWidthPx = endPx.get() - startPx.get();
    // Android cannot decompose a zero scale, so an empty span is moved out of view instead.
    const isEmpty = spanWidthPx < 0.5;
    return {
      transform: [
        { translateX: isEmpty ? widthPx : startPx.get() },
        { scaleX: isEmpty ? 1 : spanWidthPx / widthPx },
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
