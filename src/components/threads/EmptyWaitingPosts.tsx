import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwnedVenues } from '../../hooks/business/useOwnedVenues';
import { EmptyState } from '../ui/EmptyState';

export function EmptyWaitingPosts() {
  const { t } = useTranslation(['threads', 'venues']);
  const { navigate } = useNavigation();
  const hasNoVenue = useOwnedVenues().data?.length === 0;

  return hasNoVenue ? (
    <EmptyState
      illustration="business"
      title={t('waiting.guestTitle')}
      message={t('waiting.noVenueMessage')}
      action={{
        label: t('venues:missing.action'),
        onPress: () => navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  ) : (
    <EmptyState
      illustration="allDone"
      title={t('waiting.emptyTitle')}
      message={t('waiting.emptyMessage')}
    />
  );
}
