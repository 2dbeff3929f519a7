import { uniqBy } from 'es-toolkit';
import { hasBeanOnBar } from '../../../domain/map/venueFilter';
import { sortByDistance } from '../../../domain/shared/sortByDistance';
import type { Venue } from '../../../domain/venues/types';
import { MAX_BEAN_VENUE_COUNT } from '../../api/venues';
import { useGetBeanVenuesQuery } from '../../store/venues/venuesApi';
import type { Resource } from '../data/resource';
import { useStoredRead } from '../data/useStoredRead';
import { useReferencePosition } from '../map/useReferencePosition';
import { useVenueCaches } from '../map/useVenueCaches';

/** Returns the venues that have one of `beanIds` on bar, from the nearest. */
export function useBeanVenues(beanIds: string[]): Resource<Venue[]> {
  const origin = useReferencePosition();
  const resource = useStoredRead(useGetBeanVenuesQuery(beanIds));
  const { cachedVenues } = useVenueCaches();
  if (!resource.data || !origin) {
    return resource;
  }
  // The query is not ordered by distance, so a truncated result may lack the venues that the map has loaded.
  const isTruncated = resource.data.length >= MAX_BEAN_VENUE_COUNT;
  const localVenues = isTruncated
    ? cachedVenues.filter(venue =>
        beanIds.some(beanId => hasBeanOnBar(venue, beanId)),
      )
    : [];
  return {
    ...resource,
    data: sortByDistance(
      uniqBy([...resource.data, ...localVenues], venue => venue.id),
      origin,
    ),
  };
}
