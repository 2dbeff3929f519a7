import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { UserNotification } from '../../../domain/notifications/types';
import { useIsAppActive } from '../device/useIsAppActive';
import { useMarkNotificationRead } from './useMarkNotificationRead';

/** Marks `notifications` read while their screen is in view. Returns the ids that it has marked. */
export function useMarkSeenNotifications(
  notifications: UserNotification[] | undefined,
): string[] {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const markRead = useMarkNotificationRead();
  const [markedIds, setMarkedIds] = useState<string[]>([]);

  useEffect(() => {
    const unreadIds = (notifications ?? [])
      .filter(({ id, isRead }) => !isRead && !markedIds.includes(id))
      .map(({ id }) => id);
    if (unreadIds.length > 0 && isFocused && isAppActive) {
      setMarkedIds([...markedIds, ...unreadIds]);
      unreadIds.forEach(markRead);
    }
  }, [isAppActive, isFocused, markRead, markedIds, notifications]);

  return markedIds;
}
