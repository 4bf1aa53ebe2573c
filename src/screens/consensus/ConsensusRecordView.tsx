import { useCallback, useMemo } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { mapRoles, type ReadRole } from '../../domain/consensus/consensus';
import { getSourcesByRole, type ConsensusRecord } from '../../domain/results/consensusRecord';
import { isOutOfDate } from '../../domain/results/savedResult';
import { useAppNavigation } from '../routes';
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
    <>
      <Notice
        tone="warning"
        title="Out of date"
        detail="A read was edited or trimmed after this consensus was made."
      >
        {canRefresh && (
          <Button
            label="Run again"
            variant="secondary"
            isBusy={operation.isRunning}
            onPress={refreshRecord}
          />
        )}
      </Notice>
      {canRefresh && <ErrorNotice error={operation.error} />}
    </>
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
