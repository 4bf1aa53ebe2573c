import type { Page } from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

interface TouchOptions {
  moveCount?: number;
  /** How long the fingers rest before they move. */
  holdMs?: number;
  /** False rests the fingers before they lift, so that the gesture ends without velocity. */
  isFling?: boolean;
}

const REST_FRAME_COUNT = 8;

/** Moves each finger along a straight line, one step a frame, with real touch events. */
export async function moveFingers(
  page: Page,
  paths: readonly { from: Point; to: Point }[],
  { moveCount = 12, holdMs = 0, isFling = false }: TouchOptions = {},
) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove', progress: number, offsetY = 0) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress + offsetY,
      })),
    });

  await sendTouch('touchStart', 0);
  if (holdMs > 0) await page.waitForTimeout(holdMs);
  for (let step = 1; step <= moveCount; step++) await sendTouch('touchMove', step / moveCount);
  // Chromium drops a move to the same point, so a resting finger alternates by one pixel.
  for (let step = 1; !isFling && step <= REST_FRAME_COUNT; step++)
    await sendTouch('touchMove', 1, step % 2);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function dragHorizontally(
  page: Page,
  from: Point,
  distancePx: number,
  options?: TouchOptions,
) {
  return moveFingers(page, [{ from, to: { x: from.x + distancePx, y: from.y } }], options);
}

/** Changes the distance between two fingers from `startGapPx` to `endGapPx`, about `center`. */
export function pinchAt(page: Page, center: Point, startGapPx: number, endGapPx: number) {
  const paths = [-0.5, 0.5].map(side => ({
    from: { x: center.x + side * startGapPx, y: center.y },
    to: { x: center.x + side * endGapPx, y: center.y },
  }));
  return moveFingers(page, paths, { moveCount: 24 });
}
