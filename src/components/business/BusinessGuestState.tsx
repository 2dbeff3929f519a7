import { useTranslation } from 'react-i18next';
import { GuestState } from '../shell/GuestState';

export function BusinessGuestState() {
  const { t } = useTranslation('business');

  return (
    <GuestState
      illustration="business"
      title={t('empty.title')}
      message={t('empty.guestMessage')}
    />
  );
}
