import { compact, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/types';
import {
  CHECK_IN_RADIUS_METERS,
  findPositionFailure,
  findVisitToRate,
} from '../../../domain/checkIn/checkInRules';
import { applyRating, planVisit } from '../../../domain/checkIn/planVisit';
import {
  checkInSchema,
  type CheckInRequest,
} from '../../../domain/checkIn/schemas';
import type {
  CheckInResult,
  Visit,
  VisitedVenue,
} from '../../../domain/checkIn/types';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { runVisitTransaction } from './runVisitTransaction';
import { verifyQrPayload } from './venueSecrets';
import {
  readVisitHistory,
  requireVettedVenue,
  writeVisitRecords,
} from './visitRecords';

const POSITION_FAILURE_MESSAGES = {
  outOfRange: 'You need to be at the venue',
  approximatePosition: `position.accuracyMeters must be at most ${CHECK_IN_RADIUS_METERS}`,
};

async function resolveVenueId(
  transaction: Transaction,
  { qrPayload, venueId, rating }: CheckInRequest,
): Promise<string> {
  if (qrPayload !== undefined) {
    return verifyQrPayload(transaction, qrPayload);
  }
  if (!venueId || !rating) {
    throw createRefusal(
      'invalid-argument',
      'invalidInput',
      'qrPayload, or venueId with rating, is required',
    );
  }
  return venueId;
}

/** Returns the venue at which `request` proves the caller's presence. */
async function verifyPresence(
  transaction: Transaction,
  request: CheckInRequest,
): Promise<Venue> {
  const venue = await requireVettedVenue(
    transaction,
    await resolveVenueId(transaction, request),
  );
  const failure = findPositionFailure(request.position, venue);
  if (failure) {
    throw createRefusal(
      'failed-precondition',
      failure,
      POSITION_FAILURE_MESSAGES[failure],
    );
  }
  return venue;
}

/** Returns the last counted visit, followed by the last repeat if there is one. */
async function readLastVisits(
  transaction: Transaction,
  visitedVenue: VisitedVenue | undefined,
): Promise<Visit[]> {
  const visitIds = visitedVenue
    ? uniq([visitedVenue.lastCountedVisitId, visitedVenue.lastVisitId])
    : [];
  return compact(
    await Promise.all(
      visitIds.map(id => findDocument<Visit>(`visits/${id}`, transaction)),
    ),
  );
}

async function recordVisit(
  transaction: Transaction,
  user: User,
  request: CheckInRequest,
): Promise<CheckInResult> {
  const { rating, position, qrPayload } = request;
  const venue = await verifyPresence(transaction, request);
  const { visitedVenue, stamp } = await readVisitHistory(transaction, {
    userId: user.id,
    venueId: venue.id,
    citySlug: venue.citySlug,
  });
  const lastVisits = await readLastVisits(transaction, visitedVenue);
  const now = Date.now();
  const records = planVisit({
    visitId: firestore.collection('visits').doc().id,
    userId: user.id,
    method: qrPayload === undefined ? 'rating' : 'qr',
    venue,
    position,
    now,
    visitedVenue,
    stamp,
  });
  const scannedVisit = records.visit.isCounted
    ? undefined
    : findVisitToRate(lastVisits, now);

  if (!rating) {
    const result = await writeVisitRecords(
      transaction,
      { user, venue, isNewVisit: true },
      records,
    );
    return { ...result, visitIdToRate: (scannedVisit ?? records.visit).id };
  }
  return writeVisitRecords(
    transaction,
    { user, venue, isNewVisit: !scannedVisit },
    {
      ...records,
      visit: applyRating(scannedVisit ?? records.visit, rating, venue, now),
    },
  );
}

export const checkIn = defineCallable({
  access: 'user',
  schema: checkInSchema,
  handleCall: (request, caller) =>
    runVisitTransaction(
      caller.user.id,
      request.requestId,
      (transaction, user) => recordVisit(transaction, user, request),
    ),
});
