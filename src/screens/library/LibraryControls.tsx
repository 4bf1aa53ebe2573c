import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { SPACING } from '../../components/theme/tokens';
import type { Batch } from '../../domain/batches/batch';
import { VERDICT_KINDS, VERDICT_LABELS } from '../../domain/verdicts/readVerdict';
import type { TraceFilter, TraceSort } from '../../storage/stores/traceSummaryStore';
import { FilterChip } from './FilterChip';

/** A smaller library fits on one screen, where filters would only add clutter. */
const MINIMUM_FILTERABLE_TRACE_COUNT = 8;

const SORT_LABELS: Record<TraceSort, string> = { date: 'Date', name: 'Name', quality: 'Quality' };
const SORT_OPTIONS = (['date', 'name', 'quality'] as const).map(value => ({
  value,
  label: SORT_LABELS[value],
}));
const VERDICT_OPTIONS = VERDICT_KINDS.map(value => ({ value, label: VERDICT_LABELS[value] }));

interface LibraryControlsProps {
  traceCount: number;
  batches: readonly Batch[];
  filter: TraceFilter;
  sort: TraceSort;
  onFilterChange: (filter: TraceFilter) => void;
  onSortChange: (sort: TraceSort) => void;
  /** Undefined in selection mode. */
  onSelect: (() => void) | undefined;
}

export function LibraryControls({
  traceCount,
  batches,
  filter,
  sort,
  onFilterChange,
  onSortChange,
  onSelect,
}: LibraryControlsProps) {
  const sortSheet = useSheet();
  const hasFilters =
    traceCount >= MINIMUM_FILTERABLE_TRACE_COUNT ||
    batches.length > 0 ||
    filter.verdict !== undefined;
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <View style={styles.searchField}>
          <SearchField
            label="Search by name"
            value={filter.searchText ?? ''}
            onChangeText={searchText => onFilterChange({ ...filter, searchText })}
          />
        </View>
        <Button
          label={SORT_LABELS[sort]}
          accessibleName={`Sort: ${SORT_LABELS[sort]}`}
          variant="secondary"
          icon={ArrowUpDown}
          onPress={sortSheet.open}
        />
      </View>
      {hasFilters && (
        <View style={styles.row}>
          {batches.length > 0 && (
            <FilterChip
              label="Batch"
              allLabel="All traces"
              options={batches.map(({ id, name }) => ({ value: id, label: name }))}
              value={filter.batchId}
              onChange={batchId => onFilterChange({ ...filter, batchId })}
            />
          )}
          <FilterChip
            label="Verdict"
            allLabel="Any verdict"
            options={VERDICT_OPTIONS}
            value={filter.verdict}
            onChange={verdict => onFilterChange({ ...filter, verdict })}
          />
          {onSelect && (
            <Button label="Select" variant="plain" onPress={onSelect} style={styles.selectButton} />
          )}
        </View>
      )}
      <OptionSheet
        control={sortSheet}
        title="Sort by"
        options={SORT_OPTIONS}
        value={sort}
        onChange={onSortChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  searchField: { flexGrow: 1, flexBasis: 160 },
  selectButton: { marginLeft: 'auto', paddingHorizontal: SPACING.sm },
});
