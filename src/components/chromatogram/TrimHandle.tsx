import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPxPerUnit } from '../../domain/chromatogram/camera';
import { useTheme } from '../theme/theme';
import { MINIMUM_TOUCH_SIZE } from '../theme/tokens';
import { buildAdjustableProps, type Adjustable } from './buildAdjustableProps';
import type { Viewport } from './useViewport';
import { useViewportPx } from './useViewportPx';

const LINE_WIDTH = 2;
const TARGET_HEIGHT = 64;
const PRESSED_SCALE = 1.35;

interface TrimHandleProps extends Adjustable {
  viewport: Viewport;
  /** The handle's layout x, which a drag changes. */
  x: SharedValue<number>;
  minimumX: number;
  maximumX: number;
  centerYPx: number;
  onDrop(x: number): void;
}

export function TrimHandle({
  viewport,
  x,
  minimumX,
  maximumX,
  centerYPx,
  onDrop,
  ...adjustable
}: TrimHandleProps) {
  const fillStyle = { backgroundColor: useTheme().colors.accent };
  const { camera } = viewport;
  const isPressed = useSharedValue(false);
  const dragStart = useSharedValue({ x: 0, absolutePx: 0 });

  // The handle moves with the finger, so only window coordinates give the distance dragged.
  const drag = usePanGesture({
    minDistance: 2,
    onBegin: event => {
      isPressed.set(true);
      dragStart.set({ x: x.get(), absolutePx: event.absoluteX });
    },
    onUpdate: event => {
      const start = dragStart.get();
      const distance = (event.absoluteX - start.absolutePx) / getPxPerUnit(camera.get().zoom);
      x.set(clamp(start.x + distance, minimumX, maximumX));
    },
    onDeactivate: event => {
      if (event.canceled) x.set(dragStart.get().x);
      else scheduleOnRN(onDrop, x.get());
    },
    onFinalize: () => isPressed.set(false),
  });

  const centerPx = useViewportPx(viewport, x, MINIMUM_TOUCH_SIZE);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: centerPx.get() }] }));
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isPressed.get() ? PRESSED_SCALE : 1 }],
  }));

  // The native detector takes its child's untransformed frame, so it must be inside the moving view.
  return (
    <>
      <Animated.View style={[styles.line, fillStyle, positionStyle]} />
      <Animated.View style={[styles.handle, { top: centerYPx - TARGET_HEIGHT / 2 }, positionStyle]}>
        <GestureDetector gesture={drag}>
          <View {...buildAdjustableProps(adjustable)} style={styles.target}>
            <Animated.View style={[styles.thumb, fillStyle, pressStyle]} />
          </View>
        </GestureDetector>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', left: -MINIMUM_TOUCH_SIZE / 2, width: MINIMUM_TOUCH_SIZE },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -LINE_WIDTH / 2,
    width: LINE_WIDTH,
    pointerEvents: 'none',
  },
  target: { height: TARGET_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  thumb: { width: 12, height: 40, borderRadius: 6 },
});
