import { createCameraStore } from '../../../src/components/chromatogram/cameraStore';

test('a camera from the UI thread is published', () => {
  const store = createCameraStore({ centerX: 0, zoom: 1 });
  const generation = store.jumpToCamera({ centerX: 500, zoom: 1 });

  store.followCamera({ centerX: 510, zoom: 2 }, generation);

  expect(store.getSnapshot()).toEqual({ centerX: 510, zoom: 2 });
});

test('a camera that was sent before a jump does not undo the jump', () => {
  const store = createCameraStore({ centerX: 0, zoom: 1 });
  store.jumpToCamera({ centerX: 500, zoom: 1 });

  store.followCamera({ centerX: 10, zoom: 1 }, 0);

  expect(store.getSnapshot().centerX).toBe(500);
});
