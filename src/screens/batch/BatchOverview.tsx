import GitMerge from 'lucide-react-native/icons/git-merge';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { Batch } from '../../domain/batches/batch';
import { buildPlateMap, getTraceWell } from '../../domain/batches/plateMap';
import { formatWell } from '../../domain/batches/wells';
import { formatDate } from '../../domain/text/formatDates';
import { formatCount } from '../../domain/text/formatNumbers';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import type { VerdictKind } from '../../domain/verdicts/readVerdict';
import { NoMatchingTraces } from '../library/LibraryEmptyStates';
import { useSelection } from '../library/selection/useSelection';
import { TraceListScreen } from '../library/traceList/TraceListScreen';
import { useAppNavigation } from '../routes';
import { BatchActions } from './BatchActions';
import { PlateView } from './PlateView';
import { VerdictCounts } from './VerdictCounts';

interface BatchOverviewProps {
  batch: Batch;
  traces: readonly TraceSummary[];
  onDelete: (traceIds: readonly string[]) => void;
}

function formatSubtitle(trace: TraceSummary): string {
  const well = getTraceWell(trace);
  return well ? `${formatWell(well)} · ${trace.verdict.reason}` : trace.verdict.reason;
}

export function BatchOverview({ batch, traces, onDelete }: BatchOverviewProps) {
  const navigation = useAppNavigation();
  const selection = useSelection();
  const [verdict, setVerdict] = useState<VerdictKind>();
  const filter = useMemo(() => ({ batchId: batch.id, verdict }), [batch.id, verdict]);
  const plate = useMemo(() => buildPlateMap(traces), [traces]);

  // Memoised so that selecting a row does not redraw 384 wells.
  const listHeader = useMemo(
    () => (
      <>
        <Card>
          <VerdictCounts traces={traces} selectedVerdict={verdict} onSelect={setVerdict} />
          {plate && <PlateView plate={plate} selectedVerdict={verdict} />}
        </Card>
        {!plate && (
          <Text variant="caption" color="muted">
            No plate map: these traces do not each have a well of their own.
          </Text>
        )}
      </>
    ),
    [plate, traces, verdict],
  );

  return (
    <TraceListScreen
      title={batch.name}
      subtitle={`${formatCount(traces.length, 'trace')} · ${formatDate(batch.createdAt)}`}
      onBack={navigation.goBack}
      actions={
        <BatchActions
          batch={batch}
          traces={traces}
          onSelect={() => selection.select([])}
          onDelete={onDelete}
        />
      }
      filter={filter}
      sort="name"
      selection={selection}
      getSubtitle={formatSubtitle}
      listHeader={listHeader}
      empty={<NoMatchingTraces onClearFilter={() => setVerdict(undefined)} />}
      footer={
        traces.length > 1 && (
          <Button
            label="Pair reads"
            icon={GitMerge}
            onPress={() => navigation.navigate('Pairs', { batchId: batch.id })}
          />
        )
      }
    />
  );
}
