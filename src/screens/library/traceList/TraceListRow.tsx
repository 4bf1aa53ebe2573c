import { memo } from 'react';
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

  function pressRow() {
    if (isSelecting) handlers.toggleSelection(trace.id);
    else if (!isRevealed) handlers.openTrace(trace.id);
  }

  return (
    <SwipeableRow
      isEnabled={!isSelecting}
      isRevealed={isRevealed}
      onReveal={() => handlers.revealActions(trace.id)}
      onConceal={() => handlers.concealActions(trace.id)}
      onRename={() => handlers.requestRename(trace)}
      onDelete={() => handlers.requestDelete(trace)}
    >
      <TraceRow
        trace={trace}
        subtitle={subtitle}
        isSelected={isSelected}
        onPress={pressRow}
        onLongPress={isRevealed ? undefined : () => handlers.toggleSelection(trace.id)}
      />
    </SwipeableRow>
  );
});
