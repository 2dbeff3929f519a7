import type { FirebaseClient } from '../../api/firebaseClient';
import { useServices } from '../../context/ServicesContext';
import { collectionsChanged } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import { AppError } from '../../utils/errors';
import { useIsOnline } from '../device/useIsOnline';
import { useLatestCallback } from '../useLatestCallback';

/**
 * Binds an `api/` function to the Firebase client. The call rejects with the reason `offline`
 * without a connection, and refreshes the reads of `changedCollections` when it succeeds.
 */
export function useServerCall<Arguments extends unknown[], Result>(
  callServer: (client: FirebaseClient, ...args: Arguments) => Promise<Result>,
  changedCollections: string[] = [],
): (...args: Arguments) => Promise<Result> {
  const { firebase } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  return useLatestCallback(async (...args: Arguments) => {
    if (!isOnline) {
      throw new AppError('offline');
    }
    const result = await callServer(firebase, ...args);
    dispatch(collectionsChanged(changedCollections));
    return result;
  });
}
