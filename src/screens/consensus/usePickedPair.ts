import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { runConsensus } from '../../actions/consensus/runConsensus';
import { useOperation } from '../../components/useOperation';
import { mapRoles } from '../../domain/consensus/consensus';
import { getConsensusFingerprint } from '../../domain/consensus/mergeTraces';
import { selectConsensusRequest, selectLastConsensusRun } from '../../state/consensusSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/settingsSlice';
import { useQuery } from '../shared/useQuery';

/**
 * The Consensus tab's pair. While the tab is focused, it merges the pair as soon as both reads are
 * picked, and again whenever a read or a setting has changed.
 */
export function usePickedPair() {
  const dispatch = useAppDispatch();
  const request = useAppSelector(selectConsensusRequest);
  const lastRun = useAppSelector(selectLastConsensusRun);
  const settings = useAppSelector(selectSettings);
  const isFocused = useIsFocused();
  const operation = useOperation();

  const { traceIds } = request;
  const query = useQuery(
    ({ traceSummaries }) =>
      traceSummaries.list({ ids: Object.values(traceIds) }, 'name', { offset: 0, limit: 2 }),
    [traceIds],
    { keepPreviousData: true },
  );
  const traces = mapRoles(role => query.data?.find(trace => trace.id === traceIds[role]));
  const fingerprint =
    traces.forward &&
    traces.reverse &&
    getConsensusFingerprint(
      { forward: traces.forward.readFingerprint, reverse: traces.reverse.readFingerprint },
      settings,
    );
  const isComplete = fingerprint !== undefined;
  const isOutOfDate = isComplete && fingerprint !== lastRun?.fingerprint;

  const { run, cancel } = operation;
  const mergePair = useCallback(
    () => run(options => dispatch(runConsensus(options))),
    [dispatch, run],
  );
  useEffect(() => {
    if (!isFocused || !isOutOfDate) return undefined;
    mergePair();
    return cancel;
  }, [cancel, fingerprint, isFocused, isOutOfDate, mergePair, request]);

  const outcome = isComplete ? lastRun?.outcome : undefined;
  return { traces, query, outcome, isOutOfDate, operation, mergePair };
}
