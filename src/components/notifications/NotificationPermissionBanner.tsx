import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/device/usePermission';
import { useAction } from '../../hooks/useAction';
import { Banner } from '../ui/Banner';

/** Explains a missing notification permission and offers the way to grant it. */
export function NotificationPermissionBanner({
  message,
}: {
  message?: string;
}) {
  const { t } = useTranslation(['notifications', 'common']);
  const { status, request, openSettings } = usePermission('notifications');
  const requestAction = useAction(request);

  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="secondary"
      icon={BellOff}
      title={t('permission.offTitle')}
      message={message ?? t('permission.offMessage')}
      action={
        status === 'denied'
          ? { label: t('common:openSettings'), onPress: openSettings }
          : { label: t('permission.allow'), onPress: requestAction.run }
      }
    />
  );
}
