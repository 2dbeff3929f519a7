import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { User } from '../../../domain/auth/types';
import type { BrewEntry } from '../../../domain/journal/types';
import { createBean } from '../../support/beanFactories';
import { listMatchingDocuments, storeDocument } from '../../support/database';
import {
  fillField,
  pressButton,
  pressControl,
  setAppState,
} from '../../support/interactions';
import { createBrewEntry } from '../../support/journal/brewEntries';
import {
  listServerEntries,
  normalizeEntries,
} from '../../support/journal/journalStore';
import { launchApp } from '../../support/launchApp';
import { completeSignIn } from '../../support/signIn';
import { createUser, type TestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

async function openEmptyEditor() {
  const user = await createUser();
  return { user, ...(await launchApp({ user, path: 'journal/editor' })) };
}

async function openEditorAfterBrews(user: TestUser): Promise<void> {
  await launchApp({ user, path: 'brew' });
  await pressButton('New');
}

async function selectMethod(name: string): Promise<void> {
  await pressButton('Method');
  await pressControl('radio', name);
}

async function rateAndSave(): Promise<void> {
  await pressControl('radio', '4 stars');
  await pressButton('Save');
}

function expectOnlyEntry(
  user: User,
  expectedFields: Partial<BrewEntry>,
): Promise<void> {
  return waitUntil(async () =>
    expect(await listServerEntries(user)).toMatchObject([expectedFields]),
  );
}

it('saves values as people type them', async () => {
  const { user } = await openEmptyEditor();
  await fillField('Dose', '18,5');
  await fillField('Time', '2:30');
  await fillField('Grind', '1.20');

  await rateAndSave();

  await expectOnlyEntry(user, {
    doseG: 18.5,
    timeS: 150,
    grindSetting: '1.20',
    rating: 4,
  });
});

it('updates the ratio while typing', async () => {
  await openEmptyEditor();

  await fillField('Water', '225');

  expect(await screen.findByText('Ratio 1:15')).toBeOnTheScreen();
});

it('shows a message at a zero dose, and no ratio', async () => {
  await openEmptyEditor();
  await fillField('Dose', '0');

  await rateAndSave();

  expect(
    await screen.findByText('“Dose” must be at least 0.1.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Ratio/)).not.toBeOnTheScreen();
});

it('follows the last brew with the chosen method, except in changed fields', async () => {
  const user = await createUser();
  await createBrewEntry(user, {
    method: 'espresso',
    doseG: 19,
    yieldG: 41,
    localDate: '2026-03-01',
  });
  await createBrewEntry(user);
  await openEditorAfterBrews(user);
  await fillField('Dose', '20');

  await selectMethod('Espresso');

  expect(await screen.findByLabelText('Yield')).toHaveDisplayValue('41');
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('20');
});

it('saves the values that followed the chosen method', async () => {
  const { user } = await openEmptyEditor();
  await pressControl('radio', '5 stars');
  await selectMethod('Chemex');
  await selectMethod('Espresso');

  await pressButton('Save');

  await expectOnlyEntry(user, {
    method: 'espresso',
    doseG: 18,
    yieldG: 36,
    rating: 5,
  });
});

it('changes nothing but the notes when only they are edited', async () => {
  const user = await createUser();
  const entry = await createBrewEntry(user, {
    doseG: 15.1234,
    localTime: '21:00',
  });
  await launchApp({ user, path: `journal/entry/${entry.id}` });
  await pressButton('Edit');
  await fillField('Notes', 'Juicy');

  await pressButton('Save');

  await waitUntil(async () =>
    expect(await listServerEntries(user)).toEqual(
      normalizeEntries([{ ...entry, notes: 'Juicy' }]),
    ),
  );
});

it('logs a brew with a new personal bean that has only a name', async () => {
  const { user } = await openEmptyEditor();
  await pressButton('Bean');
  await pressButton('Add your own bag');
  await fillField('Name', 'Gift from Ola');
  await pressButton('Save');

  await rateAndSave();

  await expectOnlyEntry(user, { beanName: 'Gift from Ola' });
  expect(
    await listMatchingDocuments('personalBeans', { userId: user.id }),
  ).toMatchObject([{ name: 'Gift from Ola' }]);
});

it("offers to rate an unrated bean, and does not use the brew's rating for it", async () => {
  const user = await createUser();
  const bean = await createBean();
  const entry = await createBrewEntry(user, { beanId: bean.id });
  await launchApp({ user, path: `journal/entry/${entry.id}` });
  await screen.findByText('How do you like this bean?');
  await pressButton('Brew it again');

  await rateAndSave();

  expect(
    await screen.findByRole('button', { name: 'Rate bean' }),
  ).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await listServerEntries(user)).toHaveLength(2),
  );
  expect(
    await listMatchingDocuments('beanRatings', { userId: user.id }),
  ).toEqual([]);
});

it('shows an error and keeps the values when the disk is full', async () => {
  const { device } = await openEmptyEditor();
  await fillField('Notes', 'Peach and black tea');
  device.storage.shouldFailWrites = true;

  await rateAndSave();

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
    'Peach and black tea',
  );
});

it("saves a guest's brew after sign-in", async () => {
  const user = await createUser();
  await launchApp({ path: 'journal/editor' });
  await fillField('Notes', 'First cup');
  await rateAndSave();

  await completeSignIn(user);

  await expectOnlyEntry(user, { notes: 'First cup' });
});

it('explains a save that cannot start because the user document was never read', async () => {
  const device = createFakeServices();
  device.network.setOnline(false);
  await launchApp({ user: await createUser(), device, path: 'journal/editor' });

  await rateAndSave();

  expect(
    await screen.findByText('You are offline. Connect and try again.'),
  ).toBeOnTheScreen();
});

describe('a change from another device during an open edit', () => {
  /** Types a note, then syncs the document that `buildRemoteDocument` returns. */
  async function editDuringRemoteChange(
    buildRemoteDocument: (entry: BrewEntry) => { id: string },
  ): Promise<User> {
    const user = await createUser();
    const entry = await createBrewEntry(user, { grindSetting: 'Original' });
    const { device } = await launchApp({
      user,
      path: `journal/entry/${entry.id}`,
    });
    await pressButton('Edit');
    await fillField('Notes', 'Juicy');
    await storeDocument('brewEntries', {
      ...buildRemoteDocument(entry),
      updatedAt: Date.now(),
    });
    await setAppState('active');
    await waitFor(() =>
      expect([...device.storage.values.values()].join()).not.toContain(
        'Original',
      ),
    );
    return user;
  }

  it('is kept in a field that was not edited here', async () => {
    const user = await editDuringRemoteChange(entry => ({
      ...entry,
      grindSetting: 'C4',
    }));

    await pressButton('Save');

    await expectOnlyEntry(user, { notes: 'Juicy', grindSetting: 'C4' });
  });

  it('loses no typed text when it is a deletion', async () => {
    const user = await editDuringRemoteChange(({ id, userId }) => ({
      id,
      userId,
      isTombstone: true,
    }));

    await pressButton('Save');

    await expectOnlyEntry(user, { notes: 'Juicy', grindSetting: 'Original' });
  });
});
