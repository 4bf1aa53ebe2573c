import { useEffect, useRef } from 'react';

/**
 * Returns a function that calls `callback` on the next frame with its latest argument. Touch events
 * can arrive faster than a redraw, and would otherwise queue up behind it.
 */
export function useFrameThrottle<Value>(callback: (value: Value) => void): (value: Value) => void {
  const frameId = useRef<number | null>(null);
  const latestCall = useRef(() => {});

  useEffect(
    () => () => {
      if (frameId.current !== null) cancelAnimationFrame(frameId.current);
      frameId.current = null;
    },
    [],
  );

  return value => {
    latestCall.current = () => callback(value);
    frameId.current ??= requestAnimationFrame(() => {
      frameId.current = null;
      latestCall.current();
    });
  };
}
