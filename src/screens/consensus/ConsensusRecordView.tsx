import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { mapRoles, READ_ROLES } from '../../domain/consensus/consensus';
import { getSourcesByRole, type ConsensusRecord } from '../../domain/results/consensusRecord';
import { isOutOfDate } from '../../domain/results/savedResult';
import { formatDateTime } from '../../domain/text/formatDates';
import { formatRange } from '../../domain/text/formatNumbers';
import { useAppNavigation } from '../routes';
import { ConsensusResult } from './ConsensusResult';
import { ReadRow } from './ReadRow';
import { useRecordRefresh } from './useRecordRefresh';

export function ConsensusRecordView({ record }: { record: ConsensusRecord }) {
  const navigation = useAppNavigation();
  const { operation, canRefresh, isUpdating, refreshRecord } = useRecordRefresh(record);
  const sources = getSourcesByRole(record);
  const sourceStatuses = mapRoles(role => (isUpdating ? 'current' : sources[role].status));
  const { overlapRange, settings } = record.body;

  return (
    <ConsensusResult
      draft={record}
      sourceStatuses={sourceStatuses}
      isUpdating={isUpdating}
      header={
        <>
          {isOutOfDate(record) && !isUpdating && (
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
          )}
          {canRefresh && <ErrorNotice error={operation.error} />}
          <Card>
            {READ_ROLES.map(role => (
              <ReadRow
                key={role}
                readRole={role}
                name={sources[role].name}
                status={sourceStatuses[role]}
                onPress={() => navigation.push('Trace', { traceId: sources[role].id })}
              />
            ))}
          </Card>
        </>
      }
      footer={
        <Section title="Details">
          <Card>
            <DetailRow label="Merged" value={formatDateTime(record.createdAt)} />
            <DetailRow label="Both strands cover" value={formatRange(overlapRange)} />
            <DetailRow label="Quality gap" value={String(settings.qualityGap)} />
            <DetailRow label="Mixed-peak share" value={String(settings.mixedPeakShare)} />
          </Card>
        </Section>
      }
    />
  );
}
