import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import type { Bean } from '../../../domain/beans/types';
import { useWantedBean } from '../../hooks/matching/useWantedBean';
import { Button } from '../ui/Button';

export function WantButton({ bean }: { bean: Bean }) {
  const { t } = useTranslation('matching');
  const { wantedBean, addWantedBean, removeWantedBean } = useWantedBean(bean);

  return wantedBean ? (
    <Button
      label={t('want.added')}
      icon={BellRing}
      tone="accent"
      onPress={() => removeWantedBean(wantedBean.radiusKm)}
    />
  ) : (
    <Button
      label={t('want.add')}
      icon={Bell}
      tone="accent"
      variant="tonal"
      onPress={addWantedBean}
    />
  );
}
