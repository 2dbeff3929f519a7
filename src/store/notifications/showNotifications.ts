import { SETTING_BY_KIND } from '../../../domain/notifications/notificationSettings';
import type { UserNotification } from '../../../domain/notifications/types';
import type { Language } from '../../../domain/shared/languages';
import { LINK_PREFIX } from '../../../domain/shared/links';
import { fetchPushMessages } from '../../api/notifications';
import { describeNotification } from '../../i18n/describeNotification';
import { getDeviceLanguage } from '../../i18n/deviceLocale';
import { getI18n } from '../../i18n/getI18n';
import { getNotificationPath } from '../../navigation/getNotificationPath';
import type { Services } from '../../services/Services';
import { createLocks } from '../createLocks';
import { settingsSlice, type Settings } from '../settings/settingsSlice';
import { readValue, writeValue } from '../storage/jsonStorage';
import { getCachePrefix, getSliceKey } from '../storage/storageKeys';

/** Well above the number of messages that one delivery can hold. */
const MAX_SHOWN_ID_COUNT = 500;

/** At module level, because the background task shares the runtime of a running app but not its store. */
const runExclusive = createLocks();

/** Shows `message` in the system's notification tray, unless this phone has shown it before. */
export function showNotificationOnce(
  { storage, localNotifications }: Services,
  message: UserNotification,
  language: Language,
): Promise<void> {
  const storageKey = `${getCachePrefix(message.userId)}shownNotificationIds`;
  return runExclusive(storageKey, async () => {
    const shownIds = (await readValue<string[]>(storage, storageKey)) ?? [];
    if (shownIds.includes(message.id)) {
      return;
    }
    const i18n = getI18n(language);
    const setting = SETTING_BY_KIND[message.kind];
    await localNotifications.show({
      ...describeNotification(message, i18n.getFixedT(null, 'notifications')),
      id: message.id,
      link: LINK_PREFIX + getNotificationPath(message),
      channel: {
        id: setting,
        name: i18n.t(`settings:notifications.${setting}`),
      },
    });
    await writeValue(
      storage,
      storageKey,
      [...shownIds, message.id].slice(-MAX_SHOWN_ID_COUNT),
    );
  });
}

/** The background task: shows what arrived while the app was not running. */
export async function showMissedNotifications(
  services: Services,
): Promise<void> {
  const messages = await fetchPushMessages(services.firebase);
  const settings = await readValue<Settings>(
    services.storage,
    getSliceKey(settingsSlice.name),
  );
  for (const message of messages.reverse()) {
    await showNotificationOnce(
      services,
      message,
      settings?.language ?? getDeviceLanguage(),
    );
  }
}
