import { sortBy } from 'es-toolkit';
import type { CoffeeEvent } from '../../../domain/events/types';
import { useGetVenueEventsQuery } from '../../store/events/eventsApi';
import type { Overlaid } from '../../store/writeQueue/overlay';
import type { Resource } from '../data/resource';
import { useOverlaidList } from '../data/useOverlay';
import { useStoredRead } from '../data/useStoredRead';
import { useNow } from '../time/useNow';

/**
 * Returns a venue's events that have not ended, including cancelled ones, by start time.
 * A null `venueId` selects the events without a venue.
 */
export function useVenueEvents(
  venueId: string | null,
): Resource<Overlaid<CoffeeEvent>[]> {
  const resource = useOverlaidList(
    useStoredRead(useGetVenueEventsQuery(venueId)),
    'events',
  );
  const now = useNow();
  const events = resource.data?.filter(
    event => event.venueId === venueId && event.endsAt > now,
  );
  return { ...resource, data: events && sortBy(events, ['startsAt']) };
}
