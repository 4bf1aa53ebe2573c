import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetControl } from '../../components/sheets/useSheet';
import { formatDate } from '../../domain/text/formatDates';
import { formatCount } from '../../domain/text/formatNumbers';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import type { TraceFilter } from '../../storage/stores/traceSummaryStore';
import { QueryStatus } from './QueryStatus';
import { usePagedQuery } from './usePagedQuery';

interface TracePickerSheetProps {
  control: SheetControl;
  title: string;
  /** With 'single' a tap closes the sheet. With 'multiple' the owner toggles the tapped trace. */
  mode: 'single' | 'multiple';
  selectedIds: readonly string[];
  /** Returns why `trace` cannot be picked, or undefined when it can. */
  getDisabledReason?: (trace: TraceSummary) => string | undefined;
  /** Must keep its identity between renders. */
  filter?: TraceFilter;
  onPick: (trace: TraceSummary) => void;
}

export function TracePickerSheet(props: TracePickerSheetProps) {
  const { control, title, mode } = props;
  return (
    <Sheet
      control={control}
      title={title}
      layout="fill"
      footer={mode === 'multiple' && <Button label="Done" onPress={control.close} />}
    >
      <TracePickerList {...props} />
    </Sheet>
  );
}

function TracePickerList({
  control,
  mode,
  selectedIds,
  getDisabledReason,
  filter,
  onPick,
}: TracePickerSheetProps) {
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    (stores, page) => stores.traceSummaries.list({ ...filter, searchText }, 'date', page),
    [filter, searchText],
  );

  function renderRow(trace: TraceSummary) {
    const disabledReason = getDisabledReason?.(trace);
    const description = `${formatCount(trace.keptLength, 'base')} kept · ${formatDate(trace.importedAt)}`;
    return (
      <ListRow
        kind={mode === 'single' ? 'radio' : 'checkbox'}
        title={trace.name}
        isName
        subtitle={disabledReason ?? description}
        isChecked={selectedIds.includes(trace.id)}
        isDisabled={disabledReason !== undefined}
        onPress={() => {
          onPick(trace);
          if (mode === 'single') control.close();
        }}
      />
    );
  }

  const emptyHint =
    searchText === '' ? 'Import traces in the Library first.' : 'Try another part of the name.';
  return (
    <CardList
      items={query.data ?? []}
      getKey={trace => trace.id}
      renderRow={renderRow}
      header={
        <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
      }
      empty={
        query.data ? (
          <EmptyState icon={SearchX} title="No traces found" hint={emptyHint} />
        ) : (
          <QueryStatus query={query} />
        )
      }
      onEndReached={query.loadMore}
    />
  );
}
