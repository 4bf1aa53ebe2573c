import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { MixedBand } from '../../components/chromatogram/MixedBand';
import { SpanOverlay } from '../../components/chromatogram/SpanOverlay';
import { TileLayer } from '../../components/chromatogram/TileLayer';
import { TrimOverlay } from '../../components/chromatogram/TrimOverlay';
import { useViewportGestures } from '../../components/chromatogram/useViewportGestures';
import { createThemedStyles } from '../../components/theme/theme';
import { SPACING } from '../../components/theme/tokens';
import { useMeasuredLength } from '../../components/useMeasuredLength';
import { computeRows, FLAG_ROW_HEIGHT } from '../../domain/chromatogram/chromatogramRows';
import { getSelectionSpan } from '../../domain/chromatogram/selection';
import { computeTypicalPeakHeight } from '../../domain/chromatogram/typicalPeakHeight';
import type { IndexRange } from '../../domain/sequence/indexRange';
import { buildBaseCursorProps } from './buildBaseCursorProps';
import type { BaseSelection } from './useBaseSelection';
import type { TraceView } from './useTraceView';

/** Below this height the rows would overlap, so the drawing is clipped instead. */
const MINIMUM_DRAWING_HEIGHT = 120;
const MAXIMUM_FLOATING_WIDTH = 420;

interface TraceCanvasProps {
  view: TraceView;
  selection: BaseSelection;
  onTrim(keptRange: IndexRange): Promise<void>;
  /** Floats over the space above the peaks. */
  children: ReactNode;
}

export function TraceCanvas({ view, selection, onTrim, children }: TraceCanvasProps) {
  const styles = useStyles();
  const { trace, channels, layout, viewport, flagCodes, codons, heightScale, hiddenChannels } =
    view;
  const [heightPx, measureProps] = useMeasuredLength('height');
  // Computed once, so that moving a trim handle does not rescale the peaks.
  const [typicalPeakHeight] = useState(() => computeTypicalPeakHeight(trace));
  const gesture = useViewportGestures(viewport, {
    onTap: selection.activateBaseAt,
    onDragSelect: selection.selectBetween,
  });

  const scene = useMemo(() => {
    if (heightPx === 0) return null;
    const referenceHeight = typicalPeakHeight / heightScale;
    const rows = computeRows(Math.max(heightPx, MINIMUM_DRAWING_HEIGHT), {
      hasRuler: true,
      hasTranslation: codons !== undefined,
      hasQualities: trace.hasQualities,
    });
    return {
      layout,
      signal: { channels, referenceHeight, hiddenChannels },
      rows,
      flagCodes,
      codons,
    };
  }, [
    channels,
    codons,
    flagCodes,
    heightPx,
    heightScale,
    hiddenChannels,
    layout,
    trace.hasQualities,
    typicalPeakHeight,
  ]);

  return (
    <View style={styles.canvas}>
      {scene && (
        <>
          {trace.mixedStretch && (
            <MixedBand scene={scene} viewport={viewport} mixedStretch={trace.mixedStretch} />
          )}
          {selection.range && (
            <SpanOverlay
              testID="selection"
              viewport={viewport}
              {...getSelectionSpan(layout, selection.range)}
              style={styles.selection}
            />
          )}
          <TileLayer scene={scene} viewport={viewport} />
        </>
      )}
      <GestureDetector gesture={gesture}>
        <View {...buildBaseCursorProps(view, selection)} {...measureProps} style={styles.surface} />
      </GestureDetector>
      {scene && (
        <TrimOverlay
          scene={scene}
          viewport={viewport}
          keptRange={trace.keptRange}
          callCount={trace.calls.length}
          onTrim={onTrim}
        />
      )}
      <View style={[layoutStyles.floating, { top: (scene?.rows.curveTop ?? 0) + FLAG_ROW_HEIGHT }]}>
        {children}
      </View>
    </View>
  );
}

const layoutStyles = StyleSheet.create({
  floating: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAXIMUM_FLOATING_WIDTH,
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  surface: { flex: 1 },
  selection: { backgroundColor: colors.accent, opacity: 0.16 },
}));
