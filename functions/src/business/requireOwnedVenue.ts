import type { Transaction } from 'firebase-admin/firestore';
import { hasVenueAccess } from '../../../domain/business/venueAccess';
import type { Venue } from '../../../domain/venues/types';
import { createRefusal } from '../shared/createRefusal';
import type { Caller } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';

/** Like the security rules, requires both the role claim and the caller's id in `ownerIds`. */
export async function requireOwnedVenue(
  venueId: string,
  { user, token }: Caller,
  transaction?: Transaction,
): Promise<Venue> {
  const venue = await findDocument<Venue>(`venues/${venueId}`, transaction);
  const hasRoleClaim = token.role === 'owner' || token.role === 'curator';
  if (!venue || !hasRoleClaim || !hasVenueAccess(user, venue, 'owner')) {
    throw createRefusal(
      'permission-denied',
      'forbidden',
      `the caller must own venue ${venueId}`,
    );
  }
  return venue;
}
