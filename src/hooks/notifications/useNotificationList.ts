import { partition } from 'es-toolkit';
import type { UserNotification } from '../../../domain/notifications/types';
import type { Resource } from '../data/resource';
import { useMarkSeenNotifications } from './useMarkSeenNotifications';
import { useNotifications } from './useNotifications';

export interface NotificationListItem {
  notification: UserNotification;
  section: 'new' | 'earlier';
  isFirstInSection: boolean;
}

function buildSection(
  notifications: UserNotification[],
  section: NotificationListItem['section'],
): NotificationListItem[] {
  return notifications.map((notification, index) => ({
    notification,
    section,
    isFirstInSection: index === 0,
  }));
}

/** Lists the notifications and marks them read. Those that were unread stay under "New" for this visit. */
export function useNotificationList(): Resource<NotificationListItem[]> {
  const resource = useNotifications({ isUnreadOnly: false });
  const markedIds = useMarkSeenNotifications(resource.data);
  const [newNotifications, earlierNotifications] = partition(
    resource.data ?? [],
    ({ id, isRead }) => !isRead || markedIds.includes(id),
  );
  const items = [
    ...buildSection(newNotifications, 'new'),
    ...buildSection(earlierNotifications, 'earlier'),
  ];
  return { ...resource, data: resource.data && items };
}
