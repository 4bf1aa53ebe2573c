import {
  clampCamera,
  toLayoutX,
  toViewportPx,
  zoomCamera,
} from '../../../src/domain/chromatogram/camera';

const BOUNDS = { extent: { startX: 0, endX: 1000 }, widthPx: 390 };
const CAMERA = { centerX: 500, zoom: 1 };

test('zooming keeps the focal point fixed', () => {
  const zoomed = zoomCamera(CAMERA, 3, 60, BOUNDS);

  expect(toLayoutX(60, zoomed, 390)).toBeCloseTo(toLayoutX(60, CAMERA, 390));
});

test.each([
  [100, 8],
  [0.01, 0.25],
])('a factor of %d stops at zoom %d', (factor, expectedZoom) => {
  expect(zoomCamera(CAMERA, factor, 60, BOUNDS).zoom).toBe(expectedZoom);
});

test('scrolling stops with a margin before the first base', () => {
  expect(toViewportPx(0, clampCamera({ centerX: -50, zoom: 2 }, BOUNDS), 390)).toBeCloseTo(32);
});

test('a read narrower than the viewport is centred', () => {
  expect(clampCamera(CAMERA, { extent: { startX: 0, endX: 6 }, widthPx: 390 }).centerX).toBe(3);
});
