import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { renameTrace } from '../../../actions/library/renameTrace';
import { CardList } from '../../../components/CardList';
import { Screen } from '../../../components/Screen';
import type { ScreenHeaderProps } from '../../../components/ScreenHeader';
import { RenameSheet } from '../../../components/sheets/RenameSheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { formatInteger } from '../../../domain/text/formatNumbers';
import type { TraceSummary } from '../../../domain/trace/traceRecord';
import { useAppDispatch } from '../../../state/hooks';
import type { TraceFilter, TraceSort } from '../../../storage/stores/traceSummaryStore';
import { useAppNavigation } from '../../routes';
import { QueryStatus } from '../../shared/QueryStatus';
import { usePagedQuery } from '../../shared/usePagedQuery';
import { SelectionHeaderActions } from '../selection/SelectionHeaderActions';
import { SelectionToolbar } from '../selection/SelectionToolbar';
import type { Selection } from '../selection/useSelection';
import { DeleteTracesSheet, type DeleteRequest } from './DeleteTracesSheet';
import { TraceListRow, type RowHandlers } from './TraceListRow';

interface TraceListScreenProps extends ScreenHeaderProps {
  /** Must keep its identity between renders. */
  filter: TraceFilter;
  sort: TraceSort;
  selection: Selection;
  getSubtitle: (trace: TraceSummary) => string;
  listHeader: ReactNode;
  empty: ReactElement;
  /** Pinned below the list, except in selection mode. */
  footer?: ReactNode;
  listRef?: Ref<FlashListRef<TraceSummary>>;
}

/** A paged list of traces with swipe actions and a selection mode: the Library, or one batch. */
export function TraceListScreen({
  filter,
  sort,
  selection,
  getSubtitle,
  listHeader,
  empty,
  listRef,
  ...screenProps
}: TraceListScreenProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const query = usePagedQuery(
    (stores, page) => stores.traceSummaries.list(filter, sort, page),
    [filter, sort],
  );
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const renameSheet = useSheet<TraceSummary>();
  const deleteSheet = useSheet<DeleteRequest>();

  const { selectedIds, toggle: toggleSelection } = selection;
  const { open: openRenameSheet, value: traceToRename } = renameSheet;
  const { open: openDeleteSheet } = deleteSheet;
  const handlers = useMemo<RowHandlers>(
    () => ({
      toggleSelection,
      revealActions: setRevealedId,
      concealActions: traceId =>
        setRevealedId(currentId => (currentId === traceId ? null : currentId)),
      openTrace(traceId) {
        setRevealedId(null);
        navigation.navigate('Trace', { traceId });
      },
      requestRename(trace) {
        setRevealedId(null);
        openRenameSheet(trace);
      },
      requestDelete({ id, name }) {
        setRevealedId(null);
        openDeleteSheet({ traceIds: [id], name });
      },
    }),
    [navigation, openDeleteSheet, openRenameSheet, toggleSelection],
  );

  const onlySelectedTrace =
    selectedIds?.size === 1 ? query.data?.find(({ id }) => selectedIds.has(id)) : undefined;
  const selectionHeaderProps = selectedIds && {
    title: `${formatInteger(selectedIds.size)} selected`,
    actions: <SelectionHeaderActions filter={filter} selection={selection} />,
  };

  return (
    <>
      <Screen layout="fill" {...(selectionHeaderProps ?? screenProps)}>
        <CardList
          ref={listRef}
          items={query.data ?? []}
          getKey={trace => trace.id}
          renderRow={trace => (
            <TraceListRow
              trace={trace}
              subtitle={getSubtitle(trace)}
              isSelected={selectedIds?.has(trace.id)}
              isRevealed={!selectedIds && trace.id === revealedId}
              handlers={handlers}
            />
          )}
          header={listHeader}
          empty={query.data ? empty : <QueryStatus query={query} />}
          onEndReached={query.loadMore}
        />
      </Screen>
      {selectedIds && (
        <SelectionToolbar
          selectedIds={selectedIds}
          onRename={onlySelectedTrace && (() => openRenameSheet(onlySelectedTrace))}
          onDelete={() =>
            openDeleteSheet({ traceIds: [...selectedIds], name: onlySelectedTrace?.name })
          }
        />
      )}
      {traceToRename && (
        <RenameSheet
          control={renameSheet}
          title="Rename trace"
          currentName={traceToRename.name}
          onRename={name => dispatch(renameTrace(traceToRename.id, name)).then(selection.exit)}
        />
      )}
      <DeleteTracesSheet control={deleteSheet} onDeleted={selection.exit} />
    </>
  );
}
