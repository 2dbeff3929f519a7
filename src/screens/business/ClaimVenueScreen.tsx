import { useTranslation } from 'react-i18next';
import { ClaimForm } from '../../components/business/ClaimForm';
import { GuestState } from '../../components/shell/GuestState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { VenueResourceView } from '../../components/venues/VenueResourceView';
import { useSession } from '../../hooks/auth/useSession';
import { useVenue } from '../../hooks/venues/useVenue';
import type { ScreenProps } from '../../navigation/types';

export function ClaimVenueScreen({ route }: ScreenProps<'ClaimVenue'>) {
  const { t } = useTranslation('business');
  const { userId, user, userResource } = useSession();
  const resource = useVenue(route.params.venueId);

  if (user && resource.data) {
    return <ClaimForm venue={resource.data} user={user} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('claim.title')} navigationIcon="close" />}
    >
      {userId ? (
        <VenueResourceView
          resource={user ? resource : { ...userResource, data: undefined }}
        >
          {() => null}
        </VenueResourceView>
      ) : (
        <GuestState
          illustration="business"
          title={t('empty.title')}
          message={t('empty.guestMessage')}
        />
      )}
    </Screen>
  );
}
