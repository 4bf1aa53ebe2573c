import Trash from 'lucide-react-native/icons/trash';
import { EmptyState } from '../../components/EmptyState';
import { QueryStatus } from './QueryStatus';
import type { QueryResult } from './useQuery';

interface RecordStatusProps {
  /** Its data is null once the record has been deleted. */
  query: QueryResult<unknown>;
  /** In lower case, such as "reference". */
  recordKind: string;
  deletedHint?: string;
}

/** Shown instead of a record that is loading, failed to load or has been deleted. */
export function RecordStatus({
  query,
  recordKind,
  deletedHint = 'Go back to choose another.',
}: RecordStatusProps) {
  if (query.data !== null) return <QueryStatus query={query} />;
  return (
    <EmptyState icon={Trash} title={`This ${recordKind} has been deleted`} hint={deletedHint} />
  );
}
