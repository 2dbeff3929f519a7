import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { Banner } from '../ui/Banner';

export function OfflineBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner tone="neutral" icon={CloudOff} message={t('offline')} />
  );
}
