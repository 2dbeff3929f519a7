import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/device/usePermission';
import { useAction } from '../../../hooks/useAction';
import { Banner } from '../../ui/Banner';

/** Explains the notification permission until it is granted. */
export function StepAlertsBanner() {
  const { t } = useTranslation(['recipes', 'common']);
  const { status, request, openSettings } = usePermission('notifications');
  const requestAction = useAction(request);

  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon={BellRing}
      message={t('player.alertsMessage')}
      action={
        status === 'denied'
          ? { label: t('common:openSettings'), onPress: openSettings }
          : { label: t('player.allowAlerts'), onPress: requestAction.run }
      }
    />
  );
}
