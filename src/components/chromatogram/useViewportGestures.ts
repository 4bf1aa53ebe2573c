import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  ReduceMotion,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getCenterLimits,
  getPxPerUnit,
  toLayoutX,
  zoomCamera,
} from '../../domain/chromatogram/camera';
import type { Viewport } from './useViewport';

const TOUCH_SLOP_PX = 8;
const LONG_PRESS_MS = 400;
/** In pixels a second. A faster fling could leave the drawn tiles before the next redraw. */
const MAXIMUM_FLING_VELOCITY = 5000;
/** A touch within this time of a fling's start stops it. After it, the motion is imperceptible. */
const VISIBLE_FLING_MS = 800;
const MINIMUM_FLING_VELOCITY = 100;

/** Both callbacks run on the JS thread and receive layout x coordinates. */
export interface ViewportGestureHandlers {
  onTap(x: number): void;
  onDragSelect(anchorX: number, headX: number): void;
}

/** Pan with momentum and pinch about the fingers, on the UI thread; tap; and hold to select. */
export function useViewportGestures(
  viewport: Viewport,
  { onTap, onDragSelect }: ViewportGestureHandlers,
) {
  const { bounds, centerX, zoom, getCamera, requestRedraw } = viewport;
  const flingEndTime = useSharedValue(0);
  const hasStoppedFling = useSharedValue(false);
  const selectionAnchorX = useSharedValue(0);

  const pan = usePanGesture({
    minDistance: TOUCH_SLOP_PX,
    averageTouches: true,
    onBegin: () => {
      hasStoppedFling.set(Date.now() < flingEndTime.get());
      flingEndTime.set(0);
      cancelAnimation(centerX);
    },
    onUpdate: event => {
      centerX.set(getCamera().centerX - event.changeX / getPxPerUnit(zoom.get()));
    },
    onDeactivate: event => {
      if (event.canceled || Math.abs(event.velocityX) < MINIMUM_FLING_VELOCITY) return;
      const decay = {
        // withDecay stops below one velocity unit a second, so the velocity stays in pixels.
        velocity: clamp(-event.velocityX, -MAXIMUM_FLING_VELOCITY, MAXIMUM_FLING_VELOCITY),
        velocityFactor: 1 / getPxPerUnit(zoom.get()),
        clamp: getCenterLimits(zoom.get(), bounds),
        // The platforms' own scroll views also keep their momentum under Reduce Motion.
        reduceMotion: ReduceMotion.Never,
      };
      flingEndTime.set(Date.now() + VISIBLE_FLING_MS);
      centerX.set(withDecay(decay, () => flingEndTime.set(0)));
    },
  });

  const pinch = usePinchGesture({
    testID: 'chromatogram-pinch',
    onUpdate: event => {
      const zoomedCamera = zoomCamera(getCamera(), event.scaleChange, event.focalX, bounds);
      centerX.set(zoomedCamera.centerX);
      zoom.set(zoomedCamera.zoom);
    },
    onDeactivate: () => requestRedraw(),
  });

  const selection = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onActivate: event => {
      const x = toLayoutX(event.x, getCamera(), bounds.widthPx);
      selectionAnchorX.set(x);
      scheduleOnRN(onDragSelect, x, x);
    },
    onUpdate: event => {
      scheduleOnRN(
        onDragSelect,
        selectionAnchorX.get(),
        toLayoutX(event.x, getCamera(), bounds.widthPx),
      );
    },
  });

  const tap = useTapGesture({
    maxDistance: TOUCH_SLOP_PX,
    onActivate: event => {
      if (!hasStoppedFling.get())
        scheduleOnRN(onTap, toLayoutX(event.x, getCamera(), bounds.widthPx));
    },
  });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch), selection, tap);
}
