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

const FRAME_SECONDS = 1 / 60;
/** After a shorter rest Chromium assumes a fling, and suppresses the next tap. */
const REST_SECONDS = 0.12;

/** Moves each finger along a straight line, one step a frame, with real touch events. */
async function moveFingers(
  page: Page,
  paths: readonly { from: Point; to: Point }[],
  { moveCount = 12, holdMs = 0, isFling = false }: TouchOptions = {},
) {
  const session = await page.context().newCDPSession(page);
  const listTouchPoints = (progress: number) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: listTouchPoints(0),
  });
  if (holdMs > 0) await page.waitForTimeout(holdMs);
  // Explicit timestamps make the fingers' velocity independent of the machine's load.
  let timestamp = Date.now() / 1000;
  for (let step = 1; step <= moveCount; step++) {
    timestamp += FRAME_SECONDS;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: listTouchPoints(step / moveCount),
      timestamp,
    });
  }
  if (!isFling) {
    await page.waitForTimeout(REST_SECONDS * 1000);
    timestamp += REST_SECONDS;
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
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

/** Chromium treats the first touch after a fling as stopping it, and sends no click for it. */
export function stopFling(page: Page, point: Point) {
  return dragHorizontally(page, point, 20, { moveCount: 2 });
}

/** Changes the distance between two fingers from `startGapPx` to `endGapPx`, about `center`. */
export function pinchAt(page: Page, center: Point, startGapPx: number, endGapPx: number) {
  const paths = [-0.5, 0.5].map(side => ({
    from: { x: center.x + side * startGapPx, y: center.y },
    to: { x: center.x + side * endGapPx, y: center.y },
  }));
  return moveFingers(page, paths, { moveCount: 24 });
}
