import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  formatQrPayload,
  type VenueCode,
} from '../../../domain/checkIn/qrPayload';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../auth/useSession';
import { useAction } from '../useAction';
import { useReplaceScreen } from './useReplaceScreen';
import { useSendCheckIn } from './useSendCheckIn';

/** Checks in with `code` as soon as a signed-in user sees the screen, and then shows the result. */
export function useCodeCheckIn(code: VenueCode) {
  const { haptics } = useServices();
  const { userId, user, userResource } = useSession();
  const isReady = useIsFocused() && user !== undefined;
  const sendCheckIn = useSendCheckIn();
  const replaceScreen = useReplaceScreen();
  const qrPayload = formatQrPayload(code);
  // A retry repeats the request id, so a call whose response was lost records no second visit.
  const request = useMemo(
    () => ({ qrPayload, requestId: createUuid() }),
    [qrPayload],
  );

  const { run: runCheckIn, errorReason } = useAction(
    async () =>
      replaceScreen('StampResult', { result: await sendCheckIn(request) }),
    { isErrorInline: true },
  );

  useEffect(() => {
    if (isReady) {
      runCheckIn();
    }
  }, [isReady, request, runCheckIn]);

  useEffect(() => {
    if (errorReason) {
      haptics.playFeedback('error');
    }
  }, [errorReason, haptics]);

  return {
    isGuest: userId === null,
    failureReason: user ? errorReason : userResource.errorReason,
    retryCheckIn: user ? runCheckIn : userResource.refresh,
  };
}
