import { useState } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { isOutOfDate } from '../../domain/results/savedResult';
import { formatDate } from '../../domain/text/formatDates';
import { ALL_ROWS } from '../../storage/sql';
import { useAppNavigation } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
import { useQuery } from '../shared/useQuery';

/** More rows than this would push the reference out of view. */
const COLLAPSED_ROW_COUNT = 2;

/** Lists the alignments of one trace or consensus, newest first. Renders nothing without any. */
export function SavedAlignments({ sourceId }: { sourceId: string }) {
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useQuery(stores => stores.alignments.list({ sourceId }, ALL_ROWS), [sourceId]);
  const items = query.data ?? [];
  if (query.error) return <QueryStatus query={query} />;
  if (items.length === 0) return null;

  const isCollapsed = !isExpanded && items.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <Section title="Saved alignments">
      <Card>
        {(isCollapsed ? items.slice(0, COLLAPSED_ROW_COUNT) : items).map(item => (
          <ListRow
            key={item.id}
            isName
            title={item.summary.referenceName}
            subtitle={`${isOutOfDate(item) ? 'Out of date' : item.summary.outcome} · ${formatDate(item.createdAt)}`}
            onPress={() => navigation.navigate('Alignment', { alignmentId: item.id })}
          />
        ))}
        {isCollapsed && (
          <ListRow
            kind="action"
            title={`Show all ${items.length} alignments`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}
