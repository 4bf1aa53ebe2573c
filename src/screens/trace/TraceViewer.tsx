import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyTrim } from '../../actions/trace/applyTrim';
import { Button } from '../../components/Button';
import { OverviewStrip } from '../../components/chromatogram/OverviewStrip';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { SPACING } from '../../components/theme/tokens';
import { getRangeLength, type IndexRange } from '../../domain/sequence/indexRange';
import { formatCount, formatRange } from '../../domain/text/formatNumbers';
import type { Channels } from '../../domain/trace/decodedTrace';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation, type StackParams } from '../routes';
import { ControlPanel } from './controls/ControlPanel';
import { HistoryButtons } from './controls/HistoryButtons';
import { ZoomButtons } from './controls/ZoomButtons';
import type { OperationProps } from './operationProps';
import { ReadWarning } from './ReadWarning';
import { SelectionBar } from './SelectionBar';
import { EditSheet } from './sheets/EditSheet';
import { FindSheet } from './sheets/FindSheet';
import { TraceCanvas } from './TraceCanvas';
import { TraceMenu } from './TraceMenu';
import { TraceToolbar } from './TraceToolbar';
import { useArrangement } from './useArrangement';
import { useBaseSelection } from './useBaseSelection';
import { useTraceView } from './useTraceView';

interface TraceViewerProps extends OperationProps {
  trace: TraceRecord;
  channels: Channels;
  params: StackParams['Trace'];
}

function formatSubtitle({ calls, keptRange }: TraceRecord, isNarrow: boolean): string {
  const kept = getRangeLength(keptRange) > 0 ? `kept ${formatRange(keptRange)}` : 'none kept';
  return isNarrow ? kept : `${formatCount(calls.length, 'base')} · ${kept}`;
}

/** The Trace screen once its trace and channels have loaded. */
export const TraceViewer = memo(function TraceViewer({
  trace,
  channels,
  params,
  ...operation
}: TraceViewerProps) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const editSheet = useSheet();
  const findSheet = useSheet();
  const menuSheet = useSheet();
  const view = useTraceView(trace, channels, params);
  const { layout, viewport, flagCodes, orientation } = view;
  const selection = useBaseSelection(view, params.focus, editSheet.open);
  const arrangement = useArrangement(viewport.bounds.widthPx);

  const saveKeptRange = (range: IndexRange) =>
    operation.run(() => dispatch(applyTrim(trace.id, { method: 'manual', range })));

  const overview = (
    <OverviewStrip trace={trace} layout={layout} flagCodes={flagCodes} viewport={viewport} />
  );
  const historyButtons = <HistoryButtons traceId={trace.id} runOperation={operation.run} />;
  const headerActions = (
    <>
      {arrangement.isWide && historyButtons}
      {arrangement.isWide && <ZoomButtons viewport={viewport} />}
      <IconButton label="Find" icon={Search} onPress={findSheet.open} />
      <IconButton
        label="Reverse complement"
        icon={ArrowLeftRight}
        isChecked={orientation === 'rev'}
        onPress={view.flipOrientation}
      />
      <IconButton label="More" icon={Ellipsis} onPress={menuSheet.open} />
    </>
  );

  return (
    <Screen
      layout="fullWidth"
      title={trace.name}
      subtitle={formatSubtitle(trace, arrangement.isTitleNarrow)}
      onBack={navigation.goBack}
      actions={headerActions}
    >
      {!arrangement.isOverviewInControls && (
        <View style={styles.overviewRow}>
          <View style={styles.overview}>{overview}</View>
          {!arrangement.isWide && historyButtons}
        </View>
      )}
      <ReadWarning trace={trace} />
      <TraceCanvas view={view} selection={selection} onTrim={saveKeptRange}>
        <ErrorNotice error={operation.error}>
          <Button label="Dismiss" variant="secondary" onPress={operation.clearError} />
        </ErrorNotice>
        {!arrangement.isShort && <SelectionBar view={view} selection={selection} />}
      </TraceCanvas>
      <ControlPanel
        view={view}
        selection={selection}
        arrangement={arrangement}
        overview={overview}
      />
      <TraceToolbar trace={trace} orientation={orientation} />

      <EditSheet
        control={editSheet}
        trace={trace}
        orientation={orientation}
        position={selection.range?.head}
        onPositionChange={selection.showBase}
      />
      <FindSheet
        control={findSheet}
        trace={trace}
        orientation={orientation}
        onShowRange={selection.showCalls}
      />
      <TraceMenu
        control={menuSheet}
        view={view}
        onSelectStretch={selection.startStretch}
        runOperation={operation.run}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  overviewRow: { flexDirection: 'row', paddingRight: SPACING.sm },
  overview: { flex: 1, marginRight: -SPACING.sm },
});
