import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { pickAndImportFiles } from '../../actions/import/pickAndImportFiles';
import { generateSampleData } from '../../actions/library/generateSampleData';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { useOperation } from '../../components/useOperation';
import { formatDate } from '../../domain/text/formatDates';
import { TRACE_FORMAT_LABELS } from '../../domain/trace/decodedTrace';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsImporting, selectLatestImportNumber } from '../../state/importSlice';
import type { Stores } from '../../storage/repository';
import type { TraceFilter, TraceSort } from '../../storage/stores/traceSummaryStore';
import type { TabParams } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
import { useQuery } from '../shared/useQuery';
import { BatchLink } from './BatchLink';
import { ImportStatus } from './import/ImportStatus';
import { useIncomingFiles } from './import/useIncomingFiles';
import { LibraryControls } from './LibraryControls';
import { EmptyLibrary, NoMatchingTraces } from './LibraryEmptyStates';
import { LibraryMenu } from './LibraryMenu';
import { useSelection } from './selection/useSelection';
import { TraceListScreen } from './traceList/TraceListScreen';

const NO_FILTER: TraceFilter = {};

async function readOverview({ traceSummaries, batches }: Stores) {
  return { traceCount: await traceSummaries.count(NO_FILTER), batches: await batches.list() };
}

function formatSubtitle(trace: TraceSummary): string {
  return `${TRACE_FORMAT_LABELS[trace.format]} · ${formatDate(trace.importedAt)}`;
}

export function LibraryScreen({ navigation }: { navigation: BottomTabNavigationProp<TabParams> }) {
  const dispatch = useAppDispatch();
  const importOperation = useOperation();
  const sampleOperation = useOperation();
  const selection = useSelection();
  const listRef = useRef<FlashListRef<TraceSummary>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const [sort, setSort] = useState<TraceSort>('date');
  const isImporting = useAppSelector(selectIsImporting);
  const latestImportNumber = useAppSelector(selectLatestImportNumber);
  const overview = useQuery(stores => readOverview(stores), []);
  const { traceCount = 0, batches = [] } = overview.data ?? {};
  const hasTraces = traceCount > 0;
  const isSelecting = selection.selectedIds !== null;
  const exitSelection = selection.exit;

  useIncomingFiles();

  // Nothing may hide a new import's progress, outcome or rows.
  useEffect(() => {
    setFilter(NO_FILTER);
    exitSelection();
    listRef.current?.scrollToTop();
  }, [exitSelection, latestImportNumber]);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isSelecting ? 'none' : 'flex' } });
  }, [isSelecting, navigation]);

  const isFilteredBatchDeleted =
    filter.batchId !== undefined && !batches.some(({ id }) => id === filter.batchId);
  if (isFilteredBatchDeleted) setFilter({ ...filter, batchId: undefined });

  const startImport = () => importOperation.run(() => dispatch(pickAndImportFiles()));
  const startSampleImport = () => sampleOperation.run(() => dispatch(generateSampleData()));
  const startSelection = () => selection.select([]);

  function renderEmptyState() {
    if (!overview.data) return <QueryStatus query={overview} />;
    if (hasTraces) return <NoMatchingTraces onClearFilter={() => setFilter(NO_FILTER)} />;
    return (
      <EmptyLibrary
        isImporting={isImporting}
        onImport={startImport}
        onGenerateSampleData={startSampleImport}
      />
    );
  }

  return (
    <TraceListScreen
      title="Library"
      actions={
        <>
          <LibraryMenu
            hasTraces={hasTraces}
            onSelect={startSelection}
            onGenerateSampleData={startSampleImport}
          />
          {hasTraces && (
            <Button label="Import" icon={Plus} isBusy={isImporting} onPress={startImport} />
          )}
        </>
      }
      filter={filter}
      sort={sort}
      selection={selection}
      getSubtitle={formatSubtitle}
      listRef={listRef}
      listHeader={
        <>
          <ErrorNotice error={importOperation.error ?? sampleOperation.error} />
          <ImportStatus />
          {hasTraces && (
            <LibraryControls
              traceCount={traceCount}
              batches={batches}
              filter={filter}
              sort={sort}
              onFilterChange={setFilter}
              onSortChange={setSort}
              onSelect={isSelecting ? undefined : startSelection}
            />
          )}
          {!filter.searchText && <BatchLink batches={batches} filteredBatchId={filter.batchId} />}
        </>
      }
      empty={renderEmptyState()}
    />
  );
}
