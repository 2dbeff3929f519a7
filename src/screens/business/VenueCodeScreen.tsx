import { VenueCodeManager } from '../../components/business/code/VenueCodeManager';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function VenueCodeScreen({ route }: ScreenProps<'VenueCode'>) {
  return (
    <VenueGate venueId={route.params.venueId} access="owner">
      {venue => <VenueCodeManager venue={venue} />}
    </VenueGate>
  );
}
