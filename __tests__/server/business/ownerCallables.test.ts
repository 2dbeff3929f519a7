import type { User } from '../../../domain/auth/types';
import { EMPTY_ACTIVITY_COUNTS } from '../../../domain/business/statistics';
import { addLocalDays, getLocalDate } from '../../../domain/shared/localDate';
import type { Venue } from '../../../domain/venues/types';
import { countReview } from '../../../functions/src/business/countReview';
import { countThreadPost } from '../../../functions/src/business/countThreadPost';
import { countVisit } from '../../../functions/src/business/countVisit';
import { getVenueStatistics } from '../../../functions/src/business/getVenueStatistics';
import { replaceVenueCode } from '../../../functions/src/business/replaceVenueCode';
import { firestore } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { deliverCreation, storeUser } from '../../support/businessFactories';
import {
  createVenueWithCode,
  rateOnSite,
  scanVenueCode,
  type VenueWithCode,
} from '../../support/checkIn/checkInFactories';
import { storeDocument } from '../../support/database';
import { runCallable, runTrigger } from '../../support/functions';
import { buildPost } from '../../support/threadBuilders';

async function createBusiness(overrides: Partial<Venue> = {}) {
  const owner = await storeUser({ role: 'owner' });
  const venue = await createVenueWithCode({
    ownerIds: [owner.id],
    ...overrides,
  });
  return {
    owner,
    venue,
    fetchStatistics: () =>
      runCallable(getVenueStatistics, owner, { venueId: venue.id }),
  };
}

describe('getVenueStatistics', () => {
  async function checkInAndCount(
    user: User,
    venue: VenueWithCode,
  ): Promise<string> {
    const path = `visits/${(await scanVenueCode(user, venue)).visit.id}`;
    await deliverCreation(countVisit, path);
    return path;
  }

  it('counts a visit and its stamp once when the trigger repeats', async () => {
    const { venue, fetchStatistics } = await createBusiness();
    const visitPath = await checkInAndCount(await storeUser(), venue);

    await deliverCreation(countVisit, visitPath);

    expect((await fetchStatistics()).totals).toEqual({
      ...EMPTY_ACTIVITY_COUNTS,
      visitCount: 1,
      stampCount: 1,
    });
  });

  it("counts neither a repeat nor the owner's own visit", async () => {
    const { owner, venue, fetchStatistics } = await createBusiness();
    const visitor = await storeUser();

    for (const user of [visitor, visitor, owner]) {
      await checkInAndCount(user, venue);
    }

    expect((await fetchStatistics()).totals.visitCount).toBe(1);
  });

  it('counts a rating without identifying its author', async () => {
    const { venue, fetchStatistics } = await createBusiness();
    const visitor = await storeUser();
    const { visit } = await rateOnSite(visitor, venue, { score: 4 });
    await deliverCreation(countReview, `venueReviews/${visit.id}`);

    const statistics = await fetchStatistics();

    expect(statistics.totals).toMatchObject({ ratingCount: 1, ratingSum: 4 });
    expect(JSON.stringify(statistics)).not.toContain(visitor.id);
  });

  it("assigns a post to its date in the venue's time zone", async () => {
    const { venue, fetchStatistics } = await createBusiness({
      timeZone: 'Asia/Tokyo',
    });
    const localDate = addLocalDays(getLocalDate(Date.now(), 'Asia/Tokyo'), -3);
    const post = await storeDocument(
      'threadPosts',
      buildPost({
        venueId: venue.id,
        createdAt: Date.parse(`${localDate}T00:30+09:00`),
      }),
    );

    await deliverCreation(countThreadPost, `threadPosts/${post.id}`);

    expect(
      (await fetchStatistics()).days.filter(day => day.postCount > 0),
    ).toMatchObject([{ localDate }]);
  });

  it('stops counting a post that a curator hides', async () => {
    const { venue, fetchStatistics } = await createBusiness();
    const post = await storeDocument(
      'threadPosts',
      buildPost({ venueId: venue.id, createdAt: Date.now() }),
    );
    const reference = firestore.doc(`threadPosts/${post.id}`);
    await deliverCreation(countThreadPost, reference.path);
    const before = await reference.get();

    await reference.update({ status: 'hidden' });
    await runTrigger(countThreadPost, { before, after: await reference.get() });

    expect((await fetchStatistics()).totals.postCount).toBe(0);
  });
});

describe('replaceVenueCode', () => {
  it('invalidates the printed code', async () => {
    const { owner, venue } = await createBusiness();

    await runCallable(replaceVenueCode, owner, {
      venueId: venue.id,
      version: 1,
    });

    await expect(scanVenueCode(await storeUser(), venue)).rejects.toMatchObject(
      { details: { reason: 'replacedCode' } },
    );
  });

  it('replaces the code once when the call is repeated', async () => {
    const { owner, venue } = await createBusiness();
    const request = { venueId: venue.id, version: 1 };

    await runCallable(replaceVenueCode, owner, request);
    await runCallable(replaceVenueCode, owner, request);

    expect(await findDocument(`venueSecrets/${venue.id}`)).toMatchObject({
      version: 2,
    });
  });
});
