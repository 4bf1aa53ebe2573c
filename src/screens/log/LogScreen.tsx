import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { exportLog } from '../../actions/log/exportLog';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { OperationStatus } from '../../components/OperationStatus';
import { Screen } from '../../components/Screen';
import type { Option } from '../../components/SegmentedControl';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { SPACING } from '../../components/theme/tokens';
import { useOperation } from '../../components/useOperation';
import { LOG_ACTION_LABELS, LOG_ACTIONS, type LogAction } from '../../domain/log/logEntry';
import { useAppDispatch } from '../../state/hooks';
import { QueryStatus } from '../shared/QueryStatus';
import { usePagedQuery } from '../shared/usePagedQuery';
import { LogRow } from './LogRow';

const UNFILTERED_LABEL = 'All actions';

const FILTER_OPTIONS: Option<LogAction | undefined>[] = [
  { value: undefined, label: UNFILTERED_LABEL },
  ...LOG_ACTIONS.map(action => ({ value: action, label: LOG_ACTION_LABELS[action] })),
];

export function LogScreen() {
  const dispatch = useAppDispatch();
  const filterSheet = useSheet();
  const exportOperation = useOperation();
  const [action, setAction] = useState<LogAction>();
  const query = usePagedQuery(
    ({ log }, page) => log.list({ action, order: 'newestFirst' }, page),
    [action],
  );
  const filterLabel = action ? LOG_ACTION_LABELS[action] : UNFILTERED_LABEL;
  const isLogEmpty = action === undefined && query.data?.length === 0;

  const emptyState = action ? (
    <EmptyState
      icon={ListFilter}
      title="No entries of this kind"
      hint="Nothing in the log matches this filter."
    >
      <Button label="Show all actions" variant="secondary" onPress={() => setAction(undefined)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={ScrollText}
      title="Nothing logged yet"
      hint="Import a trace in the Library. Every import, trim, edit, result and export is recorded here."
    />
  );

  return (
    <Screen title="Log" layout="fill">
      {!isLogEmpty && (
        <View style={styles.controls}>
          <View style={styles.buttons}>
            <Button
              label={filterLabel}
              accessibleName={`Filter: ${filterLabel}`}
              variant="secondary"
              icon={ListFilter}
              onPress={filterSheet.open}
            />
            <Button
              label="Export as text"
              variant="secondary"
              icon={Share}
              isBusy={exportOperation.isRunning}
              onPress={() => exportOperation.run(options => dispatch(exportLog(options)))}
            />
          </View>
          <OperationStatus operation={exportOperation} label="Exporting the log" />
        </View>
      )}
      <CardList
        items={query.data ?? []}
        getKey={entry => String(entry.id)}
        renderRow={entry => <LogRow entry={entry} />}
        empty={query.data ? emptyState : <QueryStatus query={query} />}
        onEndReached={query.loadMore}
      />
      <OptionSheet
        control={filterSheet}
        title="Show"
        options={FILTER_OPTIONS}
        value={action}
        onChange={setAction}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
