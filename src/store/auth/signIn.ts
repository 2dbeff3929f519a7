import { addListener, isAnyOf } from '@reduxjs/toolkit';
import type { FirebaseClient } from '../../api/firebaseClient';
import { AppError } from '../../utils/errors';
import { runWithTimeout } from '../../utils/runWithTimeout';
import { selectIsOnline } from '../device/deviceSlice';
import type { AppThunk } from '../types';
import { signInRefused } from './sessionListeners';
import { signedIn, signInStarted } from './sessionSlice';

const AUTH_TIMEOUT_MS = 15000;

type AuthRequest<Result> = (client: FirebaseClient) => Promise<Result>;

/** Rejects with the reason `timeout` after 15 s, and with `offline` at once. */
export function sendAuthRequest<Result>(
  request: AuthRequest<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, getState, { firebase }) => {
    if (!selectIsOnline(getState())) {
      throw new AppError('offline');
    }
    return runWithTimeout(() => request(firebase), AUTH_TIMEOUT_MS);
  };
}

/** Runs `authenticate` and waits until the session has started, within one timeout. */
export function signIn<Result>(
  authenticate: AuthRequest<Result>,
  signUpName: string | null = null,
): AppThunk<Promise<Result>> {
  return async dispatch => {
    dispatch(signInStarted({ signUpName }));
    let removeListener: (() => void) | undefined;
    const sessionStart = new Promise<void>((resolve, reject) => {
      removeListener = dispatch(
        addListener({
          matcher: isAnyOf(signedIn, signInRefused),
          effect: action =>
            signInRefused.match(action)
              ? reject(new AppError(action.payload.reason))
              : resolve(),
        }),
      );
    });
    try {
      const [result] = await dispatch(
        sendAuthRequest(client =>
          Promise.all([authenticate(client), sessionStart]),
        ),
      );
      return result;
    } finally {
      removeListener?.();
    }
  };
}
