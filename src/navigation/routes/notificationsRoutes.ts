import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { RouteTable } from '../types';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsRoutes: RouteTable<NotificationsParamList> = {
  Notifications: {
    getComponent: () => NotificationsScreen,
    path: 'notifications',
  },
};
