import { createAction } from '@reduxjs/toolkit';
import { getTimeZone } from 'react-native-localize';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../domain/shared/limits';
import { endSession, ensureUser, type Account } from '../../api/auth';
import { getI18n } from '../../i18n/getI18n';
import { getErrorReason } from '../../utils/errors';
import { collectionsChanged, signedOut } from '../actions';
import { baseApi } from '../baseApi';
import { retryUntilConnected } from '../retryUntilConnected';
import { selectActiveLanguage } from '../settings/selectActiveLanguage';
import { listKeys, removeValues } from '../storage/jsonStorage';
import { getCachePrefix } from '../storage/storageKeys';
import type { ListenerApi, StartListening } from '../types';
import { sendQueuedWrites } from '../writeQueue/sendQueuedWrites';
import { selectAllWrites } from '../writeQueue/writeQueueSlice';
import { removeQueuedWrites } from '../writeQueue/writeStorage';
import { selectSignUpName, selectUserId, signedIn } from './sessionSlice';

export const accountChanged = createAction<Account | null>(
  'session/accountChanged',
);
export const signInRefused = createAction<{ reason: string }>(
  'session/signInRefused',
);

/** Returns whether the account has a `users` document. A refusal ends the Firebase session. */
async function registerAccount(
  account: Account,
  api: ListenerApi,
): Promise<boolean> {
  const language = selectActiveLanguage(api.getState());
  const name =
    selectSignUpName(api.getState()) ||
    account.displayName ||
    getI18n(language).t('auth:defaultName');
  const request = {
    displayName: name.slice(0, MAX_DISPLAY_NAME_LENGTH),
    language,
    timeZone: getTimeZone(),
  };
  try {
    await retryUntilConnected(api, () =>
      ensureUser(api.extra.firebase, request),
    );
    return true;
  } catch (error) {
    api.throwIfCancelled();
    api.dispatch(signInRefused({ reason: getErrorReason(error) }));
    await endSession(api.extra.firebase);
    return false;
  }
}

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: accountChanged,
    effect: async ({ payload: account }, api) => {
      api.cancelActiveListeners();
      const previousUserId = selectUserId(api.getState());
      const isSameUser = previousUserId === account?.userId;
      if (previousUserId && !isSameUser) {
        api.dispatch(signedOut({ userId: previousUserId }));
      }
      if (account && (isSameUser || (await registerAccount(account, api)))) {
        api.dispatch(signedIn(account));
        if (!isSameUser) {
          // A guest's read of a private or friends-only recipe is cached as null.
          api.dispatch(collectionsChanged(['recipes']));
        }
        await sendQueuedWrites(api);
      }
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: async ({ payload }, { dispatch, extra }) => {
      dispatch(baseApi.util.resetApiState());
      const cachePrefix = getCachePrefix(payload.userId);
      await extra.runExclusive(cachePrefix, async () =>
        removeValues(extra.storage, await listKeys(extra.storage, cachePrefix)),
      );
    },
  });

  // Committed writes hold the account's data, and only overlay the copies that sign-out removes.
  startListening({
    actionCreator: signedOut,
    effect: async ({ payload }, { dispatch, getState }) => {
      const committedWrites = selectAllWrites(getState()).filter(
        write =>
          write.userId === payload.userId && write.status === 'committed',
      );
      await dispatch(removeQueuedWrites(committedWrites));
    },
  });
}
