import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VenueAccess } from '../../../domain/business/venueAccess';
import type { Venue } from '../../../domain/venues/types';
import { useManagedVenue } from '../../hooks/business/useManagedVenue';
import { ResourceView } from '../shell/ResourceView';
import { DetailSkeleton } from '../ui/DetailSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface VenueGateProps {
  venueId: string;
  access: VenueAccess;
  /** Renders a whole screen. */
  children: (venue: Venue) => ReactNode;
}

/** Renders `children` for a user with `access` to the venue, and otherwise a screen that says why not. */
export function VenueGate({ venueId, access, children }: VenueGateProps) {
  const { t } = useTranslation(['business', 'curation']);
  const { navigate } = useNavigation();
  const resource = useManagedVenue(venueId, access);

  if (resource.data) {
    return children(resource.data);
  }
  return (
    <Screen header={<ScreenHeader />}>
      <ResourceView resource={resource} skeleton={<DetailSkeleton />}>
        {() => (
          <EmptyState
            illustration="business"
            title={
              access === 'curator' ? t('curation:curatorsOnly') : t('noAccess')
            }
            action={{
              label: t('publicPage'),
              onPress: () => navigate('Venue', { venueId }),
            }}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
