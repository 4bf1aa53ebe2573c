import { memo, useCallback } from 'react';
import type { TraceSummary } from '../../../domain/trace/traceRecord';
import { SwipeableRow } from './SwipeableRow';
import { TraceRow } from './TraceRow';

/** The object keeps its identity between renders, so that unchanged rows do not render again. */
export interface RowHandlers {
  openTrace(traceId: string): void;
  toggleSelection(traceId: string): void;
  revealActions(traceId: string): void;
  concealActions(traceId: string): void;
  requestRename(trace: TraceSummary): void;
  requestDelete(trace: TraceSummary): void;
}

interface TraceListRowProps {
  trace: TraceSummary;
  subtitle: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  isRevealed: boolean;
  handlers: RowHandlers;
}

export const TraceListRow = memo(function TraceListRow({
  trace,
  subtitle,
  isSelected,
  isRevealed,
  handlers,
}: TraceListRowProps) {
  const isSelecting = isSelected !== undefined;
  // A new callback would make Swipeable rebuild its gestures, even in the middle of a swipe.
  const revealActions = useCallback(() => handlers.revealActions(trace.id), [handlers, trace.id]);
  const concealActions = useCallback(() => handlers.concealActions(trace.id), [handlers, trace.id]);

  function pressRow() {
    if (isSelecting) handlers.toggleSelection(trace.id);
    else handlers.openTrace(trace.id);
  }

  return (
    <SwipeableRow
      isEnabled={!isSelecting}
      isRevealed={isRevealed}
      onReveal={revealActions}
      onConceal={concealActions}
      onRename={() => handlers.requestRename(trace)}
      onDelete={() => handlers.requestDelete(trace)}
    >
      <TraceRow
        trace={trace}
        subtitle={subtitle}
        isSelected={isSelected}
        onPress={pressRow}
        onLongPress={() => handlers.toggleSelection(trace.id)}
      />
    </SwipeableRow>
  );
});
