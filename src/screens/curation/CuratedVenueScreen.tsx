import { VenueGate } from '../../components/business/VenueGate';
import { CuratedVenueTools } from '../../components/curation/CuratedVenueTools';
import type { ScreenProps } from '../../navigation/types';

export function CuratedVenueScreen({ route }: ScreenProps<'CuratedVenue'>) {
  return (
    <VenueGate venueId={route.params.venueId} access="curator">
      {venue => <CuratedVenueTools venue={venue} />}
    </VenueGate>
  );
}
