import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import type { BrewEntry } from '../../../domain/journal/types';
import { computeStreak } from '../../../domain/journal/streak';
import {
  enqueueEntryDeletion,
  enqueueEntrySave,
} from '../../../src/store/journal/brewEntries';
import { listMatchingDocuments } from '../../support/database';
import {
  buildUserEntry,
  expectUserFields,
} from '../../support/journal/brewEntries';
import {
  listServerEntries,
  loadPhoneEntries,
  normalizeEntries,
  waitForEmptyQueue,
} from '../../support/journal/journalStore';
import { launchStore } from '../../support/launchStore';
import { createUser, type TestUser } from '../../support/users';

type App = Awaited<ReturnType<typeof launchStore>>;

const TITLE = 'Kochere';

async function restartApp(
  { device, killApp }: App,
  user: TestUser,
): Promise<App> {
  await killApp();
  return launchStore({ user, device });
}

async function saveAndSend({ store }: App, entry: BrewEntry): Promise<void> {
  await store.dispatch(enqueueEntrySave(entry, TITLE));
  await waitForEmptyQueue(store);
}

/** The write commits, but the phone's stored queue still holds it as pending. */
async function commitWithoutAcknowledgement(
  { store, device }: App,
  entry: BrewEntry,
): Promise<void> {
  await store.dispatch(enqueueEntrySave(entry, TITLE));
  device.storage.shouldFailWrites = true;
  await waitForEmptyQueue(store);
  device.storage.shouldFailWrites = false;
}

async function expectOneEntryAndMilesEvent(
  user: TestUser,
  entry: BrewEntry,
): Promise<void> {
  await expectUserFields(user, { miles: 5 });
  expect(await listServerEntries(user)).toEqual([entry]);
  expect(
    await listMatchingDocuments('milesEvents', { userId: user.id }),
  ).toHaveLength(1);
}

describe('a killed app', () => {
  it('sends an entry once when killed between saving and syncing', async () => {
    const user = await createUser();
    const entry = buildUserEntry(user);
    const app = await launchStore({ user });
    app.device.network.setOnline(false);
    await app.store.dispatch(enqueueEntrySave(entry, TITLE));

    const { store, device } = await restartApp(app, user);
    device.network.setOnline(true);
    await waitForEmptyQueue(store);

    await expectOneEntryAndMilesEvent(user, entry);
  });

  it('creates no duplicate when killed between the commit and its acknowledgement', async () => {
    const user = await createUser();
    const entry = buildUserEntry(user);
    const app = await launchStore({ user });
    await commitWithoutAcknowledgement(app, entry);

    const { store } = await restartApp(app, user);
    await waitForEmptyQueue(store);

    await expectOneEntryAndMilesEvent(user, entry);
  });

  it('does not resend an unacknowledged save over a later edit', async () => {
    const user = await createUser();
    const entry = buildUserEntry(user);
    const app = await launchStore({ user });
    await commitWithoutAcknowledgement(app, entry);
    await saveAndSend(app, { ...entry, notes: 'Edited' });

    const { store } = await restartApp(app, user);
    await waitForEmptyQueue(store);

    expect(await listServerEntries(user)).toMatchObject([{ notes: 'Edited' }]);
  });

  it('shows a committed entry offline before any sync has returned it', async () => {
    const user = await createUser();
    const entry = buildUserEntry(user);
    const app = await launchStore({ user });
    await saveAndSend(app, entry);
    app.device.network.setOnline(false);

    const { store } = await restartApp(app, user);

    expect(await loadPhoneEntries(store)).toEqual([entry]);
  });
});

describe('a second device', () => {
  async function launchTwoDevices() {
    const user = await createUser();
    const entry = buildUserEntry(user);
    const firstApp = await launchStore({ user });
    const secondApp = await launchStore({ user });
    await saveAndSend(secondApp, entry);
    await loadPhoneEntries(secondApp.store);
    return { user, entry, firstApp, secondApp };
  }

  it('receives an addition', async () => {
    const { user, entry, firstApp, secondApp } = await launchTwoDevices();
    const addedEntry = buildUserEntry(user);

    await saveAndSend(firstApp, addedEntry);

    expect(await loadPhoneEntries(secondApp.store)).toEqual(
      normalizeEntries([entry, addedEntry]),
    );
  });

  it('receives an edit that moves an entry to another month', async () => {
    const { user, entry, firstApp, secondApp } = await launchTwoDevices();
    const editedEntry = buildUserEntry(user, {
      id: entry.id,
      localDate: '2026-01-05',
    });

    await saveAndSend(firstApp, editedEntry);

    expect(await loadPhoneEntries(secondApp.store)).toEqual([editedEntry]);
  });

  it('receives a deletion', async () => {
    const { entry, firstApp, secondApp } = await launchTwoDevices();

    await firstApp.store.dispatch(enqueueEntryDeletion(entry, TITLE));
    await waitForEmptyQueue(firstApp.store);

    expect(await loadPhoneEntries(secondApp.store)).toEqual([]);
  });
});

describe('random saves, edits, deletions, disconnections and restarts', () => {
  // Saving to an index that is in use is an edit; saving to a deleted one is an undo.
  const stepArbitrary = fc.record({
    kind: fc.constantFrom(
      'save',
      'save',
      'save',
      'delete',
      'disconnect',
      'connect',
      'connect',
      'sync',
      'restart',
    ),
    entryIndex: fc.nat(4),
    localDate: fc.constantFrom(
      '2026-02-27',
      '2026-02-28',
      '2026-03-01',
      '2026-03-02',
      '2026-04-01',
    ),
    rating: fc.integer({ min: 1, max: 5 }),
    /** Varies how far a write in flight gets before the next step. */
    delayMs: fc.constantFrom(0, 0, 5, 30),
  });

  it.each([1, 2, 3, 4])(
    'end with the same journal and streak on the phone and the server (seed %i)',
    async seed => {
      const property = fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 25, maxLength: 35 }),
        async steps => {
          const user = await createUser();
          const expectedEntries = new Map<string, BrewEntry>();
          const listExpectedEntries = () =>
            normalizeEntries([...expectedEntries.values()]);
          let app = await launchStore({ user });

          for (const {
            kind,
            entryIndex,
            localDate,
            rating,
            delayMs,
          } of steps) {
            const entry = buildUserEntry(user, {
              id: `${user.id}-${entryIndex}`,
              localDate,
              rating,
            });
            if (kind === 'save') {
              await app.store.dispatch(enqueueEntrySave(entry, TITLE));
              expectedEntries.set(entry.id, entry);
            } else if (kind === 'delete') {
              await app.store.dispatch(enqueueEntryDeletion(entry, TITLE));
              expectedEntries.delete(entry.id);
            } else if (kind === 'sync') {
              expect(await loadPhoneEntries(app.store)).toEqual(
                listExpectedEntries(),
              );
            } else if (kind === 'restart') {
              app = await restartApp(app, user);
            } else {
              app.device.network.setOnline(kind === 'connect');
            }
            await sleep(delayMs);
          }
          app.device.network.setOnline(true);
          await waitForEmptyQueue(app.store);

          expect(await listServerEntries(user)).toEqual(listExpectedEntries());
          expect(await loadPhoneEntries(app.store)).toEqual(
            listExpectedEntries(),
          );
          await expectUserFields(
            user,
            computeStreak(listExpectedEntries().map(entry => entry.localDate)),
          );
        },
      );

      await fc.assert(property, { seed, numRuns: 1, endOnFailure: true });
    },
  );
});
