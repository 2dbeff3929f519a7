import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { FirebaseClient } from '../../api/firebaseClient';
import type { LiveObserver } from '../../api/listeners';
import { selectUserId } from '../auth/sessionSlice';
import type { RootState, StoreDependencies } from '../types';
import { readStoredCopy, storeCopy } from './storedCopies';

export interface LiveRead<Value> {
  /** Undefined until the stored copy or the first snapshot arrives. */
  value: Value | undefined;
  readAt: number;
  interruptionReason: string | null;
}

interface CacheEntryApi<Value> {
  extra: unknown;
  getState(): unknown;
  getCacheEntry(): { endpointName?: string };
  cacheDataLoaded: Promise<{ data: LiveRead<Value> }>;
  cacheEntryRemoved: Promise<void>;
  updateCachedData(update: () => LiveRead<Value>): unknown;
}

/**
 * Defines an endpoint that starts from the stored copy and then follows a Firestore listener.
 * The listener stops when the last component that uses the endpoint unmounts.
 */
export function defineLiveRead<Value, Argument>(
  listenToValue: (
    client: FirebaseClient,
    argument: Argument,
    observer: LiveObserver<Value>,
  ) => () => void,
) {
  return {
    keepUnusedDataFor: 0,

    async queryFn(
      argument: Argument,
      api: BaseQueryApi,
    ): Promise<{ data: LiveRead<Value> }> {
      const state = api.getState() as RootState;
      // A refetch on focus or reconnection must not replace what the listener has delivered.
      const currentRead = state.api.queries[api.queryCacheKey ?? '']?.data;
      if (currentRead) {
        return { data: currentRead as LiveRead<Value> };
      }
      const address = {
        userId: selectUserId(state),
        endpointName: api.endpoint,
        argument,
      };
      const storedCopy = await readStoredCopy<Value>(
        api.extra as StoreDependencies,
        address,
      );
      return {
        data: {
          value: undefined,
          readAt: 0,
          ...storedCopy,
          interruptionReason: null,
        },
      };
    },

    async onCacheEntryAdded(
      argument: Argument,
      api: CacheEntryApi<Value>,
    ): Promise<void> {
      let { data: read } = await api.cacheDataLoaded;
      function updateRead(changes: Partial<LiveRead<Value>>): void {
        read = { ...read, ...changes };
        api.updateCachedData(() => read);
      }

      const dependencies = api.extra as StoreDependencies;
      const { endpointName = '' } = api.getCacheEntry();
      const unsubscribe = listenToValue(dependencies.firebase, argument, {
        onValue(value) {
          const copy = { value, readAt: dependencies.getMonotonicTime() };
          const userId = selectUserId(api.getState() as RootState);
          updateRead({ ...copy, interruptionReason: null });
          storeCopy(dependencies, { userId, endpointName, argument }, copy);
        },
        onInterruption: interruptionReason =>
          updateRead({ interruptionReason }),
      });
      await api.cacheEntryRemoved;
      unsubscribe();
    },
  };
}
