import ListChecks from 'lucide-react-native/icons/list-checks';
import { EmptyState } from '../../components/EmptyState';
import { QueryStatus } from '../shared/QueryStatus';
import type { QueryResult } from '../shared/useQuery';

/** Shown in place of a check that is loading, failed to load or has been deleted. */
export function CheckQueryStatus({ query }: { query: QueryResult<unknown> }) {
  if (query.data !== null) return <QueryStatus query={query} />;
  return (
    <EmptyState
      icon={ListChecks}
      title="This check has been deleted"
      hint="Go back to start another."
    />
  );
}
