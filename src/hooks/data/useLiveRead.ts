import { useCallback } from 'react';
import { reconnectFirestore } from '../../api/connection';
import { useServices } from '../../context/ServicesContext';
import type { LiveRead } from '../../store/reads/defineLiveRead';
import { useIsOnline } from '../device/useIsOnline';
import type { TimedResource } from './resource';
import { useTimedResource } from './useTimedResource';

/** This named type and the `NoInfer` below let TypeScript infer `Value` from a nested query hook call. */
interface LiveQuery<Value> {
  currentData?: LiveRead<Value>;
}

/**
 * Turns the query hook result of a `defineLiveRead` endpoint into a resource.
 * `errorReason` is set for as long as the listener is reconnecting.
 */
export function useLiveRead<Value>({
  currentData,
}: LiveQuery<Value>): TimedResource<NoInfer<Value>> {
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

  return useTimedResource(currentData, errorReason, refresh);
}
