import type { Transaction } from 'firebase-admin/firestore';
import type { Venue } from '../../../domain/venues/types';
import { createRefusal } from '../shared/createRefusal';
import { findDocument } from '../shared/documents';

export async function requireDocument<Document>(
  path: string,
  transaction: Transaction,
): Promise<Document> {
  const document = await findDocument<Document>(path, transaction);
  if (!document) {
    throw createRefusal('not-found', 'notFound', `${path} does not exist`);
  }
  return document;
}

/** Refuses a decision on a document that another decision has already changed. */
export function requireStatus<Status extends string>(
  { id, status }: { id: string; status: Status },
  expectedStatus: Status,
): void {
  if (status !== expectedStatus) {
    throw createRefusal(
      'failed-precondition',
      'alreadyDecided',
      `the status of ${id} is ${status}, expected ${expectedStatus}`,
    );
  }
}

export async function requireUnclaimedVenue(
  venueId: string,
  transaction: Transaction,
): Promise<Venue> {
  const venue = await requireDocument<Venue>(`venues/${venueId}`, transaction);
  if (venue.ownerIds.length > 0) {
    throw createRefusal(
      'failed-precondition',
      'venueClaimed',
      `venue ${venueId} has an owner`,
    );
  }
  return venue;
}

export function requireListedVenue(venue: Venue): void {
  if (venue.status !== 'vetted') {
    throw createRefusal(
      'failed-precondition',
      'venueUnlisted',
      `the status of venue ${venue.id} is ${venue.status}, expected vetted`,
    );
  }
}
