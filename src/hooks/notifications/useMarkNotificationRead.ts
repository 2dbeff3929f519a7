import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useEnqueueWrite } from '../data/useEnqueueWrite';

/** Returns a function that marks a notification read and removes it from the system's tray. */
export function useMarkNotificationRead(): (notificationId: string) => void {
  const { t } = useTranslation('notifications');
  const { localNotifications, crashReporter } = useServices();
  const enqueueWrite = useEnqueueWrite();

  return useCallback(
    notificationId => {
      Promise.all([
        enqueueWrite({
          collection: 'notifications',
          documentId: notificationId,
          operation: 'update',
          fields: { isRead: true },
          summary: { title: t('title') },
        }),
        localNotifications.cancel([notificationId]),
      ]).catch(crashReporter.reportError);
    },
    [crashReporter, enqueueWrite, localNotifications, t],
  );
}
