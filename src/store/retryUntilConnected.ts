import { computeBackoffMs } from '../utils/computeBackoffMs';
import { isConnectionError } from '../utils/errors';
import { connectionChanged, selectIsOnline } from './device/deviceSlice';
import type { ListenerApi } from './types';

/**
 * Sends `request` once online, and again with backoff after each connection error.
 * Rejects on any other error and when the listener is cancelled.
 */
export async function retryUntilConnected(
  api: ListenerApi,
  request: () => Promise<void>,
): Promise<void> {
  for (let retryCount = 0; ; retryCount++) {
    if (!selectIsOnline(api.getState())) {
      await api.condition((_action, state) => selectIsOnline(state));
    }
    try {
      return await api.pause(request());
    } catch (error) {
      if (!isConnectionError(error)) {
        throw error;
      }
      await api.condition(
        connectionChanged.match,
        computeBackoffMs(retryCount),
      );
    }
  }
}
