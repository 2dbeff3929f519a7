import { useTranslation } from 'react-i18next';
import { isVenueOwner } from '../../../domain/venues/isVenueOwner';
import { ClaimForm } from '../../components/business/ClaimForm';
import { VenueHeroCard } from '../../components/business/VenueHeroCard';
import { VenueRoleRows } from '../../components/business/VenueRoleRows';
import { GuestState } from '../../components/shell/GuestState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { VenueResourceView } from '../../components/venues/VenueResourceView';
import { useSession } from '../../hooks/auth/useSession';
import { useOwnClaim } from '../../hooks/business/useOwnClaim';
import { useVenue } from '../../hooks/venues/useVenue';
import type { ScreenProps } from '../../navigation/types';

export function ClaimVenueScreen({ route }: ScreenProps<'ClaimVenue'>) {
  const { t } = useTranslation('business');
  const { userId, user, userResource } = useSession();
  const resource = useVenue(route.params.venueId);
  const claim = useOwnClaim(route.params.venueId);

  // A guest may sign in here as an owner or a claimant, whose second claim the rules refuse.
  if (
    user &&
    resource.data &&
    !isVenueOwner(resource.data, userId) &&
    claim?.status !== 'pending'
  ) {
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
          {venue => (
            <>
              <VenueHeroCard venue={venue} />
              <VenueRoleRows venue={venue} />
            </>
          )}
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
