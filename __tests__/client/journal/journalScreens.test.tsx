import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { enqueueEntrySave } from '../../../src/store/journal/brewEntries';
import { pressButton, pressControl } from '../../support/interactions';
import {
  buildUserEntry,
  createBrewEntry,
  getPastLocalDate,
} from '../../support/journal/brewEntries';
import {
  listServerEntries,
  normalizeEntries,
} from '../../support/journal/journalStore';
import { launchApp } from '../../support/launchApp';
import { launchStore } from '../../support/launchStore';
import { createUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

/** Six daily brews up to yesterday: three good ones at 22 clicks, and three poor ones at 26. */
async function createUserWithGrindFinding() {
  const user = await createUser();
  await Promise.all(
    [5, 5, 5, 2, 2, 2].map((rating, index) =>
      createBrewEntry(user, {
        rating,
        grindSetting: rating === 5 ? '22 clicks' : '26 clicks',
        localDate: getPastLocalDate(index + 1),
      }),
    ),
  );
  return user;
}

async function openJournalWithTwoBeans() {
  const user = await createUser();
  await createBrewEntry(user);
  await createBrewEntry(user, {
    beanId: 'bean-2',
    beanName: 'Tarrazú',
    rating: 5,
    notes: '=1+1',
  });
  const app = await launchApp({ user, path: 'journal' });
  await screen.findByText('Kochere');
  return app;
}

/** Returns a device that synced the journal, went offline and closed the app. */
async function createSyncedOfflineDevice() {
  const user = await createUserWithGrindFinding();
  const { device, killApp } = await launchApp({ user, path: 'brew' });
  await screen.findByText('6-day streak');
  await killApp();
  device.network.setOnline(false);
  return { user, device };
}

describe('the journal', () => {
  it('filters by rating', async () => {
    await openJournalWithTwoBeans();
    await pressButton('Rating');

    await pressControl('radio', '5 stars');

    expect(await screen.findByText('Tarrazú')).toBeOnTheScreen();
    expect(screen.queryByText('Kochere')).not.toBeOnTheScreen();
  });

  it('shares a CSV file', async () => {
    const { device } = await openJournalWithTwoBeans();

    await pressButton('Export as CSV');

    expect(device.share.files[0]?.content).toContain(
      `2026-03-10,08:00,Tarrazú,V60,,15,240,16,Comandante C40,22,180,94,5,"'=1+1"`,
    );
  });

  it('does not show a lapsed streak as running', async () => {
    const user = await createUser();
    await createBrewEntry(user, { localDate: getPastLocalDate(2) });

    await launchApp({ user, path: 'brew' });

    await screen.findByText('1 brew');
    expect(screen.getByText('Start a streak')).toBeOnTheScreen();
  });

  it('repairs a streak with a cup backdated from the calendar', async () => {
    const user = await createUser();
    await createBrewEntry(user, { localDate: getPastLocalDate(2) });
    await launchApp({
      user,
      path: `journal/calendar?localDate=${getPastLocalDate(1)}`,
    });
    await pressButton('Log a brew for this day');
    await pressControl('radio', '3 stars');

    await pressButton('Save');

    expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
  });
});

describe('an entry', () => {
  it('shows what changed since the previous brew of its bean', async () => {
    const user = await createUser();
    await createBrewEntry(user, {
      grindSetting: '25',
      localDate: '2026-03-01',
    });
    const entry = await createBrewEntry(user);

    await launchApp({ user, path: `journal/entry/${entry.id}` });

    expect(
      await screen.findByLabelText('Grind: from 25 to 22'),
    ).toBeOnTheScreen();
  });

  it('returns unchanged when its deletion is undone', async () => {
    const user = await createUser();
    const entry = await createBrewEntry(user);
    await launchApp({ user, path: `journal/entry/${entry.id}` });
    await pressButton('Delete');
    await waitUntil(async () =>
      expect(await listServerEntries(user)).toEqual([]),
    );

    await pressButton('Undo');

    await waitUntil(async () =>
      expect(await listServerEntries(user)).toEqual(normalizeEntries([entry])),
    );
  });
});

describe('what worked', () => {
  it('starts the next experiment from the best cup', async () => {
    await launchApp({
      user: await createUserWithGrindFinding(),
      path: 'journal/what-worked',
    });

    await pressButton(/Try next: a ratio of 1:15/);

    expect(await screen.findByLabelText('Water')).toHaveDisplayValue('225');
    expect(screen.getByLabelText('Grind')).toHaveDisplayValue('22 clicks');
  });
});

describe('after an offline restart', () => {
  it('shows every entry and the streak', async () => {
    await launchApp({ ...(await createSyncedOfflineDevice()), path: 'brew' });

    expect(await screen.findByText('6-day streak')).toBeOnTheScreen();
    expect(screen.getByText('6 brews')).toBeOnTheScreen();
  });

  it('shows what worked', async () => {
    await launchApp({
      ...(await createSyncedOfflineDevice()),
      path: 'journal/what-worked',
    });

    expect(
      await screen.findByText(
        '22 clicks averaged 5.0 over 3 brews. The other 3 averaged 2.0.',
      ),
    ).toBeOnTheScreen();
  });

  it('starts a linked editor from the last brew', async () => {
    await launchApp({
      ...(await createSyncedOfflineDevice()),
      path: 'journal/editor',
    });

    expect(await screen.findByLabelText('Grind')).toHaveDisplayValue(
      '22 clicks',
    );
  });

  it('lists a new brew as pending', async () => {
    await launchApp({
      ...(await createSyncedOfflineDevice()),
      path: 'journal',
    });
    await pressButton('Log a brew');
    await pressControl('radio', '4 stars');

    await pressButton('Save');

    expect(
      await screen.findByText('Sends when you are back online'),
    ).toBeOnTheScreen();
  });
});

describe('the Brew tab before the first sync', () => {
  it('shows an error instead of the streak of the queued brews', async () => {
    const user = await createUserWithGrindFinding();
    const device = createFakeServices();
    device.network.setOnline(false);
    const { store, killApp } = await launchStore({ user, device });
    const entry = buildUserEntry(user, { localDate: getPastLocalDate(0) });
    await store.dispatch(enqueueEntrySave(entry, 'Kochere'));
    await killApp();

    await launchApp({ user, device, path: 'brew' });

    expect(
      await screen.findByText('Your journal did not load'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/streak/)).not.toBeOnTheScreen();
  });
});

describe('a failed storage read', () => {
  async function launchWithUnreadableJournal(path = 'journal') {
    const { user, device } = await createSyncedOfflineDevice();
    const { multiGet } = device.storage;
    const readSpy = jest
      .spyOn(device.storage, 'multiGet')
      .mockImplementation(keys =>
        keys.some(key => key.includes('brewEntries/partitions'))
          ? Promise.reject(new Error('I/O error'))
          : multiGet(keys),
      );
    device.storage.writtenKeys = [];
    device.network.setOnline(true);
    await launchApp({ user, device, path });
    await screen.findByText(/could not be read/);
    return { device, readSpy };
  }

  it('shows an error and overwrites nothing', async () => {
    const { device } = await launchWithUnreadableJournal();

    expect(
      device.storage.writtenKeys.filter(key => key.includes('brewEntries')),
    ).toEqual([]);
  });

  it('shows the streak on the Brew tab after a successful retry', async () => {
    const { readSpy } = await launchWithUnreadableJournal('brew');
    readSpy.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('6-day streak')).toBeOnTheScreen();
  });

  it('shows the journal after a successful retry', async () => {
    const { readSpy } = await launchWithUnreadableJournal();
    readSpy.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  });
});
