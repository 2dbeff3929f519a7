import { useTranslation } from 'react-i18next';
import { findClaimObstacle } from '../../../domain/business/claims';
import { BusinessGuestState } from '../../components/business/BusinessGuestState';
import { ClaimForm } from '../../components/business/ClaimForm';
import { ClaimStatus } from '../../components/business/ClaimStatus';
import { FormSkeleton } from '../../components/business/FormSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { VenueResourceView } from '../../components/venues/VenueResourceView';
import { useSession } from '../../hooks/auth/useSession';
import { useManagedVenue } from '../../hooks/business/useManagedVenue';
import { useOwnClaim } from '../../hooks/business/useOwnClaim';
import type { ScreenProps } from '../../navigation/types';

export function ClaimVenueScreen({ route }: ScreenProps<'ClaimVenue'>) {
  const { t } = useTranslation('business');
  const { userId, user } = useSession();
  const resource = useManagedVenue(route.params.venueId);
  const claim = useOwnClaim(route.params.venueId);
  const venue = resource.data;
  const obstacle = user && venue && findClaimObstacle(user.id, venue, claim);

  if (user && venue && !obstacle) {
    return <ClaimForm venue={venue} user={user} previousClaim={claim} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('claim.title')}
          subtitle={venue?.name}
          navigationIcon="close"
        />
      }
    >
      {userId === null ? (
        <BusinessGuestState />
      ) : (
        <VenueResourceView
          resource={resource}
          skeleton={<FormSkeleton previewHeight={116} />}
        >
          {({ id }) =>
            obstacle && <ClaimStatus venueId={id} obstacle={obstacle} />
          }
        </VenueResourceView>
      )}
    </Screen>
  );
}
