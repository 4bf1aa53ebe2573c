import { deleteTraces } from '../../../actions/library/deleteTraces';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { SheetState } from '../../../components/sheets/useSheet';
import { useToast } from '../../../components/Toast';
import { formatCount } from '../../../domain/text/formatNumbers';
import { useAppDispatch } from '../../../state/hooks';

export interface DeleteRequest {
  traceIds: readonly string[];
  /** The name of the only trace, when it is known. */
  name?: string;
}

interface DeleteTracesSheetProps {
  control: SheetState<DeleteRequest>;
  onDeleted: () => void;
}

export function DeleteTracesSheet({ control, onDeleted }: DeleteTracesSheetProps) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { traceIds = [], name = 'This trace' } = control.value ?? {};
  const countText = formatCount(traceIds.length, 'trace');
  const subject =
    traceIds.length === 1 ? `${name}, its edits and its` : 'These traces, their edits and their';
  return (
    <ConfirmSheet
      control={control}
      title={`Delete ${countText}?`}
      message={`${subject} alignments will be removed from this device. Saved consensus records stay. This cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={() => dispatch(deleteTraces(traceIds))}
      onDone={() => {
        showToast(`${countText} deleted`);
        onDeleted();
      }}
    />
  );
}
