import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { parseFriendLink } from '../../../domain/friends/friendQr';
import { scanFriendQr } from '../../api/friends';
import { AppError, isConnectionError } from '../../utils/errors';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useUserId } from '../auth/useUserId';
import { useServerCall } from '../data/useServerCall';
import { useAction } from '../useAction';
import { useAnnounceFriendResult } from './useAnnounceFriendResult';

/** Submits the text of a scanned QR code, and goes to the People screen when it is accepted. */
export function useScanFriendQr() {
  const navigation = useNavigation();
  const userId = useUserId();
  const callScanFriendQr = useServerCall(scanFriendQr);
  const announceResult = useAnnounceFriendResult();
  const [lastPayload, setLastPayload] = useState('');

  const scanAction = useAction(
    async (payload: string) => {
      setLastPayload(payload);
      const friendQr = parseFriendLink(payload);
      if (!friendQr) {
        throw new AppError('unknownFriendQr');
      }
      announceResult(await callScanFriendQr(friendQr));
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.popTo('People'));
      }
    },
    { isErrorInline: true },
  );

  const submitAfterSignIn = useRequireSignIn((_user, payload: string) =>
    scanAction.run(payload),
  );

  return {
    // A session is enough; waiting for the `users` document would show no progress.
    submitPayload: userId ? scanAction.run : submitAfterSignIn,
    /** Null unless the last submission failed to reach the server. */
    retrySubmission: isConnectionError({ reason: scanAction.errorReason })
      ? () => scanAction.run(lastPayload)
      : null,
    isSubmitting: scanAction.isRunning,
    errorMessage: scanAction.errorMessage,
  };
}
