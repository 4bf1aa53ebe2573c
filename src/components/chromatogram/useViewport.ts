import { useCallback, useMemo, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { clampCamera, type Camera, type ViewportBounds } from '../../domain/chromatogram/camera';
import type { Span } from '../../domain/chromatogram/chromatogramLayout';
import { isWithinOverscan, needsRedraw } from '../../domain/chromatogram/tiles';
import { createCameraStore, type CameraStore } from './cameraStore';

const SCROLL_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** A worklet must capture single fields of this object, so that the rest is not copied to it. */
export interface Viewport {
  bounds: ViewportBounds;
  /** Gestures write these two. `centerX` can be out of bounds after a rotation. */
  centerX: SharedValue<number>;
  zoom: SharedValue<number>;
  /** What is on the screen in the current frame. */
  camera: DerivedValue<Camera>;
  drawnCamera: CameraStore;
  /** A worklet. Has the tiles redrawn for the current camera. */
  requestRedraw(): void;
  /** Reads the camera from the JS thread. Not for use during a render. */
  getCamera(): Camera;
  /** Draws the tiles for `camera` first and then moves there, so no blank tile shows. */
  jumpTo(camera: Camera): void;
  /** Centres `x`, with an animation when it is near. */
  scrollTo(x: number): void;
}

/** Holds the camera on the UI thread, and tells the JS thread when the tiles must follow. */
export function useViewport(
  { startX, endX }: Span,
  widthPx: number,
  getInitialCamera: () => Camera,
): Viewport {
  const bounds = useMemo(() => ({ extent: { startX, endX }, widthPx }), [startX, endX, widthPx]);
  const [initialCamera] = useState(() => clampCamera(getInitialCamera(), bounds));
  const [drawnCamera] = useState(() => createCameraStore(initialCamera));
  const centerX = useSharedValue(initialCamera.centerX);
  const zoom = useSharedValue(initialCamera.zoom);
  const lastRequest = useSharedValue({ camera: initialCamera, generation: 0 });
  const camera = useDerivedValue(() =>
    clampCamera({ centerX: centerX.get(), zoom: zoom.get() }, bounds),
  );

  const getCamera = useCallback(() => {
    'worklet';
    return clampCamera({ centerX: centerX.get(), zoom: zoom.get() }, bounds);
  }, [bounds, centerX, zoom]);

  const { followCamera } = drawnCamera;
  const requestRedraw = useCallback(() => {
    'worklet';
    const request = { camera: getCamera(), generation: lastRequest.get().generation };
    lastRequest.set(request);
    scheduleOnRN(followCamera, request.camera, request.generation);
  }, [followCamera, getCamera, lastRequest]);

  useAnimatedReaction(
    () => camera.get(),
    currentCamera => {
      if (needsRedraw(currentCamera, lastRequest.get().camera)) requestRedraw();
    },
  );

  return useMemo(() => {
    function jumpTo(target: Camera) {
      const generation = drawnCamera.jumpToCamera(target);
      scheduleOnUI(() => {
        'worklet';
        lastRequest.set({ camera: target, generation });
        centerX.set(target.centerX);
        zoom.set(target.zoom);
      });
    }

    function scrollTo(x: number) {
      const currentCamera = getCamera();
      const target = clampCamera({ centerX: x, zoom: currentCamera.zoom }, bounds);
      if (isWithinOverscan(target.centerX, currentCamera))
        centerX.set(withTiming(target.centerX, SCROLL_TIMING));
      else jumpTo(target);
    }

    return {
      bounds,
      centerX,
      zoom,
      camera,
      drawnCamera,
      requestRedraw,
      getCamera,
      jumpTo,
      scrollTo,
    };
  }, [bounds, centerX, zoom, camera, drawnCamera, requestRedraw, getCamera, lastRequest]);
}
