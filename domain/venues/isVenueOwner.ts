import type { Venue } from './types';

/** `userId` is null for a guest. */
export function isVenueOwner(
  venue: Pick<Venue, 'ownerIds'>,
  userId: string | null,
): boolean {
  return userId !== null && venue.ownerIds.includes(userId);
}
