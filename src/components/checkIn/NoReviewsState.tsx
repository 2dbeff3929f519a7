import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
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
  const rateAction = {
    label: t('rateVisit'),
    icon: Star,
    onPress: () => navigation.navigate('RateVisit', { venueId }),
  };

  return (
    <EmptyState
      illustration="passport"
      title={t('reviews.emptyTitle')}
      message={t('reviews.emptyMessage')}
      action={isCompact ? undefined : rateAction}
      secondaryAction={isCompact ? rateAction : undefined}
      isCompact={isCompact}
    />
  );
}
