import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { signedOut } from '../../../src/store/actions';
import { signedIn } from '../../../src/store/auth/sessionSlice';
import { selectDraft } from '../../../src/store/threads/threadDraftsSlice';
import { enqueueWrite } from '../../../src/store/writeQueue/enqueueWrite';
import { selectAllWrites } from '../../../src/store/writeQueue/writeQueueSlice';
import { createId } from '../../support/database';
import { createBrewEntry } from '../../support/journal/brewEntries';
import { loadPhoneEntries } from '../../support/journal/journalStore';
import { launchStore } from '../../support/launchStore';
import { createUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

it("does not return a refused post's text after its author has signed out", async () => {
  const user = await createUser();
  const { store, device } = await launchStore({ user });
  const venueId = createId('missing');
  jest
    .spyOn(device.storage, 'setItem')
    .mockImplementation(async (_key, value) => {
      if (value.includes('"status":"refused"')) {
        store.dispatch(signedOut({ userId: user.id }));
      }
    });

  await store.dispatch(
    enqueueWrite({
      collection: 'threadPosts',
      documentId: createId('post'),
      operation: 'set',
      fields: { venueId, parentId: null, body: 'Typed text' },
      summary: { title: 'Your post' },
    }),
  );

  await waitUntil(() =>
    expect(selectAllWrites(store.getState())).toMatchObject([
      { status: 'refused' },
    ]),
  );
  expect(selectDraft(store.getState(), venueId).body).toBe('');
});

it('reloads the whole journal after a sign-out and sign-in during a sync', async () => {
  const user = await createUser();
  const entry = await createBrewEntry(user);
  const { store } = await launchStore({ user });
  await loadPhoneEntries(store);
  const interruptedSync = loadPhoneEntries(store);
  await flushMicrotasks();

  store.dispatch(signedOut({ userId: user.id }));
  store.dispatch(
    signedIn({ userId: user.id, contact: user.email, displayName: null }),
  );
  await interruptedSync;

  expect(await loadPhoneEntries(store)).toMatchObject([{ id: entry.id }]);
});
