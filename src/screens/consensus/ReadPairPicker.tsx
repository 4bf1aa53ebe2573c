import Link from 'lucide-react-native/icons/link';
import { suggestMate } from '../../actions/consensus/suggestMate';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { READ_ROLES, type ByRole, type ReadRole } from '../../domain/consensus/consensus';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import { useQuery } from '../shared/useQuery';
import { ReadRow } from './ReadRow';

interface ReadPairPickerProps {
  traces: ByRole<TraceSummary | undefined>;
  onBrowse: (role: ReadRole) => void;
  onPick: (role: ReadRole, trace: TraceSummary) => void;
}

/** The two read slots. With one of them filled, it offers the mate that the names suggest. */
export function ReadPairPicker({ traces, onBrowse, onPick }: ReadPairPickerProps) {
  const emptyRole = READ_ROLES.find(role => !traces[role]);
  const singleTrace = emptyRole && (traces.forward ?? traces.reverse);
  const { data: mate } = useQuery(
    async stores => singleTrace && suggestMate(stores, singleTrace),
    [singleTrace],
  );
  return (
    <Card>
      {READ_ROLES.map(role => (
        <ReadRow
          key={role}
          readRole={role}
          name={traces[role]?.name}
          onPress={() => onBrowse(role)}
        />
      ))}
      {mate && emptyRole && (
        <ListRow
          kind="action"
          icon={Link}
          title={mate.name}
          isName
          subtitle={`Use as the ${emptyRole} read`}
          onPress={() => onPick(emptyRole, mate)}
        />
      )}
    </Card>
  );
}
