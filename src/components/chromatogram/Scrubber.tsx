import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { MINIMUM_TOUCH_SIZE } from '../theme/tokens';
import { useMeasuredLength } from '../useMeasuredLength';
import { buildAdjustableProps, type Adjustable } from './buildAdjustableProps';
import { useFrameThrottle } from './useFrameThrottle';

interface ScrubberProps extends Adjustable {
  /** The touchable margin at each end of the track. */
  insetPx: number;
  /** Receives the finger's position along the track, from 0 to 1. */
  onScrub(fraction: number): void;
  renderTrack(state: { widthPx: number; isPressed: boolean }): ReactNode;
}

/** A horizontal track that follows a finger from the moment it is touched. */
export function Scrubber({ insetPx, onScrub, renderTrack, ...adjustable }: ScrubberProps) {
  const [outerWidthPx, measureProps] = useMeasuredLength('width');
  const widthPx = outerWidthPx - 2 * insetPx;
  const [isPressed, setIsPressed] = useState(false);
  const scrubTo = useFrameThrottle((touchPx: number) =>
    onScrub(clamp((touchPx - insetPx) / widthPx, 0, 1)),
  );
  const gesture = usePanGesture({
    disableReanimated: true,
    enabled: widthPx > 0,
    minDistance: 0,
    onBegin: event => {
      setIsPressed(true);
      scrubTo(event.x);
    },
    onUpdate: event => scrubTo(event.x),
    onFinalize: () => setIsPressed(false),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View {...buildAdjustableProps(adjustable)} {...measureProps} style={styles.target}>
        <View style={[styles.track, { left: insetPx, right: insetPx }]}>
          {widthPx > 0 && renderTrack({ widthPx, isPressed })}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: MINIMUM_TOUCH_SIZE },
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
