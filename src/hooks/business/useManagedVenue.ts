import {
  hasVenueAccess,
  type VenueAccess,
} from '../../../domain/business/venueAccess';
import type { Venue } from '../../../domain/venues/types';
import { useSession } from '../auth/useSession';
import type { Resource } from '../data/resource';
import { useVenue } from '../venues/useVenue';

/** Follows a venue. `data` is null when it is missing or the user lacks `access` to it. */
export function useManagedVenue(
  venueId: string,
  access: VenueAccess,
): Resource<Venue | null> {
  const { userId, user, userResource } = useSession();
  const resource = useVenue(venueId);

  if (!user) {
    return { ...userResource, data: userId === null ? null : undefined };
  }
  return resource.data && !hasVenueAccess(user, resource.data, access)
    ? { ...resource, data: null }
    : resource;
}
