import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Batch } from '../../domain/batches/batch';
import { formatDate } from '../../domain/text/formatDates';
import { useAppNavigation } from '../routes';

interface BatchLinkProps {
  /** Newest first. */
  batches: readonly Batch[];
  filteredBatchId: string | undefined;
}

/** Opens the batch that the Library is filtered by, or else the latest one. */
export function BatchLink({ batches, filteredBatchId }: BatchLinkProps) {
  const navigation = useAppNavigation();
  if (batches.length === 0) return null;
  const batch = batches.find(({ id }) => id === filteredBatchId) ?? batches[0];
  return (
    <Card>
      <ListRow
        icon={Grid3x3}
        title={batch.name}
        isName
        subtitle={`${batch === batches[0] ? 'Latest batch' : 'Batch'} · ${formatDate(batch.createdAt)}`}
        onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
      />
    </Card>
  );
}
