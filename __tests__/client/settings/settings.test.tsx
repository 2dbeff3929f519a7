import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { firestore } from '../../../functions/src/shared/admin';
import { findLiveUser } from '../../../functions/src/shared/findLiveUser';
import * as settingsApi from '../../../src/api/settings';
import { AppError } from '../../../src/utils/errors';
import { createBeanRating } from '../../support/beanFactories';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { completeSignIn } from '../../support/signIn';
import { registerTeardown } from '../../support/teardown';
import { createUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

async function openSettings() {
  const user = await createUser();
  const { device, client } = await launchApp({ user, path: 'settings' });
  await screen.findByText(user.displayName);
  return { user, device, client };
}

async function renameUser(displayName) {
  await pressButton(/Your name/);
  await fillField('Your name', displayName);
  await pressButton('Save');
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByRole('tab', { name: 'Map' });
}

function serializeStorage(device) {
  return JSON.stringify([...device.storage.values]);
}

it('saves a new display name', async () => {
  const { user } = await openSettings();

  await renameUser('Marta');

  await waitUntil(async () =>
    expect(await findLiveUser(user.id)).toMatchObject({ displayName: 'Marta' }),
  );
});

it('names the limit of a display name', async () => {
  await openSettings();

  await renameUser('x'.repeat(51));

  expect(
    await screen.findByText('“Your name” can have at most 50 characters.'),
  ).toBeOnTheScreen();
});

it('starts from the current name after an edit is discarded', async () => {
  const { user } = await openSettings();
  await pressButton(/Your name/);
  await fillField('Your name', 'Marta');

  await pressButton('Close');
  await pressButton('Discard');
  await pressButton(/Your name/);

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue(
    user.displayName,
  );
});

it('keeps the chosen appearance after a restart', async () => {
  const { device, killApp } = await launchApp({ path: 'settings' });
  await pressControl('radio', 'Dark');
  await killApp();

  await launchApp({ device, path: 'settings' });

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('saves a notification toggle', async () => {
  const { user } = await openSettings();

  await pressControl('switch', 'Wanted beans nearby');

  await waitUntil(async () =>
    expect((await findLiveUser(user.id)).notificationSettings.wantAlerts).toBe(
      false,
    ),
  );
});

it('offers the system settings when notifications are denied', async () => {
  const device = createFakeServices();
  device.permissions.statuses.notifications = 'denied';
  await launchApp({ user: await createUser(), device, path: 'settings' });

  await pressButton(/Open settings/i);

  expect(device.permissions.openSettingsCount).toBe(1);
});

it("exports the user's data as JSON", async () => {
  const { user, device } = await openSettings();
  await createBeanRating({
    userId: user.id,
    beanId: 'exported-bean',
    score: 4,
  });

  await pressButton(/Export my data/);

  await waitFor(() => expect(device.share.files).toHaveLength(1));
  expect(JSON.parse(device.share.files[0].content)).toMatchObject({
    user: {
      email: user.email,
      createdAt: new Date(user.createdAt).toISOString(),
    },
    beanRatings: [{ beanId: 'exported-bean', score: 4 }],
  });
});

describe('signing out', () => {
  it("clears the account's data from the phone", async () => {
    const { user, device } = await openSettings();

    await signOut();

    await waitFor(() =>
      expect(serializeStorage(device)).not.toContain(user.id),
    );
  });

  it('warns of unsent writes', async () => {
    const { device } = await openSettings();
    await act(async () => device.network.setOnline(false));
    await renameUser('Marta');

    await pressButton('Sign out');

    expect(
      await screen.findByText(/1 change has not been sent yet/),
    ).toBeOnTheScreen();
  });

  it('keeps unsent writes for the next sign-in', async () => {
    const { user, device } = await openSettings();
    await act(async () => device.network.setOnline(false));
    await renameUser('Marta');
    await signOut();
    await act(async () => device.network.setOnline(true));

    await pressButton('Profile');
    await pressButton('Sign in');
    await completeSignIn(user);

    await waitUntil(async () =>
      expect(await findLiveUser(user.id)).toMatchObject({
        displayName: 'Marta',
      }),
    );
  });
});

describe('account deletion', () => {
  /** A test session is always recent, so the first refusal is simulated. */
  async function openDeletionWithOldSession() {
    const deletionSpy = jest
      .spyOn(settingsApi, 'requestAccountDeletion')
      .mockRejectedValueOnce(new AppError('recentSignInRequired'));
    registerTeardown(() => deletionSpy.mockRestore());
    const app = await openSettings();
    await pressButton('Delete account');
    return app;
  }

  async function confirmDeletion() {
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  it('leaves nothing of the account on the phone', async () => {
    const { user, device } = await openSettings();
    await renameUser('Marta');

    await pressButton('Delete account');
    await confirmDeletion();

    await screen.findByText('Your account has been deleted.');
    await waitFor(() =>
      expect(serializeStorage(device)).not.toContain(user.id),
    );
  });

  it('continues after the reauthentication that the server requires', async () => {
    const { user } = await openDeletionWithOldSession();
    await confirmDeletion();

    await fillField('Password', user.password);
    await pressButton('Continue');

    await screen.findByText('Your account has been deleted.');
    expect(await findLiveUser(user.id)).toBeUndefined();
  });

  it('offers no code while the sign-in methods are unknown', async () => {
    const { client } = await openDeletionWithOldSession();
    jest
      .spyOn(client.auth.currentUser, 'reload')
      .mockRejectedValue(new AppError('unreachable'));

    await confirmDeletion();

    await screen.findByRole('button', { name: 'Retry' });
    expect(
      screen.queryByRole('button', { name: 'Send me a code' }),
    ).not.toBeOnTheScreen();
  });

  it('signs out a second phone', async () => {
    const { user, device } = await openSettings();

    await firestore.doc(`users/${user.id}`).delete();

    await waitFor(() =>
      expect(serializeStorage(device)).not.toContain(user.id),
    );
  });
});

describe('unreadable storage at start-up', () => {
  async function launchWithUnreadableStorage() {
    // React logs every error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    registerTeardown(() => consoleSpy.mockRestore());
    const device = createFakeServices();
    device.storage.shouldFailReads = true;
    await launchApp({ device });
    await screen.findByText('We spilled something');
    return device;
  }

  it('is reported', async () => {
    const device = await launchWithUnreadableStorage();

    expect(device.crashReporter.errors).toMatchObject([
      { reason: 'storageRead' },
    ]);
  });

  it('overwrites nothing', async () => {
    const device = await launchWithUnreadableStorage();

    expect(device.storage.writtenKeys).toEqual([]);
  });

  it('can be retried', async () => {
    const device = await launchWithUnreadableStorage();
    device.storage.shouldFailReads = false;

    await pressButton('Start again');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });
});
