import { partition, sortBy } from 'es-toolkit';
import type { Viewport } from '../map/types';
import { containsPoint } from '../map/viewport';
import { computeDistanceMeters, type Coordinates } from '../shared/coordinates';
import { sortByDistance } from '../shared/sortByDistance';
import type { EventSummary } from './types';

export const MAP_EVENT_COUNT = 5;
const NEARBY_EVENT_RADIUS_METERS = 50000;

export interface MapEvents {
  /** False when the viewport has no event, and `events` are the nearest ones. */
  isInViewport: boolean;
  events: EventSummary[];
}

export function selectMapEvents(
  events: readonly EventSummary[],
  viewport: Viewport,
): MapEvents {
  const eventsByStart = sortBy(events, ['startsAt']);
  const visibleEvents = eventsByStart.filter(event =>
    containsPoint(viewport, event),
  );
  return visibleEvents.length > 0
    ? { isInViewport: true, events: visibleEvents }
    : {
        isInViewport: false,
        events: sortByDistance(eventsByStart, viewport).slice(
          0,
          MAP_EVENT_COUNT,
        ),
      };
}

/** Returns the events near `origin` by start time, and the others by distance. */
export function partitionEventsByDistance(
  events: readonly EventSummary[],
  origin: Coordinates,
) {
  const [nearbyEvents, distantEvents] = partition(
    sortBy(events, ['startsAt']),
    event => computeDistanceMeters(origin, event) <= NEARBY_EVENT_RADIUS_METERS,
  );
  return { nearbyEvents, distantEvents: sortByDistance(distantEvents, origin) };
}
