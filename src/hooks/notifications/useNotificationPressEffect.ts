import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { LINK_PREFIX } from '../../../domain/shared/links';
import { useServices } from '../../context/ServicesContext';
import type { NotificationPress } from '../../services/localNotifications';
import { useUserId } from '../auth/useUserId';
import { useLatestCallback } from '../useLatestCallback';
import { useMarkNotificationRead } from './useMarkNotificationRead';

/** Opens the link of any pressed notification, including the one that launched the app. */
export function useNotificationPressEffect(): void {
  const { localNotifications } = useServices();
  const userId = useUserId();
  const linkTo = useLinkTo();
  const markRead = useMarkNotificationRead();

  const handlePress = useLatestCallback(({ id, link }: NotificationPress) => {
    linkTo(link.replace(LINK_PREFIX, '/'));
    // A server notification's id starts with its recipient's; a recipe timer's has no document.
    if (userId && id.startsWith(`${userId}_`)) {
      markRead(id);
    }
  });

  useEffect(
    () => localNotifications.onPress(handlePress),
    [handlePress, localNotifications],
  );
}
