import { useCallback, useEffect, useRef } from 'react';
import { loadAlignment } from '../../actions/alignment/loadAlignment';
import { rerunAlignment } from '../../actions/alignment/rerunAlignment';
import { useOperation } from '../../components/useOperation';
import type { PeakLocation } from '../../domain/results/alignmentRecord';
import { selectLatestAlignment } from '../../state/alignmentSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useAppNavigation } from '../routes';
import { useQuery } from '../shared/useQuery';

/** Loads a saved alignment, and runs it again by itself after an edit made through `openTrace`. */
export function useAlignment(alignmentId: string) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const query = useQuery(stores => loadAlignment(stores, alignmentId), [alignmentId]);
  const latestRecord = useAppSelector(state => selectLatestAlignment(state, alignmentId));
  const rerunOperation = useOperation();
  const hasOpenedTrace = useRef(false);

  const { run } = rerunOperation;
  const runAgain = useCallback(
    () => run(options => dispatch(rerunAlignment(alignmentId, options))),
    [run, dispatch, alignmentId],
  );

  const { data } = query;
  useEffect(() => {
    if (hasOpenedTrace.current && data?.isOutOfDate) runAgain();
    hasOpenedTrace.current = false;
  }, [data, runAgain]);

  function openTrace({ traceId, position, orientation }: PeakLocation) {
    hasOpenedTrace.current = true;
    navigation.navigate('Trace', { traceId, focus: position, orientation });
  }

  return {
    query,
    /** Undefined while it loads, and when it has been deleted. */
    record: data === undefined ? latestRecord : data?.record,
    isOutOfDate: data?.isOutOfDate ?? false,
    rerunOperation,
    runAgain,
    openTrace,
  };
}
