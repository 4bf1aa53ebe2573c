import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { ALL_ROWS } from '../../storage/sql';
import { DeleteTracesSheet, type DeleteRequest } from '../library/traceList/DeleteTracesSheet';
import type { StackScreenProps } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
import { useQuery } from '../shared/useQuery';
import { BatchOverview } from './BatchOverview';

export function BatchScreen({ navigation, route }: StackScreenProps<'Batch'>) {
  const { batchId } = route.params;
  // Mounted here, because deleting the last trace removes the batch while the sheet is still open.
  const deleteSheet = useSheet<DeleteRequest>();
  const query = useQuery(
    async ({ batches, traceSummaries }) => ({
      batch: await batches.get(batchId),
      traces: await traceSummaries.list({ batchId }, 'name', ALL_ROWS),
    }),
    [batchId],
  );

  return (
    <>
      {query.data?.batch ? (
        <BatchOverview
          batch={query.data.batch}
          traces={query.data.traces}
          onDelete={traceIds => deleteSheet.open({ traceIds })}
        />
      ) : (
        <Screen title="Batch" onBack={navigation.goBack}>
          {query.data ? (
            <EmptyState
              icon={Grid3x3}
              title="This batch is empty"
              hint="All its traces have been deleted."
            >
              <Button label="Back to Library" variant="secondary" onPress={navigation.goBack} />
            </EmptyState>
          ) : (
            <QueryStatus query={query} />
          )}
        </Screen>
      )}
      <DeleteTracesSheet control={deleteSheet} onDeleted={navigation.goBack} />
    </>
  );
}
