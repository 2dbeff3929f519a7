import { range, sumBy } from 'es-toolkit';
import type { User } from '../../../domain/auth/types';
import type { Bean } from '../../../domain/beans/types';
import { buildWantSubscription } from '../../../domain/business/wantAlerts';
import { getUserBeanDocumentId } from '../../../domain/matching/types';
import type { Coordinates } from '../../../domain/shared/coordinates';
import type { Venue } from '../../../domain/venues/types';
import { onBarItemActive } from '../../../functions/src/business/onBarItemActive';
import { onWantedBeanWritten } from '../../../functions/src/business/onWantedBeanWritten';
import { onWantLocationWritten } from '../../../functions/src/business/onWantLocationWritten';
import { firestore } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { createBean } from '../../support/beanFactories';
import {
  deliverCreation,
  listUserNotifications,
  storeUser,
} from '../../support/businessFactories';
import { offsetPosition } from '../../support/checkIn/offsetPosition';
import { listMatchingDocuments, storeDocument } from '../../support/database';
import { runTrigger } from '../../support/functions';
import { createBarItem, createVenue } from '../../support/venueFactories';

async function createSubscriber(
  bean: Bean,
  origin: Coordinates,
  { distanceKm = 3, radiusKm = 10, ...userOverrides } = {},
): Promise<User> {
  const user = await storeUser(userOverrides);
  const wantedBean = {
    id: getUserBeanDocumentId(user.id, bean.id),
    userId: user.id,
    beanId: bean.id,
    radiusKm,
  };
  await storeDocument(
    'wantSubscriptions',
    buildWantSubscription(
      wantedBean,
      offsetPosition(origin, { northMeters: distanceKm * 1000 }),
    ),
  );
  return user;
}

/** The emulator delivers the same creation a second time. */
async function putOnBar(
  venue: Venue,
  bean: Bean,
  overrides = {},
): Promise<void> {
  const { id } = await createBarItem({
    venueId: venue.id,
    beanId: bean.id,
    ...overrides,
  });
  await deliverCreation(onBarItemActive, `barItems/${id}`);
}

describe('onBarItemActive', () => {
  it.each([
    [3, 10, 1],
    [3, 2, 0],
    [10.2, 10, 0],
    [49, 50, 1],
  ])(
    'sends a user %d km away with a radius of %i km %i alerts',
    async (distanceKm, radiusKm, expectedCount) => {
      const [venue, bean] = await Promise.all([createVenue(), createBean()]);
      const user = await createSubscriber(bean, venue, {
        distanceKm,
        radiusKm,
      });

      await putOnBar(venue, bean);

      expect(await listUserNotifications(user)).toHaveLength(expectedCount);
    },
  );

  it('sends one alert when two cafés add the bean at once', async () => {
    const [venue, bean] = await Promise.all([createVenue(), createBean()]);
    const otherVenue = await createVenue({ lat: venue.lat, lon: venue.lon });
    const user = await createSubscriber(bean, venue);

    await Promise.all([putOnBar(venue, bean), putOnBar(otherVenue, bean)]);

    expect(await listUserNotifications(user)).toHaveLength(1);
  });

  it("alerts again after midnight in the user's time zone", async () => {
    const [venue, bean] = await Promise.all([createVenue(), createBean()]);
    const user = await createSubscriber(bean, venue, {
      timeZone: 'Asia/Tokyo',
    });

    await putOnBar(venue, bean, {
      method: 'v60',
      sinceAt: Date.parse('2026-06-01T23:50+09:00'),
    });
    await putOnBar(venue, bean, {
      method: 'chemex',
      sinceAt: Date.parse('2026-06-02T00:10+09:00'),
    });

    expect(await listUserNotifications(user)).toHaveLength(2);
  });

  it('alerts on reactivation', async () => {
    const [venue, bean] = await Promise.all([createVenue(), createBean()]);
    const user = await createSubscriber(bean, venue);
    const { id } = await createBarItem({
      venueId: venue.id,
      beanId: bean.id,
      active: false,
    });
    const reference = firestore.doc(`barItems/${id}`);
    const before = await reference.get();

    await reference.update({ active: true });
    await runTrigger(onBarItemActive, { before, after: await reference.get() });

    expect(await listUserNotifications(user)).toMatchObject([
      { kind: 'wantAlert', venueId: venue.id, beanName: bean.name },
    ]);
  });

  it.each([
    ['a submitted venue', { venue: { status: 'submitted' } }],
    ['an inactive item', { barItem: { active: false } }],
    [
      'a user with the toggle off',
      { user: { notificationSettings: { wantAlerts: false } } },
    ],
  ])('sends no alert for %s', async (_, overrides) => {
    const [venue, bean] = await Promise.all([
      createVenue(overrides.venue),
      createBean(),
    ]);
    const user = await createSubscriber(bean, venue, overrides.user);

    await putOnBar(venue, bean, overrides.barItem);

    expect(await listUserNotifications(user)).toEqual([]);
  });

  it('counts each alert once when the trigger repeats', async () => {
    const [venue, bean] = await Promise.all([createVenue(), createBean()]);
    await Promise.all(range(2).map(() => createSubscriber(bean, venue)));

    await putOnBar(venue, bean);
    await putOnBar(venue, bean);

    const days = await listMatchingDocuments('venueDays', {
      venueId: venue.id,
    });
    expect(sumBy(days, day => day.wantAlertCount)).toBe(2);
  });
});

describe('the last known location', () => {
  async function storeLocation(userId: string, lat: number): Promise<void> {
    await storeDocument('wantLocations', {
      id: userId,
      userId,
      lat,
      lon: 14.42,
    });
    await deliverCreation(onWantLocationWritten, `wantLocations/${userId}`);
  }

  async function createLocatedUser(beanIds: string[]): Promise<string> {
    const { id: userId } = await storeUser();
    for (const beanId of beanIds) {
      await storeDocument('wanted', {
        id: getUserBeanDocumentId(userId, beanId),
        userId,
        beanId,
        radiusKm: 10,
      });
    }
    await storeLocation(userId, 50.09);
    return userId;
  }

  async function removeWantedBean(
    userId: string,
    beanId: string,
  ): Promise<void> {
    const reference = firestore.doc(
      `wanted/${getUserBeanDocumentId(userId, beanId)}`,
    );
    const before = await reference.get();
    await reference.set({ userId, isTombstone: true });
    await runTrigger(onWantedBeanWritten, {
      before,
      after: await reference.get(),
    });
  }

  it('moves every subscription of the user', async () => {
    const userId = await createLocatedUser(['first', 'second']);

    await storeLocation(userId, 48.21);

    expect(
      await listMatchingDocuments('wantSubscriptions', { userId }),
    ).toMatchObject([{ lat: 48.21 }, { lat: 48.21 }]);
  });

  it('stays while another bean is wanted', async () => {
    const userId = await createLocatedUser(['first', 'second']);

    await removeWantedBean(userId, 'first');

    expect(await findDocument(`wantLocations/${userId}`)).toBeDefined();
  });

  it('is deleted everywhere with the last wanted bean', async () => {
    const userId = await createLocatedUser(['first']);

    await removeWantedBean(userId, 'first');

    expect(await findDocument(`wantLocations/${userId}`)).toBeUndefined();
    expect(
      await listMatchingDocuments('wantSubscriptions', { userId }),
    ).toEqual([]);
  });

  it('is not kept for a user without a wanted bean', async () => {
    const userId = await createLocatedUser([]);

    expect(await findDocument(`wantLocations/${userId}`)).toBeUndefined();
  });
});
