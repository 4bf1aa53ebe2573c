import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../components/theme/tokens';
import type { TraceFilter } from '../../../storage/stores/traceSummaryStore';
import { useQuery } from '../../shared/useQuery';
import type { Selection } from './useSelection';

interface SelectionHeaderActionsProps {
  filter: TraceFilter;
  selection: Selection;
}

/** "All" selects every trace that matches `filter`, including those of pages not yet loaded. */
export function SelectionHeaderActions({ filter, selection }: SelectionHeaderActionsProps) {
  const { data: matchingIds = [] } = useQuery(
    stores => stores.traceSummaries.listIds(filter, 'name'),
    [filter],
  );
  const hasMatches = matchingIds.length > 0;
  const isAllSelected = hasMatches && matchingIds.every(id => selection.selectedIds?.has(id));
  return (
    <>
      <Button
        label={isAllSelected ? 'None' : 'All'}
        accessibleName={isAllSelected ? 'Select none' : 'Select all'}
        variant="plain"
        isDisabled={!hasMatches}
        onPress={() => selection.select(isAllSelected ? [] : matchingIds)}
        style={styles.selectAllButton}
      />
      <Button label="Done" onPress={selection.exit} />
    </>
  );
}

const styles = StyleSheet.create({ selectAllButton: { paddingHorizontal: SPACING.sm } });
