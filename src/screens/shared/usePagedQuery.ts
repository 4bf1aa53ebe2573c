import { useCallback, useState, type DependencyList } from 'react';
import type { Stores } from '../../storage/repository';
import type { Page } from '../../storage/sql';
import { useQuery, type QueryResult } from './useQuery';

const INITIAL_ROW_LIMIT = 50;

interface PagedQueryResult<Row> extends QueryResult<Row[]> {
  /** Pass it to the list's `onEndReached`. */
  loadMore(): void;
}

/** A `useQuery` for long lists. It reads the first rows only, and doubles the limit on demand. */
export function usePagedQuery<Row>(
  queryFunction: (stores: Stores, page: Page) => Promise<Row[]>,
  dependencies: DependencyList,
): PagedQueryResult<Row> {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule checks each call of usePagedQuery.
  const query = useCallback(queryFunction, dependencies);
  const [extension, setExtension] = useState({ query, limit: INITIAL_ROW_LIMIT });
  const limit = extension.query === query ? extension.limit : INITIAL_ROW_LIMIT;
  const result = useQuery(stores => query(stores, { offset: 0, limit }), [query, limit], {
    keepPreviousData: true,
  });

  function loadMore() {
    if (result.data?.length === limit) setExtension({ query, limit: limit * 2 });
  }
  return { ...result, loadMore };
}
