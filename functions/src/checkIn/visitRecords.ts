import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/types';
import { getNextCountedAt } from '../../../domain/checkIn/checkInRules';
import {
  getStampId,
  getVisitedVenueId,
  listVisitAwards,
  type VisitRecords,
} from '../../../domain/checkIn/planVisit';
import type {
  CheckInResult,
  Visit,
  VisitedVenue,
} from '../../../domain/checkIn/types';
import {
  adjustRatingAggregates,
  buildReview,
} from '../../../domain/checkIn/venueRatings';
import type { CuratedCityStamp, Stamp } from '../../../domain/passport/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import type { Venue } from '../../../domain/venues/types';
import { awardMiles } from '../miles/awardMiles';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { findDocument } from '../shared/documents';
import { requireNoCuratorPause } from '../threads/curatorPauses';

export async function requireVettedVenue(
  transaction: Transaction,
  venueId: string,
): Promise<Venue> {
  const venue = await findDocument<Venue>(`venues/${venueId}`, transaction);
  if (venue?.status !== 'vetted') {
    throw createRefusal(
      'failed-precondition',
      'venueNotVetted',
      `venue ${venueId} is not vetted`,
    );
  }
  return venue;
}

export async function requireOwnVisit(
  transaction: Transaction,
  userId: string,
  visitId: string,
): Promise<Visit> {
  const visit = await findDocument<Visit>(`visits/${visitId}`, transaction);
  if (visit?.userId !== userId) {
    throw createRefusal(
      'not-found',
      'notFound',
      `the caller has no visit ${visitId}`,
    );
  }
  return visit;
}

export async function readVisitHistory(
  transaction: Transaction,
  { userId, venueId, citySlug }: Pick<Visit, 'userId' | 'venueId' | 'citySlug'>,
) {
  const [visitedVenue, stamp] = await Promise.all([
    findDocument<VisitedVenue>(
      `visitedVenues/${getVisitedVenueId(userId, venueId)}`,
      transaction,
    ),
    findDocument<Stamp>(`stamps/${getStampId(userId, citySlug)}`, transaction),
  ]);
  return { visitedVenue, stamp };
}

/**
 * Awards the Miles of a new or newly rated visit, and writes it with its stamp and review.
 * Call it after all other reads of `transaction`.
 */
export async function writeVisitRecords(
  transaction: Transaction,
  {
    user,
    venue,
    isNewVisit,
  }: { user: User; venue: Venue; isNewVisit: boolean },
  { visit, visitedVenue, stamp }: VisitRecords,
): Promise<CheckInResult> {
  const review = buildReview(visit, user.displayName);
  if (review?.comment) {
    await requireNoCuratorPause(user.id);
  }
  const curatedStamp = await findDocument<CuratedCityStamp>(
    `cityStamps/${stamp.citySlug}`,
    transaction,
  );
  const { events, miles, newBadgeCodes } = await awardMiles(
    transaction,
    user,
    listVisitAwards(visit),
    isNewVisit && visit.hasCreatedStamp
      ? { cityCount: user.cityCount + 1 }
      : {},
  );
  const writeDocument = (collection: string, document: { id: string }) =>
    transaction.set(firestore.collection(collection).doc(document.id), {
      ...encodeDocument(document),
      updatedAt: FieldValue.serverTimestamp(),
    });

  writeDocument('visits', visit);
  if (isNewVisit) {
    writeDocument('visitedVenues', visitedVenue);
  }
  if (isNewVisit && visit.isCounted) {
    writeDocument('stamps', stamp);
  }
  if (review) {
    writeDocument('venueReviews', review);
    transaction.update(
      firestore.doc(`venues/${venue.id}`),
      adjustRatingAggregates(venue, review, 1),
    );
  }
  return {
    visit,
    isNewVisit,
    visitIdToRate: null,
    stamp,
    curatedStamp: curatedStamp ?? null,
    nextCountedAt: getNextCountedAt(visitedVenue),
    milesEvents: events,
    miles,
    newBadgeCodes,
  };
}
