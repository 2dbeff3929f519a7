import { useEffect } from 'react';
import { getTimeZone } from 'react-native-localize';
import { refreshRoleClaim, setAuthLanguage } from '../../api/auth';
import { useServices } from '../../context/ServicesContext';
import { isConnectionError } from '../../utils/errors';
import { useIsOnline } from '../device/useIsOnline';
import { useLanguage } from '../i18n/useLanguage';
import { useLatestCallback } from '../useLatestCallback';
import { useSession } from './useSession';
import { useUpdatePreferences } from './useUpdatePreferences';

/** Sends the phone's language and time zone to the server, and picks up a changed role. */
export function useAccountSyncEffect(): void {
  const { firebase, crashReporter } = useServices();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const updatePreferences = useUpdatePreferences();
  const language = useLanguage();
  const timeZone = getTimeZone();

  const sendLocale = useLatestCallback(() => {
    if (user && (user.language !== language || user.timeZone !== timeZone)) {
      updatePreferences({ language, timeZone }).catch(
        crashReporter.reportError,
      );
    }
  });

  // Follows this phone's values only; following the document would make two phones overwrite each other forever.
  useEffect(() => {
    setAuthLanguage(firebase, language);
    sendLocale();
  }, [firebase, language, timeZone, user?.id, sendLocale]);

  useEffect(() => {
    if (user?.role && isOnline) {
      refreshRoleClaim(firebase, user.role).catch(error => {
        if (!isConnectionError(error)) {
          crashReporter.reportError(error);
        }
      });
    }
  }, [firebase, crashReporter, user?.role, isOnline]);
}
