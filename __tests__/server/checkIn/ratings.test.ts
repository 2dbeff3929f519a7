import { randomUUID } from 'node:crypto';
import type { User } from '../../../domain/auth/types';
import type { Visit } from '../../../domain/checkIn/types';
import { rateVisit } from '../../../functions/src/checkIn/rateVisit';
import { reconcileReview } from '../../../functions/src/checkIn/reconcileReview';
import { firestore } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import {
  backdateVisit,
  createRatedVisit,
  createVenueWithCode,
  listVisits,
  rateOnSite,
  scanVenueCode,
} from '../../support/checkIn/checkInFactories';
import { offsetPosition } from '../../support/checkIn/offsetPosition';
import { runCallable } from '../../support/functions';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';
import { waitUntil } from '../../support/waitUntil';

async function createScannedVisit() {
  const [user, venue] = await Promise.all([
    createUser(),
    createVenueWithCode(),
  ]);
  return { user, venue, visit: (await scanVenueCode(user, venue)).visit };
}

function sendRating(user: User, visit: Visit) {
  return runCallable(rateVisit, user, {
    requestId: randomUUID(),
    visitId: visit.id,
    rating: { score: 4 },
  });
}

function waitForRatingCount(venueId: string, ratingCount: number) {
  return waitUntil(async () =>
    expect(await findDocument(`venues/${venueId}`)).toMatchObject({
      ratingCount,
    }),
  );
}

describe('a rating on site', () => {
  it('is a check-in that earns 30 Miles', async () => {
    const { result } = await createRatedVisit();

    expect(result).toMatchObject({
      miles: 30,
      visit: { method: 'rating', hasCreatedStamp: true },
    });
  });

  it('is refused 200 m from the venue', async () => {
    const [user, venue] = await Promise.all([createUser(), createVenue()]);

    const result = rateOnSite(
      user,
      venue,
      {},
      offsetPosition(venue, { northMeters: 200 }),
    );

    await expect(result).rejects.toMatchObject({
      details: { reason: 'outOfRange' },
    });
  });

  it.each([
    { score: 0 },
    { score: 6 },
    { score: 4.5 },
    { highlights: ['wifi'] },
    { comment: 'x'.repeat(2001) },
  ])('is refused with invalid field %#', async rating => {
    const [user, venue] = await Promise.all([createUser(), createVenue()]);

    await expect(rateOnSite(user, venue, rating)).rejects.toMatchObject({
      details: { reason: 'invalidInput' },
    });
  });

  it('attaches to the visit of a recent scan', async () => {
    const { user, venue, visit } = await createScannedVisit();

    await rateOnSite(user, venue, { score: 4 });

    expect(await listVisits(user)).toMatchObject([
      { id: visit.id, method: 'qr', rating: 4 },
    ]);
  });

  it('attaches to the counted visit after two scans', async () => {
    const { user, venue, visit } = await createScannedVisit();
    await scanVenueCode(user, venue);

    const result = await rateOnSite(user, venue);

    expect(result).toMatchObject({ miles: 30, visit: { id: visit.id } });
  });

  it('keeps a second rating on its own visit', async () => {
    const { user, venue } = await createRatedVisit();

    await rateOnSite(user, venue, { score: 1 });

    expect((await listVisits(user)).map(visit => visit.rating).sort()).toEqual([
      1, 5,
    ]);
  });

  it('publishes a review without coordinates', async () => {
    const { user, venue, visit } = await createRatedVisit();

    expect(await findDocument(`venueReviews/${visit.id}`)).toEqual({
      id: visit.id,
      venueId: venue.id,
      authorId: user.id,
      authorName: user.displayName,
      rating: 5,
      highlights: ['coffee'],
      comment: 'Lovely.',
      photoUrl: null,
      status: 'visible',
      isInAverage: true,
      createdAt: visit.ratedAt,
      updatedAt: expect.any(Number),
    });
  });
});

describe('rateVisit', () => {
  it('earns only the rating Miles', async () => {
    const { user, visit } = await createScannedVisit();

    await sendRating(user, visit);

    expect(await findDocument(`users/${user.id}`)).toMatchObject({
      miles: 30,
      visitCount: 1,
      cityCount: 1,
    });
  });

  it('refuses a rated visit', async () => {
    const { user, visit } = await createRatedVisit();

    await expect(sendRating(user, visit)).rejects.toMatchObject({
      details: { reason: 'ratingClosed' },
    });
  });

  it('refuses a visit older than 7 days', async () => {
    const { user, visit } = await createScannedVisit();
    await backdateVisit(visit, { hours: 7 * 24 + 1 });

    await expect(sendRating(user, visit)).rejects.toMatchObject({
      details: { reason: 'ratingClosed' },
    });
  });

  it('refuses the visit of another user', async () => {
    const { visit } = await createScannedVisit();

    await expect(sendRating(await createUser(), visit)).rejects.toMatchObject({
      details: { reason: 'notFound' },
    });
  });
});

describe('the average of a venue', () => {
  it('combines the ratings of counted visits', async () => {
    const { venue } = await createRatedVisit();

    await rateOnSite(await createUser(), venue, {
      score: 2,
      highlights: ['coffee', 'space'],
    });

    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      ratingAvg: 3.5,
      ratingCount: 2,
      ratingDistribution: [0, 1, 0, 0, 1],
      highlightCounts: { coffee: 2, service: 0, space: 1, value: 0 },
    });
  });

  it('ignores a repeat visit', async () => {
    const { user, venue } = await createRatedVisit();

    await rateOnSite(user, venue, { score: 1 });

    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
    });
  });

  it('ignores an owner', async () => {
    const owner = await createUser({ role: 'owner' });
    const venue = await createVenue({ ownerIds: [owner.id] });

    await rateOnSite(owner, venue);

    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      ratingCount: 0,
    });
  });

  it('drops the earlier review of a new owner', async () => {
    const { user, venue } = await createRatedVisit();

    await firestore.doc(`venues/${venue.id}`).update({ ownerIds: [user.id] });

    await waitForRatingCount(venue.id, 0);
  });

  it('drops a hidden review', async () => {
    const { venue, visit } = await createRatedVisit();

    await firestore
      .doc(`venueReviews/${visit.id}`)
      .update({ status: 'hidden' });

    await waitForRatingCount(venue.id, 0);
  });

  it('counts a restored review once when the trigger repeats', async () => {
    const { venue, visit } = await createRatedVisit();
    await firestore
      .doc(`venueReviews/${visit.id}`)
      .update({ status: 'hidden' });
    await reconcileReview(visit.id);
    await firestore
      .doc(`venueReviews/${visit.id}`)
      .update({ status: 'visible' });

    await reconcileReview(visit.id);
    await reconcileReview(visit.id);

    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      ratingCount: 1,
    });
  });
});
