import GitMerge from 'lucide-react-native/icons/git-merge';
import { memo } from 'react';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import type { Pairing } from '../../domain/pairing/buildPairing';
import { isReadPair, type ReadPair } from '../../domain/pairing/pairCorrections';
import { formatInteger } from '../../domain/text/formatNumbers';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import { PairRow } from './PairRow';

interface PairListProps {
  pairing: Pairing;
  onEdit: (item: ReadPair | TraceSummary) => void;
}

/** Unpaired reads come first. Memoised, because a merge's progress renders the screen often. */
export const PairList = memo(function PairList({
  pairing: { pairs, singles },
  onEdit,
}: PairListProps) {
  const items = [...singles, ...pairs];
  if (items.length === 0) {
    return (
      <EmptyState
        icon={GitMerge}
        title="Nothing to pair"
        hint="These traces have been deleted. Go back and select others."
      />
    );
  }

  function renderRow(item: ReadPair | TraceSummary) {
    if (isReadPair(item)) return <PairRow pair={item} onPress={() => onEdit(item)} />;
    return (
      <ListRow
        kind="action"
        title={item.name}
        isName
        subtitle="Tap to choose its mate"
        badge={{ label: 'Unpaired', tone: 'warning' }}
        onPress={() => onEdit(item)}
      />
    );
  }

  const stats = [
    { label: 'Reads', value: formatInteger(2 * pairs.length + singles.length) },
    { label: 'Pairs', value: formatInteger(pairs.length) },
    { label: 'Unpaired', value: formatInteger(singles.length) },
  ];
  return (
    <CardList
      items={items}
      getKey={item => (isReadPair(item) ? item.forward.id : item.id)}
      renderRow={renderRow}
      header={
        <>
          <StatRow stats={stats} />
          {pairs.length === 0 ? (
            <Notice
              tone="accent"
              title="No pairs found in the names"
              detail="Mates need one sample name and a direction or primer, as in soil3_27F and soil3_1492R. Tap a read to pair it yourself."
            />
          ) : (
            <Text variant="caption" color="muted">
              Paired by name. Tap a row to correct it.
            </Text>
          )}
        </>
      }
    />
  );
});
