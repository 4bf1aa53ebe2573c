import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../components/theme/tokens';
import { SelectionBar } from '../SelectionBar';
import type { Arrangement } from '../useArrangement';
import type { BaseSelection } from '../useBaseSelection';
import { useReviewStepping } from '../useReviewStepping';
import type { TraceView } from '../useTraceView';
import { ChannelToggles } from './ChannelToggles';
import { HeightSlider } from './HeightSlider';
import { ReviewStepper } from './ReviewStepper';
import { ZoomButtons } from './ZoomButtons';

interface ControlPanelProps {
  view: TraceView;
  selection: BaseSelection;
  arrangement: Arrangement;
  /** Shown only when `arrangement.isOverviewInControls`. */
  overview: ReactNode;
}

/** The controls between the chromatogram and the toolbar. */
export function ControlPanel({ view, selection, arrangement, overview }: ControlPanelProps) {
  const stepReview = useReviewStepping(view, selection);
  const isSelecting = selection.range !== null || selection.pendingEnd !== null;
  const legend = (
    <ChannelToggles hiddenChannels={view.hiddenChannels} onChange={view.setHiddenChannels} />
  );
  const stepper = <ReviewStepper isNarrow={arrangement.isStepperNarrow} onStep={stepReview} />;
  const hasSelectionBar = arrangement.isShort && isSelecting;
  const sliderOrSelection = hasSelectionBar ? (
    <SelectionBar view={view} selection={selection} />
  ) : (
    <HeightSlider heightScale={view.heightScale} onChange={view.setHeightScale} />
  );

  if (arrangement.isWide) {
    return (
      <View style={[styles.panel, styles.wideRow]}>
        {legend}
        {arrangement.isOverviewInControls && <View style={styles.overview}>{overview}</View>}
        <View style={styles.slider}>{sliderOrSelection}</View>
        {stepper}
      </View>
    );
  }
  return (
    <View style={[styles.panel, !arrangement.isShort && styles.spacious]}>
      <View style={styles.row}>
        {legend}
        {stepper}
      </View>
      <View style={styles.scaleRow}>
        <View style={styles.slider}>{sliderOrSelection}</View>
        {!hasSelectionBar && <ZoomButtons viewport={view.viewport} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  spacious: { gap: SPACING.xs, paddingTop: SPACING.md },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  scaleRow: { flexDirection: 'row' },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  overview: { flex: 4, marginHorizontal: -SPACING.md },
  slider: { flex: 5 },
});
