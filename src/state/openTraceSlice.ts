import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TraceRecord } from '../domain/trace/traceRecord';

/** The traces that mounted Trace screens show. */
interface OpenTraceState {
  byId: Readonly<Record<string, TraceRecord | undefined>>;
}

const initialState: OpenTraceState = { byId: {} };

export const openTraceSlice = createSlice({
  name: 'openTraces',
  initialState,
  reducers: {
    traceOpened: (state, { payload: trace }: PayloadAction<TraceRecord>): OpenTraceState => ({
      byId: { ...state.byId, [trace.id]: trace },
    }),
    traceUpdated: (state, { payload: trace }: PayloadAction<TraceRecord>): OpenTraceState =>
      trace.id in state.byId ? { byId: { ...state.byId, [trace.id]: trace } } : state,
    traceClosed(state, { payload: traceId }: PayloadAction<string>) {
      delete state.byId[traceId];
    },
  },
  selectors: { selectOpenTrace: (state, traceId: string) => state.byId[traceId] },
});

export const { traceOpened, traceUpdated, traceClosed } = openTraceSlice.actions;
export const { selectOpenTrace } = openTraceSlice.selectors;
