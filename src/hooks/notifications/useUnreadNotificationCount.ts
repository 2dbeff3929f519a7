import { useNotifications } from './useNotifications';

export function useUnreadNotificationCount(): number {
  return useNotifications({ isUnreadOnly: true }).data?.length ?? 0;
}
