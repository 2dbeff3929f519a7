import type { User } from '../auth/types';
import { isVenueOwner } from '../venues/isVenueOwner';
import type { Venue } from '../venues/types';

/** An `editor` maintains the beans, bar and events: an owner or, for an unclaimed venue, a curator. */
export type VenueAccess = 'owner' | 'editor' | 'curator';

export function hasVenueAccess(
  user: User,
  venue: Venue,
  access: VenueAccess,
): boolean {
  const isOwner = user.role !== 'user' && isVenueOwner(venue, user.id);
  const isCurator = user.role === 'curator';

  switch (access) {
    case 'owner':
      return isOwner;
    case 'editor':
      return isOwner || (isCurator && venue.ownerIds.length === 0);
    case 'curator':
      return isCurator;
  }
}
