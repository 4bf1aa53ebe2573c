import { useLayoutEffect, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN_WIDTH_PX } from '../../../domain/cloneCheck/drawStackReference';
import type { ReadStack } from '../../../domain/cloneCheck/readStack';

/** With its two overlap columns a tile is 308 px wide, which fits the narrowest phone. */
export const TILE_COLUMN_COUNT = 12;
export const TILE_WIDTH_PX = TILE_COLUMN_COUNT * COLUMN_WIDTH_PX;
const TOUCH_SLOP_PX = 10;
/** In pixels a second. A faster fling would outrun the drawn tiles. */
const MAXIMUM_FLING_VELOCITY = 2500;

/** What every row needs in order to scroll with the others. */
export interface StackViewport {
  focusColumn: number;
  /** The distance from the focus column to the middle of the screen. */
  offsetPx: SharedValue<number>;
  /** The first column of each tile to draw. */
  tileStarts: readonly number[];
}

/** One horizontal position for all the rows of `stack`, moved on the UI thread. */
export function useStackScroll({ focusColumn, referenceIndexes }: ReadStack, widthPx: number) {
  const offsetPx = useSharedValue(0);
  const [middleTile, setMiddleTile] = useState(0);
  const minimumOffset = -focusColumn * COLUMN_WIDTH_PX;
  const maximumOffset = (referenceIndexes.length - 1 - focusColumn) * COLUMN_WIDTH_PX;

  const focusIndex = referenceIndexes[focusColumn];
  useLayoutEffect(() => offsetPx.set(0), [offsetPx, focusIndex]);
  useAnimatedReaction(
    () => Math.round(offsetPx.get() / TILE_WIDTH_PX),
    (tile, previousTile) => {
      if (tile !== previousTile) scheduleOnRN(setMiddleTile, tile);
    },
  );

  const pan = usePanGesture({
    activeOffsetX: [-TOUCH_SLOP_PX, TOUCH_SLOP_PX],
    failOffsetY: [-TOUCH_SLOP_PX, TOUCH_SLOP_PX],
    onBegin: () => cancelAnimation(offsetPx),
    onUpdate: event =>
      offsetPx.set(clamp(offsetPx.get() - event.changeX, minimumOffset, maximumOffset)),
    onDeactivate: event => {
      const velocity = clamp(-event.velocityX, -MAXIMUM_FLING_VELOCITY, MAXIMUM_FLING_VELOCITY);
      offsetPx.set(withDecay({ velocity, clamp: [minimumOffset, maximumOffset] }));
    },
  });

  const sideTileCount = Math.ceil(widthPx / 2 / TILE_WIDTH_PX + 0.25);
  const tileStarts = Array.from(
    { length: 2 * sideTileCount + 1 },
    (_, index) => focusColumn + (middleTile + index - sideTileCount - 0.5) * TILE_COLUMN_COUNT,
  );
  const viewport: StackViewport = { focusColumn, offsetPx, tileStarts };
  const scrollBy = (distancePx: number) =>
    offsetPx.set(withTiming(clamp(offsetPx.get() + distancePx, minimumOffset, maximumOffset)));
  return { viewport, pan, scrollBy };
}
