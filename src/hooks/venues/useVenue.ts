import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { Venue } from '../../../domain/venues/types';
import { useWatchVenueQuery } from '../../store/venues/venuesApi';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useOverlaidDocument } from '../data/useOverlay';
import { useVenueCaches } from '../map/useVenueCaches';

/** Follows a venue. `data` is null when it does not exist or the user may not see it. */
export function useVenue(venueId: string | null): Resource<Venue | null> {
  const resource = useOverlaidDocument(
    useLiveRead(useWatchVenueQuery(venueId ?? skipToken)),
    'venues',
    venueId,
  );
  const { cachedVenues } = useVenueCaches();

  return useMemo(() => {
    if (resource.errorReason === 'forbidden') {
      return { ...resource, data: null, errorReason: undefined };
    }
    // The map's copy shows until the listener's first snapshot.
    return resource.data === undefined
      ? { ...resource, data: cachedVenues.find(({ id }) => id === venueId) }
      : resource;
  }, [cachedVenues, resource, venueId]);
}
