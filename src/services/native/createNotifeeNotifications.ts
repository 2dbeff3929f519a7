import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { escape as escapeHtml } from 'es-toolkit';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../../theme/colors';
import { createBufferedEmitter } from '../../utils/createEmitter';
import type { CrashReporter } from '../crashReporter';
import type {
  LocalNotification,
  LocalNotificationService,
  NotificationPress,
} from '../localNotifications';

const DUPLICATE_PRESS_WINDOW_MS = 5000;

/** On Android, Notifee renders a notification's text as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function prepareNotification({
  id,
  channel,
  title,
  body,
  link,
}: LocalNotification): Promise<Notification> {
  // Creating an existing channel updates its name to the current language.
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { link },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.accent,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Android 14 denies exact alarms until the user allows them in the system settings. */
async function selectAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** Must run while the entry file is evaluated, so that no press is missed. */
export function createNotifeeNotifications({
  reportError,
}: CrashReporter): LocalNotificationService {
  const presses = createBufferedEmitter<NotificationPress>();
  let lastPress = { id: '', pressedAt: 0 };

  function emitPress({ id, data }: Notification = {}) {
    // A launch arrives both as an event and as the initial notification.
    const isDuplicate =
      id === lastPress.id &&
      Date.now() - lastPress.pressedAt < DUPLICATE_PRESS_WINDOW_MS;
    if (id && typeof data?.link === 'string' && !isDuplicate) {
      lastPress = { id, pressedAt: Date.now() };
      presses.emit({ id, link: data.link });
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => emitPress(initial?.notification), reportError);

  return {
    async show(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async schedule(notification, showAt) {
      const [prepared, alarmType] = await Promise.all([
        prepareNotification(notification),
        selectAlarmType(),
      ]);
      // Notifee rejects a trigger that is not in the future.
      if (showAt <= Date.now()) {
        await notifee.displayNotification(prepared);
        return;
      }
      await notifee.createTriggerNotification(prepared, {
        type: TriggerType.TIMESTAMP,
        timestamp: showAt,
        alarmManager: { type: alarmType },
      });
    },
    async cancel(ids) {
      await Promise.all(ids.map(id => notifee.cancelNotification(id)));
    },
    onPress: presses.subscribe,
  };
}
