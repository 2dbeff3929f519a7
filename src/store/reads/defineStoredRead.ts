import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { FirebaseClient } from '../../api/firebaseClient';
import { getErrorReason, UNKNOWN_REASON } from '../../utils/errors';
import { selectUserId } from '../auth/sessionSlice';
import { createCollectionTags, type ReadError } from '../baseApi';
import { selectIsOnline } from '../device/deviceSlice';
import type { RootState, StoreDependencies } from '../types';
import { readStoredCopy, storeCopy, type StoredCopy } from './storedCopies';

export interface StoredRead<Value> extends StoredCopy<Value> {
  isFromStorage: boolean;
}

/**
 * Defines an endpoint that answers its first request from the stored copy, if there is one,
 * and every refetch from the server. `useStoredRead` refetches after a stored answer.
 * A committed write to one of `collections` also causes a refetch.
 */
export function defineStoredRead<Value, Argument = void>(
  fetchValue: (client: FirebaseClient, argument: Argument) => Promise<Value>,
  collections: string[],
) {
  return {
    providesTags: createCollectionTags(collections),
    async queryFn(
      argument: Argument,
      api: BaseQueryApi,
    ): Promise<{ data: StoredRead<Value> } | { error: ReadError }> {
      const dependencies = api.extra as StoreDependencies;
      const getState = api.getState as () => RootState;
      const address = {
        userId: selectUserId(getState()),
        endpointName: api.endpoint,
        argument,
      };

      const storedCopy = api.forced
        ? undefined
        : await readStoredCopy<Value>(dependencies, address);
      if (storedCopy) {
        return { data: { ...storedCopy, isFromStorage: true } };
      }
      if (!selectIsOnline(getState())) {
        return { error: { reason: 'offline' } };
      }
      try {
        const readAt = dependencies.getMonotonicTime();
        const value = await fetchValue(dependencies.firebase, argument);
        if (selectUserId(getState()) === address.userId) {
          storeCopy(dependencies, address, { value, readAt });
        }
        return { data: { value, readAt, isFromStorage: false } };
      } catch (error) {
        const reason = getErrorReason(error);
        if (reason === UNKNOWN_REASON) {
          dependencies.crashReporter.reportError(error);
        }
        return { error: { reason } };
      }
    },
  };
}
