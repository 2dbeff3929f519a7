import { VenueGate } from '../../components/business/VenueGate';
import { VenueVettingForm } from '../../components/curation/VenueVettingForm';
import type { ScreenProps } from '../../navigation/types';

export function VenueVettingScreen({ route }: ScreenProps<'VenueVetting'>) {
  return (
    <VenueGate venueId={route.params.venueId} access="curator">
      {venue => <VenueVettingForm venue={venue} />}
    </VenueGate>
  );
}
