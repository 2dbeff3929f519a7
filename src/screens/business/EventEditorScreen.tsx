import { VenueEventForm } from '../../components/business/events/VenueEventForm';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function EventEditorScreen({
  route: { params },
}: ScreenProps<'EventEditor'>) {
  return (
    <VenueGate venueId={params.venueId} access="editor">
      {venue => <VenueEventForm venue={venue} event={params.event} />}
    </VenueGate>
  );
}
