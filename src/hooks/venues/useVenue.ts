import { skipToken } from '@reduxjs/toolkit/query';
import type { Venue } from '../../../domain/venues/types';
import { useVenueQuery } from '../../store/venues/venuesApi';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useOverlaidDocument } from '../data/useOverlay';

/** Follows a venue. `data` is null when it does not exist or the user may not see it. */
export function useVenue(venueId: string | null): Resource<Venue | null> {
  const resource = useOverlaidDocument(
    useLiveRead(useVenueQuery(venueId ?? skipToken)),
    'venues',
    venueId,
  );
  return resource.errorReason === 'forbidden'
    ? { ...resource, data: null, errorReason: undefined }
    : resource;
}
