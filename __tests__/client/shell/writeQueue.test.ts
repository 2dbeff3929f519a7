import { findLiveUser } from '../../../functions/src/shared/findLiveUser';
import { endSession } from '../../../src/api/auth';
import { enqueueWrite } from '../../../src/store/writeQueue/enqueueWrite';
import {
  selectAllWrites,
  selectPendingWrites,
  selectRefusedWrites,
} from '../../../src/store/writeQueue/writeQueueSlice';
import { launchStore } from '../../support/launchStore';
import { createUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

function queueUserUpdate(store, user, fields) {
  const summary = { title: 'Settings', text: 'Typed text' };
  return store.dispatch(
    enqueueWrite({
      collection: 'users',
      documentId: user.id,
      operation: 'update',
      fields,
      summary,
    }),
  );
}

function waitUntilQueueIsEmpty(store) {
  return waitUntil(() =>
    expect(selectPendingWrites(store.getState())).toEqual([]),
  );
}

it('sends offline writes in order after reconnecting', async () => {
  const user = await createUser();
  const { store, device } = await launchStore({ user });
  device.network.setOnline(false);
  await queueUserUpdate(store, user, { grinder: 'First' });
  await queueUserUpdate(store, user, { grinder: 'Second' });

  device.network.setOnline(true);

  await waitUntilQueueIsEmpty(store);
  expect(await findLiveUser(user.id)).toMatchObject({ grinder: 'Second' });
});

it('continues after a refused write', async () => {
  const user = await createUser();
  const { store } = await launchStore({ user });

  await queueUserUpdate(store, user, { miles: 999 });
  await queueUserUpdate(store, user, { grinder: 'Niche Zero' });

  await waitUntilQueueIsEmpty(store);
  expect(await findLiveUser(user.id)).toMatchObject({
    miles: 0,
    grinder: 'Niche Zero',
  });
});

it("keeps a refused write's text across a restart", async () => {
  const user = await createUser();
  const { store, device, killApp } = await launchStore({ user });
  await queueUserUpdate(store, user, { miles: 999 });
  await waitUntilQueueIsEmpty(store);
  await killApp();

  const restartedApp = await launchStore({ user, device });

  expect(selectRefusedWrites(restartedApp.store.getState())).toMatchObject([
    { summary: { text: 'Typed text' } },
  ]);
});

it("removes a committed write's text from storage at sign-out", async () => {
  const user = await createUser();
  const { store, device, client } = await launchStore({ user });
  await queueUserUpdate(store, user, { grinder: 'Niche Zero' });
  await waitUntilQueueIsEmpty(store);

  await endSession(client);

  await waitUntil(() =>
    expect(JSON.stringify([...device.storage.values])).not.toContain(
      'Typed text',
    ),
  );
});

it("leaves one user's write pending while another user is signed in", async () => {
  const [firstUser, secondUser] = await Promise.all([
    createUser(),
    createUser(),
  ]);
  const { store, device, killApp } = await launchStore({ user: firstUser });
  device.network.setOnline(false);
  await queueUserUpdate(store, firstUser, { grinder: 'First' });
  await killApp();
  device.network.setOnline(true);

  const secondApp = await launchStore({ user: secondUser, device });
  await queueUserUpdate(secondApp.store, secondUser, { grinder: 'Second' });

  await waitUntilQueueIsEmpty(secondApp.store);
  expect(selectAllWrites(secondApp.store.getState())).toMatchObject([
    { userId: firstUser.id, status: 'pending' },
    { userId: secondUser.id, status: 'committed' },
  ]);
});
