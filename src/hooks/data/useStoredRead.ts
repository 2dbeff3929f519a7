import { useCallback, useEffect } from 'react';
import type { StoredRead } from '../../store/reads/defineStoredRead';
import { getErrorReason } from '../../utils/errors';
import type { TimedResource } from './resource';
import { useTimedResource } from './useTimedResource';

interface StoredQuery<Value> {
  currentData?: StoredRead<Value>;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): PromiseLike<unknown>;
}

/** Turns the query hook result of a `defineStoredRead` endpoint into a resource, and refreshes a stored answer. */
export function useStoredRead<Value>(
  query: StoredQuery<Value>,
): TimedResource<Value> {
  const { currentData, error, isFetching, isUninitialized, refetch } = query;
  const errorReason = error && !isFetching ? getErrorReason(error) : undefined;

  const refresh = useCallback(async () => {
    if (!isUninitialized) {
      await refetch();
    }
  }, [isUninitialized, refetch]);

  useEffect(() => {
    if (currentData?.isFromStorage) {
      refresh();
    }
  }, [currentData, refresh]);

  return useTimedResource(currentData, errorReason, refresh);
}
