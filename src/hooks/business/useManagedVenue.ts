import type { Venue } from '../../../domain/venues/types';
import { useSession } from '../auth/useSession';
import { combineResources, type Resource } from '../data/resource';
import { useVenue } from '../venues/useVenue';

/** Follows a venue. `data` stays undefined until the user, whose role decides the access, is read too. */
export function useManagedVenue(venueId: string): Resource<Venue | null> {
  const { user, userResource } = useSession();
  const venueResource = useVenue(venueId);

  return combineResources(
    [userResource, venueResource],
    user && venueResource.data,
  );
}
