import type {
  LocalNotification,
  LocalNotificationService,
  NotificationPress,
} from '../../src/services/localNotifications';
import { createBufferedEmitter } from '../../src/utils/createEmitter';

interface FakeLocalNotifications extends LocalNotificationService {
  /** Every call of `show`, in order. */
  shown: LocalNotification[];
  /** The notifications that are scheduled and not cancelled. */
  scheduled: (LocalNotification & { showAt: number })[];
  cancelledIds: string[];
  /** Before the app renders, this is a cold start from the notification. */
  emitPress(press: NotificationPress): void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const presses = createBufferedEmitter<NotificationPress>();

  const notifications: FakeLocalNotifications = {
    shown: [],
    scheduled: [],
    cancelledIds: [],
    async show(notification) {
      notifications.shown.push(notification);
    },
    async schedule(notification, showAt) {
      notifications.scheduled = [
        ...notifications.scheduled.filter(({ id }) => id !== notification.id),
        { ...notification, showAt },
      ];
    },
    async cancel(ids) {
      notifications.cancelledIds.push(...ids);
      notifications.scheduled = notifications.scheduled.filter(
        ({ id }) => !ids.includes(id),
      );
    },
    onPress: presses.subscribe,
    emitPress: ({ id, link }) => presses.emit({ id, link }),
  };
  return notifications;
}
