import { useMemo } from 'react';
import type { TimedResource } from './resource';

/** Builds a resource with a stable identity from the result of a stored or live read. */
export function useTimedResource<Value>(
  read: { value: Value | undefined; readAt: number } | undefined,
  errorReason: string | undefined,
  refresh: () => Promise<void>,
): TimedResource<Value> {
  // A stored copy must not outlast the user's access to it.
  const data = errorReason === 'forbidden' ? undefined : read?.value;
  const readAt = read?.readAt ?? 0;
  return useMemo(
    () => ({ data, errorReason, refresh, readAt }),
    [data, errorReason, refresh, readAt],
  );
}
