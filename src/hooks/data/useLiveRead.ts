import { useCallback, useMemo } from 'react';
import { reconnectFirestore } from '../../api/connection';
import { useServices } from '../../context/ServicesContext';
import type { LiveRead } from '../../store/reads/defineLiveRead';
import { useIsOnline } from '../device/useIsOnline';
import type { TimedResource } from './resource';

/**
 * Turns the query hook result of a `defineLiveRead` endpoint into a resource.
 * `errorReason` is set for as long as the listener is reconnecting.
 */
export function useLiveRead<Value>({
  currentData,
}: {
  currentData?: LiveRead<Value>;
}): TimedResource<Value> {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const errorReason = isOnline
    ? (currentData?.interruptionReason ?? undefined)
    : 'offline';

  const refresh = useCallback(async () => {
    if (errorReason === 'unreachable') {
      await reconnectFirestore(firebase);
    }
  }, [errorReason, firebase]);

  // A stored copy must not outlast the user's access to it.
  const data = errorReason === 'forbidden' ? undefined : currentData?.value;
  const readAt = currentData?.readAt ?? 0;
  return useMemo(
    () => ({ data, errorReason, refresh, readAt }),
    [data, errorReason, refresh, readAt],
  );
}
