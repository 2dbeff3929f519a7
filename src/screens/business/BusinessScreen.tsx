import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BusinessDashboard } from '../../components/business/BusinessDashboard';
import { BusinessGuestState } from '../../components/business/BusinessGuestState';
import { DashboardSkeleton } from '../../components/business/DashboardSkeleton';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useUserId } from '../../hooks/auth/useUserId';
import { useBusinessVenue } from '../../hooks/business/useBusinessVenue';

export function BusinessScreen() {
  const { t } = useTranslation(['business', 'venues']);
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const { resource, venue, venues } = useBusinessVenue();

  if (venue) {
    return <BusinessDashboard venue={venue} venues={venues} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {isGuest ? (
        <BusinessGuestState />
      ) : (
        <ResourceView
          resource={resource}
          skeleton={<DashboardSkeleton heroHeight={206} />}
        >
          {() => (
            <EmptyState
              illustration="business"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('venues:missing.action'),
                onPress: () =>
                  navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
              }}
            />
          )}
        </ResourceView>
      )}
    </Screen>
  );
}
