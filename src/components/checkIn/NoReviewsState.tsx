import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

export function NoReviewsState({
  venueId,
  isCompact,
}: {
  venueId: string;
  isCompact?: boolean;
}) {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="passport"
      title={t('reviews.emptyTitle')}
      message={t('reviews.emptyMessage')}
      secondaryAction={{
        label: t('rateVisit'),
        onPress: () => navigation.navigate('RateVisit', { venueId }),
      }}
      isCompact={isCompact}
    />
  );
}
