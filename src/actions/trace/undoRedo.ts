import {
  areRevisionsEqual,
  invertChange,
  repeatChange,
  type TraceChange,
} from '../../domain/edits/traceChange';
import {
  changeRedone,
  changeUndone,
  selectRedoChange,
  selectUndoChange,
} from '../../state/openTraceSlice';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { requireTrace } from '../storage/requireTrace';
import { storeChange } from './changeTrace';

/** Undoes the open trace's last edit or trim. Returns that change, or null when there is none. */
export function undoChange(traceId: string): AppThunk<TraceChange | null> {
  return async dispatch => {
    const change = await dispatch(commitHistoryStep(traceId, selectUndoChange, invertChange));
    if (change) dispatch(changeUndone({ traceId, change }));
    return change;
  };
}

/** Applies the last undone change again. Returns that change, or null when there is none. */
export function redoChange(traceId: string): AppThunk<TraceChange | null> {
  return async dispatch => {
    const change = await dispatch(commitHistoryStep(traceId, selectRedoChange, repeatChange));
    if (change) dispatch(changeRedone({ traceId, change }));
    return change;
  };
}

function commitHistoryStep(
  traceId: string,
  selectChange: typeof selectUndoChange,
  buildStep: (change: TraceChange) => TraceChange,
): AppThunk<TraceChange | null> {
  return (dispatch, getState) =>
    dispatch(
      commitChange(async stores => {
        const trace = await requireTrace(stores, traceId);
        const change = selectChange(getState(), traceId);
        if (!change) return null;
        const step = buildStep(change);
        // After a double tap the first step may be committed but not yet removed from the history.
        if (!areRevisionsEqual(trace, step.before)) return null;
        await storeChange(stores, trace, step);
        return change;
      }),
    );
}
