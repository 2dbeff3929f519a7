import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  hasVenueAccess,
  type VenueAccess,
} from '../../../domain/business/venueAccess';
import type { Venue } from '../../../domain/venues/types';
import { useSession } from '../../hooks/auth/useSession';
import { useManagedVenue } from '../../hooks/business/useManagedVenue';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { VenueResourceView } from '../venues/VenueResourceView';
import { BusinessGuestState } from './BusinessGuestState';

/** Describes the guarded screen, so that a gate's own states resemble it. */
export interface GateAppearance {
  title: string;
  navigationIcon?: 'back' | 'close';
  /** Defaults to a `ListSkeleton`. */
  skeleton?: ReactNode;
}

interface VenueGateProps extends GateAppearance {
  venueId: string;
  access: VenueAccess;
  /** Renders a whole screen. */
  children: (venue: Venue) => ReactNode;
}

/** Renders `children` for a user with `access` to the venue, and otherwise a screen that says why not. */
export function VenueGate({
  venueId,
  access,
  skeleton = <ListSkeleton />,
  children,
  ...headerProps
}: VenueGateProps) {
  const { t } = useTranslation('business');
  const { navigate } = useNavigation();
  const { userId, user } = useSession();
  const resource = useManagedVenue(venueId);
  const venue = resource.data;

  if (user && venue && hasVenueAccess(user, venue, access)) {
    return children(venue);
  }
  return (
    <Screen header={<ScreenHeader {...headerProps} subtitle={venue?.name} />}>
      {userId === null ? (
        <BusinessGuestState />
      ) : (
        <VenueResourceView resource={resource} skeleton={skeleton}>
          {() => (
            <EmptyState
              illustration="key"
              title={t('noAccess')}
              message={t('noAccessMessage')}
              action={{
                label: t('publicPage'),
                onPress: () => navigate('Venue', { venueId }),
              }}
            />
          )}
        </VenueResourceView>
      )}
    </Screen>
  );
}
