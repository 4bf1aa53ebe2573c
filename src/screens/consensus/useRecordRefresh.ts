import { useCallback, useEffect, useState } from 'react';
import { refreshConsensus } from '../../actions/consensus/refreshConsensus';
import { useOperation } from '../../components/useOperation';
import type { ConsensusRecord } from '../../domain/results/consensusRecord';
import { isOutOfDate } from '../../domain/results/savedResult';
import { useAppDispatch } from '../../state/hooks';

/**
 * A record that goes out of date while its screen is open is refreshed at once, since the user
 * made that edit from here. One that was already out of date waits for `refreshRecord`.
 */
export function useRecordRefresh(record: ConsensusRecord) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const isStale = isOutOfDate(record);
  const [wasCurrent, setWasCurrent] = useState(false);
  if (!isStale && !wasCurrent) setWasCurrent(true);

  const { run, cancel } = operation;
  const refreshRecord = useCallback(
    () => run(options => dispatch(refreshConsensus(record.id, options))),
    [dispatch, record.id, run],
  );
  const canRefresh = isStale && record.sources.every(source => source.status !== 'deleted');
  const isAutomatic = canRefresh && wasCurrent;
  useEffect(() => {
    if (!isAutomatic) return undefined;
    refreshRecord();
    return cancel;
  }, [cancel, isAutomatic, record, refreshRecord]);

  return { operation, canRefresh, isUpdating: isAutomatic && !operation.error, refreshRecord };
}
