import { randomUUID } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';
import type { User } from '../../../domain/auth/types';
import { getVisitedVenueId } from '../../../domain/checkIn/planVisit';
import {
  formatQrPayload,
  signVenueCode,
} from '../../../domain/checkIn/qrPayload';
import type {
  CheckInRequest,
  VisitRating,
} from '../../../domain/checkIn/schemas';
import type { VenueSecret, Visit } from '../../../domain/checkIn/types';
import type { Venue } from '../../../domain/venues/types';
import { checkIn } from '../../../functions/src/checkIn/checkIn';
import {
  computeHmacHex,
  writeVenueSecret,
} from '../../../functions/src/checkIn/venueSecrets';
import { firestore } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { listMatchingDocuments } from '../database';
import { runCallable } from '../functions';
import { createUser } from '../users';
import { createVenue } from '../venueFactories';
import { offsetPosition } from './offsetPosition';

export type VenueWithCode = Venue & { qrPayload: string };

/** Creates or replaces the venue's secret, and returns the payload of its QR code. */
export async function issueQrPayload(venueId: string): Promise<string> {
  const previousSecret = await findDocument<VenueSecret>(
    `venueSecrets/${venueId}`,
  );
  const secret = await firestore.runTransaction(async transaction =>
    writeVenueSecret(transaction, venueId, previousSecret),
  );
  return formatQrPayload(signVenueCode(venueId, secret, computeHmacHex));
}

export async function createVenueWithCode(
  overrides: Partial<Venue> = {},
): Promise<VenueWithCode> {
  const venue = await createVenue(overrides);
  return { ...venue, qrPayload: await issueQrPayload(venue.id) };
}

export function scanVenueCode(
  user: User | null,
  venue: VenueWithCode,
  overrides: Partial<CheckInRequest> = {},
) {
  return runCallable(checkIn, user, {
    requestId: randomUUID(),
    qrPayload: venue.qrPayload,
    position: offsetPosition(venue),
    ...overrides,
  });
}

export function rateOnSite(
  user: User,
  venue: Venue,
  rating: Partial<VisitRating> = {},
  position = offsetPosition(venue),
) {
  return runCallable(checkIn, user, {
    requestId: randomUUID(),
    venueId: venue.id,
    position,
    rating: { score: 5, ...rating },
  });
}

export async function createRatedVisit() {
  const [user, venue] = await Promise.all([createUser(), createVenue()]);
  const result = await rateOnSite(user, venue, {
    score: 5,
    highlights: ['coffee'],
    comment: ' Lovely. ',
  });
  return { user, venue, result, visit: result.visit };
}

/** Moves a counted `visit` into the past. */
export async function backdateVisit(
  visit: Visit,
  { hours }: { hours: number },
): Promise<void> {
  const createdAt = new Date(Date.now() - hours * millisecondsInHour);
  await firestore.doc(`visits/${visit.id}`).update({ createdAt });
  await firestore
    .doc(`visitedVenues/${getVisitedVenueId(visit.userId, visit.venueId)}`)
    .update({ lastCountedAt: createdAt });
}

export function listVisits(user: User): Promise<Visit[]> {
  return listMatchingDocuments<Visit>('visits', { userId: user.id });
}
