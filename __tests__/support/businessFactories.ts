import type { User } from '../../domain/auth/types';
import { buildClaim, type OwnerClaim } from '../../domain/business/claims';
import type { UserNotification } from '../../domain/notifications/types';
import type { Venue, VenueChange, VenueEdit } from '../../domain/venues/types';
import { firestore } from '../../functions/src/shared/admin';
import { buildUser } from './buildUser';
import { CLAIM_DETAILS } from './businessBuilders';
import { createId, listMatchingDocuments, storeDocument } from './database';
import { runCallable, runTrigger } from './functions';

/** Stores a user without an Auth account, for calls that run in this process. */
export function storeUser(overrides: Partial<User> = {}): Promise<User> {
  return storeDocument('users', buildUser(overrides));
}

export async function runAsCurator<Result>(
  callable: Parameters<typeof runCallable<Result>>[0],
  data: unknown,
): Promise<Result> {
  return runCallable(callable, await storeUser({ role: 'curator' }), data);
}

export function createClaim(
  user: User,
  venue: Venue,
  overrides: Partial<OwnerClaim> = {},
): Promise<OwnerClaim> {
  return storeDocument('ownerClaims', {
    ...buildClaim(user.id, venue.id, CLAIM_DETAILS),
    ...overrides,
  });
}

export function createEdit(
  user: User,
  venue: Venue,
  change: VenueChange = { field: 'address', value: '2 New Street' },
  createdAt = Date.now(),
): Promise<VenueEdit> {
  return storeDocument<VenueEdit>('venueEdits', {
    ...change,
    id: createId('edit'),
    venueId: venue.id,
    venueName: venue.name,
    userId: user.id,
    status: 'pending',
    rejectionReason: null,
    createdAt,
  });
}

/** Delivers the creation of the document at `path` to `trigger` in this process. */
export async function deliverCreation(
  trigger: Parameters<typeof runTrigger>[0],
  path: string,
): Promise<void> {
  const reference = firestore.doc(path);
  await runTrigger(trigger, {
    before: await reference.parent.doc().get(),
    after: await reference.get(),
  });
}

export function listUserNotifications(user: User): Promise<UserNotification[]> {
  return listMatchingDocuments('notifications', { userId: user.id });
}
