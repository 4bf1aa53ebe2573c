import { useCallback, useState, type ComponentRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/**
 * Returns a View's width or height, which is 0 until known, and the props that measure it. The ref
 * reads it before the first paint, whereas `onLayout` alone would leave a drawing blank for a frame.
 */
export function useMeasuredLength(dimension: 'width' | 'height') {
  const [lengthPx, setLengthPx] = useState(0);

  const updateLength = useCallback((measuredPx: number | undefined) => {
    // A screen under another one in the stack measures 0, and retains its last length.
    if (measuredPx) setLengthPx(Math.round(measuredPx));
  }, []);
  const ref = useCallback(
    (view: ComponentRef<typeof View> | null) =>
      updateLength(dimension === 'width' ? view?.offsetWidth : view?.offsetHeight),
    [dimension, updateLength],
  );
  const onLayout = (event: LayoutChangeEvent) => updateLength(event.nativeEvent.layout[dimension]);

  return [lengthPx, { ref, onLayout }] as const;
}
