import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  formatQrPayload,
  type VenueCode,
} from '../../../domain/checkIn/qrPayload';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../auth/useUserId';
import { useAction } from '../useAction';
import { useReplaceScreen } from './useReplaceScreen';
import { useSendCheckIn } from './useSendCheckIn';

/** Checks in with `code` as soon as a signed-in user sees the screen, and then shows the result. */
export function useCodeCheckIn(code: VenueCode) {
  const { haptics } = useServices();
  const isGuest = useUserId() === null;
  const isReady = useIsFocused() && !isGuest;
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
    isGuest,
    failureReason: errorReason,
    retryCheckIn: runCheckIn,
  };
}
