import { useCallback, useEffect, useState } from 'react';
import { refreshConsensus } from '../../actions/consensus/refreshConsensus';
import { useOperation } from '../../components/useOperation';
import { canRefreshConsensus, type ConsensusRecord } from '../../domain/results/consensusRecord';
import { isOutOfDate } from '../../domain/results/savedResult';
import { useAppDispatch } from '../../state/hooks';

/**
 * A record that goes out of date while its screen is open is refreshed at once, since the user
 * made that edit from here. One that was already out of date waits for `refreshRecord`.
 */
export function useRecordRefresh(record: ConsensusRecord) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const [wasCurrent, setWasCurrent] = useState(false);
  if (!isOutOfDate(record) && !wasCurrent) setWasCurrent(true);

  const { run, cancel } = operation;
  const refreshRecord = useCallback(
    () => run(options => dispatch(refreshConsensus(record.id, options))),
    [dispatch, record.id, run],
  );
  const canRefresh = canRefreshConsensus(record);
  const isAutomatic = canRefresh && wasCurrent;
  useEffect(() => {
    if (!isAutomatic) return undefined;
    refreshRecord();
    return cancel;
  }, [cancel, isAutomatic, record, refreshRecord]);

  return { operation, canRefresh, isUpdating: isAutomatic && !operation.error, refreshRecord };
}
