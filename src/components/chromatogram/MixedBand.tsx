import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FLAG_ROW_HEIGHT } from '../../domain/chromatogram/chromatogramRows';
import type { ChromatogramScene } from '../../domain/chromatogram/drawChromatogram';
import { getSpanOfCalls } from '../../domain/chromatogram/layoutQueries';
import type { IndexRange } from '../../domain/sequence/indexRange';
import { formatInteger } from '../../domain/text/formatNumbers';
import { Text } from '../Text';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { SpanOverlay } from './SpanOverlay';
import type { Viewport } from './useViewport';
import { useViewportPx } from './useViewportPx';

interface MixedBandProps {
  scene: ChromatogramScene;
  viewport: Viewport;
  mixedStretch: IndexRange;
}

/** Marks a mixed stretch in the flags' row. Its label stays in view while any of the band is. */
export function MixedBand({ scene, viewport, mixedStretch }: MixedBandProps) {
  const { colors } = useTheme();
  const { startX, endX } = getSpanOfCalls(scene.layout, mixedStretch);
  const top = scene.rows.curveTop;
  const [labelWidth, setLabelWidth] = useState(0);
  const startPx = useViewportPx(viewport, startX);
  const endPx = useViewportPx(viewport, endX, labelWidth);
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(startPx.get(), endPx.get() - labelWidth) }],
  }));
  return (
    <>
      <SpanOverlay
        testID="mixed-band"
        viewport={viewport}
        startX={startX}
        endX={endX}
        style={{ top, height: FLAG_ROW_HEIGHT, backgroundColor: colors.warningSoft }}
      />
      <Animated.View
        onLayout={event => setLabelWidth(event.nativeEvent.layout.width)}
        style={[styles.label, { top }, labelStyle]}
      >
        <Text variant="small" color="warning" maxFontSizeMultiplier={1.2}>
          Mixed from {formatInteger(mixedStretch.start + 1)}
        </Text>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 0,
    height: FLAG_ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'none',
  },
});
