import { useMemo } from 'react';
import { sortByDistance } from '../../../domain/map/sortByDistance';
import type { Venue } from '../../../domain/venues/types';
import { useBeanVenuesQuery } from '../../store/venues/venuesApi';
import type { Resource } from '../data/resource';
import { useStoredRead } from '../data/useStoredRead';
import { useReferencePosition } from '../map/useReferencePosition';

/** Returns the venues that have one of `beanIds` on bar, from the nearest. */
export function useBeanVenues(beanIds: string[]): Resource<Venue[]> {
  const origin = useReferencePosition();
  const resource = useStoredRead(useBeanVenuesQuery(beanIds));
  return useMemo(
    () =>
      resource.data && origin
        ? { ...resource, data: sortByDistance(resource.data, origin) }
        : resource,
    [resource, origin],
  );
}
