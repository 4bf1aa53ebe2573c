import GitMerge from 'lucide-react-native/icons/git-merge';
import type { ReactNode } from 'react';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { describeConsensusSummary } from '../../domain/consensus/describeConsensus';
import type { ConsensusSummary } from '../../domain/results/consensusRecord';
import { isOutOfDate, type ResultListItem } from '../../domain/results/savedResult';
import { formatDate } from '../../domain/text/formatDates';
import { QueryStatus } from '../shared/QueryStatus';
import { usePagedQuery } from '../shared/usePagedQuery';

interface SavedConsensusListProps {
  /** Scrolls above the list, which then gets a heading of its own. */
  header?: ReactNode;
  onOpen: (consensusId: string) => void;
}

export function SavedConsensusList({ header, onOpen }: SavedConsensusListProps) {
  const query = usePagedQuery(({ consensuses }, page) => consensuses.list({}, page), []);
  const records = query.data ?? [];
  return (
    <CardList
      items={records}
      getKey={record => record.id}
      renderRow={record => (
        <ListRow
          title={record.name}
          isName
          subtitle={describeRecord(record)}
          badge={isOutOfDate(record) ? { label: 'Out of date', tone: 'warning' } : undefined}
          onPress={() => onOpen(record.id)}
        />
      )}
      header={
        header && (
          <>
            {header}
            {records.length > 0 && <Section title="Saved">{null}</Section>}
          </>
        )
      }
      empty={
        query.data ? (
          <EmptyState
            icon={GitMerge}
            title="No saved consensus yet"
            hint="Choose a forward and a reverse read, check where they disagree, then save."
          />
        ) : (
          <QueryStatus query={query} />
        )
      }
      onEndReached={query.loadMore}
    />
  );
}

function describeRecord(record: ResultListItem<ConsensusSummary>): string {
  const notes = [formatDate(record.createdAt)];
  if (record.sources.some(source => source.status === 'deleted')) notes.push('read deleted');
  if (record.summary.isForced) notes.push('merged anyway');
  return `${describeConsensusSummary(record.summary)}\n${notes.join(' · ')}`;
}
