import { VenueDetailsForm } from '../../components/business/VenueDetailsForm';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function VenueDetailsScreen({ route }: ScreenProps<'VenueDetails'>) {
  return (
    <VenueGate venueId={route.params.venueId} access="owner">
      {venue => <VenueDetailsForm venue={venue} />}
    </VenueGate>
  );
}
