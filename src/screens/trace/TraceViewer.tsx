import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Search from 'lucide-react-native/icons/search';
import { applyTrim } from '../../actions/trace/applyTrim';
import { Button } from '../../components/Button';
import { OverviewStrip } from '../../components/chromatogram/OverviewStrip';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { useOperation } from '../../components/useOperation';
import { getRangeLength, type IndexRange } from '../../domain/sequence/indexRange';
import { formatCount, formatRange } from '../../domain/text/formatNumbers';
import type { Channels } from '../../domain/trace/decodedTrace';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation, type StackParams } from '../routes';
import { ControlPanel } from './controls/ControlPanel';
import { ToolButtons } from './controls/ToolButtons';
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

interface TraceViewerProps {
  trace: TraceRecord;
  channels: Channels;
  params: StackParams['Trace'];
}

function formatSubtitle({ calls, keptRange }: TraceRecord): string {
  const kept = getRangeLength(keptRange) > 0 ? `kept ${formatRange(keptRange)}` : 'none kept';
  return `${formatCount(calls.length, 'base')} · ${kept}`;
}

/** The Trace screen once its trace and channels have loaded. */
export function TraceViewer({ trace, channels, params }: TraceViewerProps) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const operation = useOperation();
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
  const toolButtons = (
    <ToolButtons view={view} onOpenMenu={menuSheet.open} runOperation={operation.run} />
  );
  const headerActions = (
    <>
      {arrangement.isWide && toolButtons}
      <IconButton label="Find" icon={Search} onPress={findSheet.open} />
      <IconButton
        label="Reverse complement"
        icon={ArrowLeftRight}
        isChecked={orientation === 'rev'}
        onPress={view.flipOrientation}
      />
    </>
  );

  return (
    <Screen
      layout="fullWidth"
      title={trace.name}
      subtitle={formatSubtitle(trace)}
      onBack={navigation.goBack}
      actions={headerActions}
    >
      {!arrangement.isOverviewInControls && overview}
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
        toolButtons={toolButtons}
      />
      <TraceToolbar trace={trace} orientation={orientation} />

      <EditSheet
        control={editSheet}
        trace={trace}
        orientation={orientation}
        position={selection.current?.head}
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
}
