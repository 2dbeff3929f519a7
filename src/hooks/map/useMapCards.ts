import { useState } from 'react';
import {
  MAP_EVENT_COUNT,
  type MapEvents,
} from '../../../domain/events/selectEvents';
import type { Viewport } from '../../../domain/map/types';
import type { MapCard } from '../../components/map/MapCarousel';
import type { MapNotice } from './useMapNotice';
import type { MapVenues } from './useMapVenues';
import { useSortedVenues } from './useSortedVenues';

interface MapCardOptions {
  venues: MapVenues;
  mapEvents: MapEvents;
  notice: MapNotice | undefined;
  viewport: Viewport;
}

/** Returns the carousel's cards: the venues, or why there are none, and then the events. */
export function useMapCards({
  venues,
  mapEvents,
  notice,
  viewport,
}: MapCardOptions) {
  const sortedVenues = useSortedVenues(
    venues.matchingVenues,
    'distance',
    viewport,
  );
  const [selection, setSelection] = useState<{
    cardId: string;
    viewport: Viewport;
  }>();

  function listLeadingCards(): MapCard[] {
    if (notice) {
      return [{ id: 'notice', notice }];
    }
    return venues.status === 'loading'
      ? [{ id: 'loading', isLoading: true }]
      : sortedVenues.map(venue => ({ id: venue.id, venue }));
  }

  const eventCards = mapEvents.events
    .slice(0, MAP_EVENT_COUNT)
    .map(event => ({ id: event.id, event }));
  const cards = [...listLeadingCards(), ...eventCards];
  // The nearest events follow the map everywhere, so only a venue stays selected after a movement.
  const selectedIndex = Math.max(
    0,
    cards.findIndex(
      card =>
        card.id === selection?.cardId &&
        ('venue' in card || selection.viewport === viewport),
    ),
  );

  return {
    cards,
    selectedIndex,
    selectedId: cards[selectedIndex]?.id,
    selectCard: (cardId: string) => setSelection({ cardId, viewport }),
  };
}
