import { VenueMarkForm } from '../../components/business/code/VenueMarkForm';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function VenueMarkScreen({ route }: ScreenProps<'VenueMark'>) {
  return (
    <VenueGate venueId={route.params.venueId} access="owner">
      {venue => <VenueMarkForm venue={venue} />}
    </VenueGate>
  );
}
