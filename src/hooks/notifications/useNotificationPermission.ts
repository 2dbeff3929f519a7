import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  notificationsOffered,
  selectOfferedPurposes,
  type NotificationPurpose,
} from '../../store/notifications/notificationOffersSlice';
import { usePermission } from '../device/usePermission';
import { useLatestCallback } from '../useLatestCallback';

export function useNotificationPermission() {
  const { t } = useTranslation(['notifications', 'common']);
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const { showSnackbar } = useSnackbar();
  const permission = usePermission('notifications');
  const offeredPurposes = useAppSelector(selectOfferedPurposes);

  function confirmPurpose(purpose: NotificationPurpose): Promise<boolean> {
    return requestConfirmation({
      title: t(`permission.${purpose}Title`),
      message: t(`permission.${purpose}Message`),
      confirmLabel: t('permission.allow'),
      cancelLabel: t('common:notNow'),
    });
  }

  /** Explains `purpose` and asks for the permission, or explains a denial. It does so once per purpose. */
  const offerNotifications = useLatestCallback(
    async (purpose: NotificationPurpose) => {
      if (
        permission.status === 'granted' ||
        offeredPurposes.includes(purpose)
      ) {
        return;
      }
      dispatch(notificationsOffered(purpose));
      const isDenied =
        permission.status === 'denied' ||
        ((await confirmPurpose(purpose)) &&
          (await permission.request()) !== 'granted');
      if (isDenied) {
        showSnackbar({
          message: t('permission.denied'),
          action: {
            label: t('common:openSettings'),
            onPress: permission.openSettings,
          },
        });
      }
    },
  );

  return { ...permission, offerNotifications };
}
