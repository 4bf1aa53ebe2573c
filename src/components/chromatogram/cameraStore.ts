import type { Camera } from '../../domain/chromatogram/camera';

/** The camera for which tiles are drawn. Only its subscribers render again while the user pans. */
export interface CameraStore {
  getSnapshot(): Camera;
  subscribe(listener: () => void): () => void;
  /** Publishes a camera chosen on the JS thread and returns the new generation. */
  jumpToCamera(camera: Camera): number;
  /** Publishes a camera from the UI thread, unless a later jump has superseded its `generation`. */
  followCamera(camera: Camera, generation: number): void;
}

export function createCameraStore(initialCamera: Camera): CameraStore {
  const listeners = new Set<() => void>();
  let currentCamera = initialCamera;
  let currentGeneration = 0;

  function publishCamera(camera: Camera) {
    currentCamera = camera;
    listeners.forEach(notifyListener => notifyListener());
  }

  return {
    getSnapshot: () => currentCamera,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    jumpToCamera(camera) {
      currentGeneration++;
      publishCamera(camera);
      return currentGeneration;
    },
    followCamera(camera, generation) {
      if (generation === currentGeneration) publishCamera(camera);
    },
  };
}
