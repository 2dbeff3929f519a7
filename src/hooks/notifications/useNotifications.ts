import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { UserNotification } from '../../../domain/notifications/types';
import { useWatchNotificationsQuery } from '../../store/notifications/notificationsApi';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useOverlaidList } from '../data/useOverlay';
import { useBlockedUsers } from '../threads/useBlockedUsers';

/** Follows the user's notifications, newest first, without those caused by blocked users. */
export function useNotifications({
  isUnreadOnly,
}: {
  isUnreadOnly: boolean;
}): Resource<UserNotification[]> {
  const userId = useUserId();
  const { blockedUserIds } = useBlockedUsers();
  const resource = useOverlaidList(
    useLiveRead(
      useWatchNotificationsQuery(userId ? { userId, isUnreadOnly } : skipToken),
    ),
    'notifications',
  );
  const data = useMemo(
    () =>
      resource.data?.filter(notification => {
        const isBlocked =
          'authorId' in notification &&
          blockedUserIds.has(notification.authorId);
        return !isBlocked && !(isUnreadOnly && notification.isRead);
      }),
    [resource.data, blockedUserIds, isUnreadOnly],
  );
  return { ...resource, data };
}
