import { useCallback, useMemo } from 'react';
import { mapRoles, type ReadRole } from '../../domain/consensus/consensus';
import { OUT_OF_DATE_CONSENSUS_NOTE } from '../../domain/consensus/describeConsensus';
import { getSourcesByRole, type ConsensusRecord } from '../../domain/results/consensusRecord';
import { isOutOfDate } from '../../domain/results/savedResult';
import { useAppNavigation } from '../routes';
import { OutOfDateNotice } from '../shared/OutOfDateNotice';
import { ConsensusResult } from './ConsensusResult';
import { useRecordRefresh } from './useRecordRefresh';

export function ConsensusRecordView({ record }: { record: ConsensusRecord }) {
  const navigation = useAppNavigation();
  const { operation, canRefresh, isUpdating, refreshRecord } = useRecordRefresh(record);
  const sourceStatuses = useMemo(
    () => mapRoles(role => (isUpdating ? 'current' : getSourcesByRole(record)[role].status)),
    [isUpdating, record],
  );
  const openTrace = useCallback(
    (role: ReadRole) => navigation.push('Trace', { traceId: getSourcesByRole(record)[role].id }),
    [navigation, record],
  );

  const notice = isOutOfDate(record) && !isUpdating && (
    <OutOfDateNotice
      detail={OUT_OF_DATE_CONSENSUS_NOTE}
      operation={operation}
      progressLabel="Merging"
      onRunAgain={canRefresh ? refreshRecord : undefined}
    />
  );

  return (
    <ConsensusResult
      draft={record}
      sourceStatuses={sourceStatuses}
      isUpdating={isUpdating}
      notice={notice}
      onPressRead={openTrace}
    />
  );
}
