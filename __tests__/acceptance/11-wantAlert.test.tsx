import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { forwardServerNotifications } from '../../dev/fakes/forwardServerNotifications';
import type { BrewMethod } from '../../domain/brewing/brewMethods';
import { onBarItemActive } from '../../functions/src/business/onBarItemActive';
import { findDocument } from '../../functions/src/shared/documents';
import { sendWrite } from '../../src/api/writes';
import { cityShown, mapSlice } from '../../src/store/map/mapSlice';
import { writeValue } from '../../src/store/storage/jsonStorage';
import { getSliceKey } from '../../src/store/storage/storageKeys';
import { createBean } from '../support/beanFactories';
import {
  deliverCreation,
  listUserNotifications,
} from '../support/businessFactories';
import { offsetPosition } from '../support/checkIn/offsetPosition';
import { createDeviceAt } from '../support/createDeviceAt';
import { listMatchingDocuments } from '../support/database';
import { pressButton } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createOwnedVenue } from '../support/threadFactories';
import { createSignedInClient, createUser } from '../support/users';
import { buildBarItem } from '../support/venueBuilders';
import { waitUntil } from '../support/waitUntil';

/** Marks a bean Want in the app of a drinker who is 3 km from an owner's café. */
async function launchWithWantedBean() {
  const [{ owner, venue }, bean, drinker] = await Promise.all([
    createOwnedVenue(),
    createBean(),
    createUser(),
  ]);
  const device = createDeviceAt(offsetPosition(venue, { northMeters: 3000 }));
  forwardServerNotifications(device.push, await createSignedInClient(drinker));
  await launchApp({ user: drinker, device, path: `bean/${bean.id}` });
  await pressButton(/^Want/);
  await waitUntil(async () =>
    expect(
      await listMatchingDocuments('wantSubscriptions', { userId: drinker.id }),
    ).toHaveLength(1),
  );
  const ownerClient = await createSignedInClient(owner);

  /** Resolves once the trigger has handled the owner's write. */
  async function addToBar(method: BrewMethod): Promise<void> {
    const barItem = buildBarItem({
      venueId: venue.id,
      beanId: bean.id,
      method,
    });
    await sendWrite(ownerClient, {
      writeId: randomUUID(),
      userId: owner.id,
      collection: 'barItems',
      documentId: barItem.id,
      operation: 'set',
      fields: barItem,
      serverTimeFields: ['sinceAt'],
    });
    await deliverCreation(onBarItemActive, `barItems/${barItem.id}`);
  }

  return {
    notifications: device.localNotifications,
    drinker,
    venue,
    bean,
    addToBar,
  };
}

describe('acceptance check 11: Want alert', () => {
  it('sends one push, and none for a second add on the same day', async () => {
    const { notifications, drinker, venue, bean, addToBar } =
      await launchWithWantedBean();

    await addToBar('espresso');
    await addToBar('v60');

    await waitFor(() =>
      expect(notifications.shown).toMatchObject([
        {
          title: `${bean.name} is on bar`,
          link: `peaberry://venue/${venue.id}`,
        },
      ]),
    );
    expect(await listUserNotifications(drinker)).toHaveLength(1);
  });

  it('uses the chosen city when location is denied', async () => {
    const [bean, user] = await Promise.all([createBean(), createUser()]);
    const device = createFakeServices();
    device.permissions.statuses.location = 'denied';
    const city = { slug: 'lyon-fr', name: 'Lyon', lat: 45.7485, lon: 4.8467 };
    await writeValue(
      device.storage,
      getSliceKey(mapSlice.name),
      mapSlice.reducer(undefined, cityShown(city)),
    );
    await launchApp({ user, device, path: `bean/${bean.id}` });

    await pressButton(/^Want/);

    await waitUntil(async () =>
      expect(await findDocument(`wantLocations/${user.id}`)).toMatchObject({
        lat: 45.75,
        lon: 4.85,
      }),
    );
  });
});
