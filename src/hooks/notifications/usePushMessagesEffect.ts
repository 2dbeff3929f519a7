import { NavigationContainerRefContext } from '@react-navigation/native';
import isMatch from 'es-toolkit/compat/isMatch';
import { useContext, useEffect, useRef } from 'react';
import type { UserNotification } from '../../../domain/notifications/types';
import { useServices } from '../../context/ServicesContext';
import { showNotificationOnce } from '../../store/notifications/showNotifications';
import { useUserId } from '../auth/useUserId';
import { useIsAppActive } from '../device/useIsAppActive';
import { useLanguage } from '../i18n/useLanguage';
import { useLatestCallback } from '../useLatestCallback';

/** Shows the signed-in user's push messages, and clears them from the tray on sign-out. */
export function usePushMessagesEffect(): void {
  const services = useServices();
  const { push, localNotifications, crashReporter } = services;
  const navigation = useContext(NavigationContainerRefContext);
  const userId = useUserId();
  const language = useLanguage();
  const isAppActive = useIsAppActive();
  const receivedIdsRef = useRef<string[]>([]);

  const handleMessage = useLatestCallback((message: UserNotification) => {
    const isThreadInView =
      'postId' in message &&
      isAppActive &&
      isMatch(navigation?.getCurrentRoute() ?? {}, {
        name: 'Thread',
        params: { venueId: message.venueId },
      });
    if (!isThreadInView) {
      receivedIdsRef.current.push(message.id);
      showNotificationOnce(services, message, language).catch(
        crashReporter.reportError,
      );
    }
  });

  useEffect(() => {
    if (!userId) {
      localNotifications
        .cancel(receivedIdsRef.current.splice(0))
        .catch(crashReporter.reportError);
      return undefined;
    }
    const unsubscribe = push.onMessage(handleMessage);
    push.register().catch(crashReporter.reportError);
    return () => {
      unsubscribe();
      push.unregister().catch(crashReporter.reportError);
    };
  }, [crashReporter, handleMessage, localNotifications, push, userId]);
}
