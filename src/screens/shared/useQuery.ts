import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type DependencyList } from 'react';
import { readStorage } from '../../actions/storage/readStorage';
import { describeError, type ErrorDescription } from '../../domain/userError';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectStorageRevision } from '../../state/storageSlice';
import type { Stores } from '../../storage/repository';

type Query<Data> = (stores: Stores) => Promise<Data>;

export interface QueryResult<Data> {
  /** Undefined until the first result for the current `dependencies` arrives. */
  data: Data | undefined;
  error: ErrorDescription | null;
  retry(): void;
}

interface QueryOptions {
  /** Keeps returning the previous data while a query with new `dependencies` runs. */
  keepPreviousData?: boolean;
  /** True for data that never changes (channels), which is then not read again after a commit. */
  isImmutable?: boolean;
}

interface SettledQuery<Data> {
  query: Query<Data>;
  revision: number;
  data?: Data;
  error?: ErrorDescription;
}

/**
 * Reads from the library, and reads again after each committed change. A screen that is not
 * focused catches up when it regains focus.
 */
export function useQuery<Data>(
  queryFunction: Query<Data>,
  dependencies: DependencyList,
  { keepPreviousData = false, isImmutable = false }: QueryOptions = {},
): QueryResult<Data> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const revision = useAppSelector(state =>
    isFocused && !isImmutable ? selectStorageRevision(state) : 0,
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule checks each call of useQuery.
  const query = useCallback(queryFunction, dependencies);
  const [settled, setSettled] = useState<SettledQuery<Data> | null>(null);

  const isSameQuery = settled?.query === query;
  const needsRun = isFocused && !(isSameQuery && settled.revision === revision);
  useEffect(() => {
    if (!needsRun) return undefined;
    let isSuperseded = false;
    dispatch(readStorage(query))
      .then(
        data => ({ data }),
        error => ({ error: describeError(error) }),
      )
      .then(outcome => {
        if (!isSuperseded) setSettled({ query, revision, ...outcome });
      });
    return () => {
      isSuperseded = true;
    };
  }, [dispatch, needsRun, query, revision]);

  const retry = useCallback(() => setSettled(null), []);
  const visible = isSameQuery || keepPreviousData ? settled : null;
  return { data: visible?.data, error: visible?.error ?? null, retry };
}
