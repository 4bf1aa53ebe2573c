import { useCallback, useEffect, useState } from 'react';
import { openTrace } from '../../actions/trace/openTrace';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { describeError, type ErrorDescription } from '../../domain/userError';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectOpenTrace, traceClosed } from '../../state/openTraceSlice';
import type { QueryResult } from './useQuery';

/** Keeps a trace and its undo history in the store while the calling component is mounted. */
export function useOpenTrace(traceId: string): QueryResult<TraceRecord> {
  const dispatch = useAppDispatch();
  const data = useAppSelector(state => selectOpenTrace(state, traceId));
  const [error, setError] = useState<ErrorDescription | null>(null);

  useEffect(() => {
    if (error) return undefined;
    dispatch(openTrace(traceId)).catch(thrown => setError(describeError(thrown)));
    return () => void dispatch(traceClosed(traceId));
  }, [dispatch, error, traceId]);

  const retry = useCallback(() => setError(null), []);
  return { data, error, retry };
}
