import { useCallback, useMemo, useState } from 'react';
import {
  settleConflict,
  undoSettlement,
  type ReadChange,
} from '../../../actions/consensus/settleConflict';
import { useOperation } from '../../../components/useOperation';
import type { Conflict } from '../../../domain/consensus/consensus';
import type { ConsensusDraft } from '../../../domain/results/consensusRecord';
import { GAP } from '../../../domain/sequence/iupac';
import { getReadFingerprint } from '../../../domain/trace/traceRead';
import { useAppDispatch } from '../../../state/hooks';

interface Settlement {
  code: string;
  readChanges: readonly ReadChange[];
}

/** A column rather than a list index, which would shift when an earlier conflict is settled. */
interface Selection {
  columnIndex: number;
  settlement?: Settlement;
}

export type ConflictReview = ReturnType<typeof useConflictReview>;

/**
 * Tracks the column under review, which shows either a `conflict` or the user's last `settlement`.
 * A settled column stays in view until the user moves on, so a double tap cannot settle the next.
 */
export function useConflictReview(draft: ConsensusDraft) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const [selection, setSelection] = useState<Selection>({ columnIndex: 0 });
  const { conflicts } = draft.body;

  const settlement =
    selection.settlement && includesSettlement(draft, selection.settlement)
      ? selection.settlement
      : undefined;
  const conflict = settlement ? undefined : findConflictFrom(conflicts, selection.columnIndex);
  const columnIndex = conflict?.columnIndex ?? selection.columnIndex;
  const columnEnd = settlement?.code === GAP ? columnIndex : columnIndex + 1;
  const columnRange = useMemo(
    () => ({ start: columnIndex, end: columnEnd }),
    [columnEnd, columnIndex],
  );

  const { clearError } = operation;
  const selectConflict = useCallback(
    (target: Conflict) => {
      clearError();
      setSelection({ columnIndex: target.columnIndex });
    },
    [clearError],
  );

  return {
    conflict,
    settlement,
    /** Empty when the settlement removed the column. */
    columnRange,
    previousConflict: conflicts.filter(other => other.columnIndex < columnIndex).pop(),
    nextConflict: conflicts.find(other => other.columnIndex >= columnEnd),
    operation,
    selectConflict,
    settleAs: (target: Conflict, code: string) =>
      operation.run(async () => {
        const readChanges = await dispatch(settleConflict(draft, target, code));
        setSelection({ columnIndex: target.columnIndex, settlement: { code, readChanges } });
      }),
    revertSettlement: ({ readChanges }: Settlement) =>
      operation.run(() => dispatch(undoSettlement(readChanges))),
  };
}

function findConflictFrom(conflicts: readonly Conflict[], columnIndex: number) {
  return conflicts.find(conflict => conflict.columnIndex >= columnIndex) ?? conflicts.at(-1);
}

/** True when `draft` was merged from the reads exactly as `settlement` left them. */
function includesSettlement(draft: ConsensusDraft, { readChanges }: Settlement): boolean {
  return (
    readChanges.length > 0 &&
    readChanges.every(({ traceId, change }) =>
      draft.sources.some(
        source => source.id === traceId && source.fingerprint === getReadFingerprint(change.after),
      ),
    )
  );
}
