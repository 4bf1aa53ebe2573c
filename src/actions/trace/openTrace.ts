import { traceLoaded, traceOpened } from '../../state/openTraceSlice';
import type { AppThunk } from '../../state/store';
import { readStorage } from '../storage/readStorage';
import { requireTrace } from '../storage/requireTrace';

/** Loads a trace into the store. Each call, failed or not, needs a matching `traceClosed`. */
export function openTrace(traceId: string): AppThunk {
  return async dispatch => {
    dispatch(traceOpened(traceId));
    dispatch(traceLoaded(await dispatch(readStorage(stores => requireTrace(stores, traceId)))));
  };
}
