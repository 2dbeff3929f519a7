import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';

export function EarnedMiles({ points }: { points: number }) {
  const { t } = useTranslation('passport');
  return (
    <AppText variant="labelLarge" color="tertiary" align="right">
      {t('earnedMiles', { count: points })}
    </AppText>
  );
}
