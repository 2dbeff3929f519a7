import { orderBy } from 'es-toolkit';
import type { Coordinates } from '../shared/coordinates';
import { sortByDistance } from '../shared/sortByDistance';
import type { Venue } from '../venues/types';

export const VENUE_ORDERS = ['distance', 'rating', 'match'] as const;
export type VenueOrder = (typeof VENUE_ORDERS)[number];

type BeanScores = ReadonlyMap<string, number>;

/** Returns undefined when no bean on the venue's bar has a positive score. */
export function findBestBarScore(
  venue: Venue,
  beanScores: BeanScores,
): number | undefined {
  return (
    Math.max(
      0,
      ...venue.barSummary.map(item => beanScores.get(item.beanId) ?? 0),
    ) || undefined
  );
}

/** Ties are ordered by distance from `origin`. */
export function sortVenues(
  venues: readonly Venue[],
  order: VenueOrder,
  { origin, beanScores }: { origin: Coordinates; beanScores: BeanScores },
): Venue[] {
  const venuesByDistance = sortByDistance(venues, origin);
  switch (order) {
    case 'distance':
      return venuesByDistance;
    case 'rating':
      return orderBy(venuesByDistance, ['ratingAvg', 'ratingCount'], ['desc']);
    case 'match':
      return orderBy(
        venuesByDistance,
        [venue => findBestBarScore(venue, beanScores) ?? 0],
        ['desc'],
      );
  }
}
