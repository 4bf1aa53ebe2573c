import { memo, useSyncExternalStore } from 'react';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { getPxPerUnit } from '../../domain/chromatogram/camera';
import type { Span } from '../../domain/chromatogram/chromatogramLayout';
import { drawOverview, type OverviewContent } from '../../domain/chromatogram/drawOverview';
import { createThemedStyles } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Scrubber } from './Scrubber';
import { ShapeCanvas } from './ShapeCanvas';
import type { Viewport } from './useViewport';

const DRAWING_HEIGHT = 34;
const MINIMUM_WINDOW_WIDTH = 12;
/** The screen-reader value changes in steps of this percentage, so panning rarely renders it. */
const ANNOUNCED_STEP = 10;

interface OverviewStripProps extends OverviewContent {
  viewport: Viewport;
}

/** The whole read at a glance, with the visible window. Touching it moves the window. */
export const OverviewStrip = memo(function OverviewStrip({
  viewport,
  ...content
}: OverviewStripProps) {
  const { bounds, drawnCamera } = viewport;
  const { startX, endX } = content.layout.extent;
  const percent = useSyncExternalStore(drawnCamera.subscribe, () => {
    const fraction = clamp((drawnCamera.getSnapshot().centerX - startX) / (endX - startX), 0, 1);
    return Math.round((fraction * 100) / ANNOUNCED_STEP) * ANNOUNCED_STEP;
  });

  function scrubTo(fraction: number) {
    viewport.jumpTo({
      centerX: startX + fraction * (endX - startX),
      zoom: viewport.getCamera().zoom,
    });
  }

  function stepByPage(step: number) {
    const { centerX, zoom } = viewport.getCamera();
    viewport.jumpTo({ centerX: centerX + (step * bounds.widthPx) / getPxPerUnit(zoom), zoom });
  }

  return (
    <Scrubber
      label="Overview"
      value={{ minimum: 0, maximum: 100, current: percent, text: `${percent}% along the read` }}
      insetPx={SPACING.lg}
      onScrub={scrubTo}
      onStep={stepByPage}
      renderTrack={({ widthPx, isPressed }) => (
        <>
          <OverviewDrawing {...content} widthPx={widthPx} />
          <VisibleWindow
            viewport={viewport}
            extent={content.layout.extent}
            trackWidth={widthPx}
            isPressed={isPressed}
          />
        </>
      )}
    />
  );
});

const OverviewDrawing = memo(function OverviewDrawing({
  widthPx,
  ...content
}: OverviewContent & { widthPx: number }) {
  const shapes = drawOverview(content, widthPx, DRAWING_HEIGHT);
  return <ShapeCanvas shapes={shapes} widthPx={widthPx} heightPx={DRAWING_HEIGHT} />;
});

interface VisibleWindowProps {
  viewport: Viewport;
  extent: Span;
  trackWidth: number;
  isPressed: boolean;
}

function VisibleWindow({ viewport, extent, trackWidth, isPressed }: VisibleWindowProps) {
  const styles = useStyles();
  const { camera } = viewport;
  const { widthPx } = viewport.bounds;
  const windowStyle = useAnimatedStyle(() => {
    const { centerX, zoom } = camera.get();
    const trackPxPerUnit = trackWidth / (extent.endX - extent.startX);
    const width = clamp(
      (widthPx / getPxPerUnit(zoom)) * trackPxPerUnit,
      MINIMUM_WINDOW_WIDTH,
      trackWidth,
    );
    const leftPx = (centerX - extent.startX) * trackPxPerUnit - width / 2;
    return { width, transform: [{ translateX: clamp(leftPx, 0, trackWidth - width) }] };
  });
  return (
    <Animated.View
      testID="overview-window"
      style={[styles.window, isPressed && styles.pressed, windowStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: colors.text,
  },
  pressed: { borderColor: colors.accent, backgroundColor: colors.trimShade },
}));
