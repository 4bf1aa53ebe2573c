import { createSlice, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import { areRevisionsEqual, type TraceChange } from '../domain/edits/traceChange';
import type { MeasuredTrace } from '../domain/trace/measuredTrace';
import type { TraceRecord } from '../domain/trace/traceRecord';

interface OpenTrace {
  trace: TraceRecord;
  /** The trace as loaded. Its identity survives edits, so flags are computed only once. */
  measured: MeasuredTrace;
  undoStack: readonly TraceChange[];
  redoStack: readonly TraceChange[];
}

/** The traces that mounted screens show. */
interface OpenTraceState {
  /** One trace can be on several screens of the navigation stack. */
  screenCountById: Readonly<Record<string, number | undefined>>;
  byId: Readonly<Record<string, OpenTrace | undefined>>;
}

type ChangeAction = PayloadAction<{ traceId: string; change: TraceChange }>;

const initialState: OpenTraceState = { screenCountById: {}, byId: {} };

export const openTraceSlice = createSlice({
  name: 'openTraces',
  initialState,
  reducers: {
    traceOpened(state, { payload: traceId }: PayloadAction<string>) {
      state.screenCountById[traceId] = (state.screenCountById[traceId] ?? 0) + 1;
    },
    traceLoaded(state, { payload: trace }: PayloadAction<TraceRecord>) {
      if (!state.screenCountById[trace.id] || state.byId[trace.id]) return;
      const openTrace: OpenTrace = { trace, measured: trace, undoStack: [], redoStack: [] };
      state.byId[trace.id] = openTrace as Draft<OpenTrace>;
    },
    traceClosed(state, { payload: traceId }: PayloadAction<string>) {
      const screenCount = (state.screenCountById[traceId] ?? 0) - 1;
      if (screenCount > 0) {
        state.screenCountById[traceId] = screenCount;
      } else {
        delete state.screenCountById[traceId];
        delete state.byId[traceId];
      }
    },
    changeApplied(state, { payload: { traceId, change } }: ChangeAction) {
      const openTrace = state.byId[traceId];
      // Applying the current trim again is logged, but leaves nothing to undo.
      if (!openTrace || areRevisionsEqual(change.before, change.after)) return;
      Object.assign(openTrace.trace, change.after);
      openTrace.undoStack.push(change as Draft<TraceChange>);
      openTrace.redoStack = [];
    },
    changeUndone(state, { payload: { traceId, change } }: ChangeAction) {
      const openTrace = state.byId[traceId];
      if (!openTrace) return;
      Object.assign(openTrace.trace, change.before);
      openTrace.redoStack.push(...openTrace.undoStack.splice(-1));
    },
    changeRedone(state, { payload: { traceId, change } }: ChangeAction) {
      const openTrace = state.byId[traceId];
      if (!openTrace) return;
      Object.assign(openTrace.trace, change.after);
      openTrace.undoStack.push(...openTrace.redoStack.splice(-1));
    },
  },
  selectors: {
    selectOpenTrace: (state, traceId: string) => state.byId[traceId]?.trace,
    selectMeasuredTrace: (state, traceId: string) => state.byId[traceId]?.measured,
    selectUndoChange: (state, traceId: string) => state.byId[traceId]?.undoStack.at(-1),
    selectRedoChange: (state, traceId: string) => state.byId[traceId]?.redoStack.at(-1),
  },
});

export const { traceOpened, traceLoaded, traceClosed, changeApplied, changeUndone, changeRedone } =
  openTraceSlice.actions;
export const { selectOpenTrace, selectMeasuredTrace, selectUndoChange, selectRedoChange } =
  openTraceSlice.selectors;
