import { act, screen, waitFor } from '@testing-library/react-native';
import {
  EMULATOR_PROJECT_ID,
  TEST_SUITE,
} from '../../../dev/emulators/emulatorSuites';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { auth } from '../../../functions/src/shared/admin';
import { findLiveUser } from '../../../functions/src/shared/findLiveUser';
import { signIn } from '../../../src/store/auth/signIn';
import { createId } from '../../support/database';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { launchStore } from '../../support/launchStore';
import { openMailbox } from '../../support/mailbox';
import { completeSignIn, submitPassword } from '../../support/signIn';
import { createUser } from '../../support/users';

async function openSignIn(device = createFakeServices()) {
  const app = await launchApp({ path: 'profile', device });
  await pressButton('Sign in');
  return app;
}

async function listAuthMailTypes(email) {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  return oobCodes
    .filter(mail => mail.email === email)
    .map(mail => mail.requestType);
}

async function signUp(email) {
  await pressButton('Create account');
  await fillField('Your name', ' Noah Berg ');
  await fillField('E-mail', email);
  await fillField('Password', createId('password'));
  await pressButton('Create account');
  await screen.findByText(/We sent a link/);
}

async function requestEmailCode(email) {
  const mailbox = await openMailbox(TEST_SUITE.smtpPort);
  await openSignIn();
  await pressButton('E-mailed code');
  await fillField('E-mail', email);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
  return mailbox.getLatestCode();
}

describe('onboarding', () => {
  async function browseAsGuest() {
    await pressButton('Continue');
    await pressButton('Not now');
    await pressButton('Look around first');
  }

  it('leads a guest to the map', async () => {
    await launchApp({ isOnboarded: false });

    await browseAsGuest();

    expect(
      await screen.findByRole('tab', { name: 'Map', selected: true }),
    ).toBeOnTheScreen();
  });

  it('opens the link that started the app afterwards', async () => {
    await launchApp({ isOnboarded: false, path: 'about' });

    await browseAsGuest();

    expect(await screen.findByText('Privacy in short')).toBeOnTheScreen();
  });

  it('keeps the chosen language after a restart', async () => {
    const { device, killApp } = await launchApp({ isOnboarded: false });
    await pressControl('radio', 'Polski');
    await killApp();

    await launchApp({ isOnboarded: false, device });

    expect(await screen.findByRole('radio', { name: 'Polski' })).toBeChecked();
  });
});

describe('password', () => {
  it('creates an account with the typed name', async () => {
    const { client } = await openSignIn();

    await signUp(`${createId('new')}@peaberry.test`);

    expect(await findLiveUser(client.auth.currentUser.uid)).toMatchObject({
      displayName: 'Noah Berg',
    });
  });

  it('closes a finished sign-up without the discard question', async () => {
    await openSignIn();

    await signUp(`${createId('new')}@peaberry.test`);

    expect(await screen.findByText('Noah Berg')).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });

  it('sends a verification after sign-up', async () => {
    const email = `${createId('new')}@peaberry.test`;
    await openSignIn();

    await signUp(email);

    expect(await listAuthMailTypes(email)).toEqual(['VERIFY_EMAIL']);
  });

  it('signs in whatever the case and spacing of the address', async () => {
    const user = await createUser();
    await openSignIn();

    await completeSignIn({ ...user, email: ` ${user.email.toUpperCase()} ` });

    expect(await screen.findByText(user.displayName)).toBeOnTheScreen();
  });

  it('shows the refusal of a wrong password', async () => {
    const user = await createUser();
    await openSignIn();

    await submitPassword({ ...user, password: 'wrong-password' });

    expect(
      await screen.findByText('The e-mail or password is not right.'),
    ).toBeOnTheScreen();
  });

  it('offers no retry of a refused password', async () => {
    const user = await createUser();
    await openSignIn();

    await submitPassword({ ...user, password: 'wrong-password' });

    await screen.findByRole('alert');
    expect(
      screen.queryByRole('button', { name: 'Retry' }),
    ).not.toBeOnTheScreen();
  });

  it('signs in on a retry after a lost connection', async () => {
    const user = await createUser();
    const { device } = await openSignIn();
    await act(async () => device.network.setOnline(false));
    await submitPassword(user);
    await screen.findByRole('button', { name: 'Retry' });
    await act(async () => device.network.setOnline(true));

    await pressButton('Retry');

    expect(await screen.findByText(user.displayName)).toBeOnTheScreen();
  });

  it('asks before discarding a started sign-up', async () => {
    await launchApp({ path: 'profile' });
    await pressButton('Create account');
    await fillField('Your name', 'Noah');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('sends a reset link to the address from the sign-in form', async () => {
    const { email } = await createUser();
    await openSignIn();
    await fillField('E-mail', email);

    await pressButton('Forgot password?');
    await pressButton('Send link');

    await screen.findByText('Check your inbox');
    expect(await listAuthMailTypes(email)).toEqual(['PASSWORD_RESET']);
  });
});

it('times a sign-in out after 15 s', async () => {
  const { store } = await launchStore();
  jest.useFakeTimers();

  const result = store.dispatch(signIn(() => new Promise(() => {})));
  jest.advanceTimersByTime(15000);
  jest.useRealTimers();

  await expect(result).rejects.toMatchObject({ reason: 'timeout' });
});

describe('Google', () => {
  it('signs in to the account that has the same address', async () => {
    const user = await createUser({ displayName: 'Existing Name' });
    const { device } = await openSignIn();
    device.googleSignIn.result = { email: user.email, name: 'Google Name' };

    await pressButton('Google');

    expect(await screen.findByText('Existing Name')).toBeOnTheScreen();
  });

  it('shows no error after a cancellation', async () => {
    const { device } = await openSignIn();
    device.googleSignIn.result = undefined;

    await pressButton('Google');

    expect(
      screen.queryByRole('button', { name: 'Retry' }),
    ).not.toBeOnTheScreen();
  });
});

describe('e-mailed code', () => {
  it('signs in when the whole message is pasted', async () => {
    const user = await createUser();
    const code = await requestEmailCode(user.email);

    await fillField(
      'Six-digit code',
      `Your Peaberry code is ${code.slice(0, 3)} ${code.slice(3)}.`,
    );

    expect(await screen.findByText(user.displayName)).toBeOnTheScreen();
  });

  it('clears a refusal when the code is edited', async () => {
    const code = await requestEmailCode((await createUser()).email);
    await fillField('Six-digit code', code === '000000' ? '111111' : '000000');
    await screen.findByText(/That code is not right/);

    await fillField('Six-digit code', '00');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('counts down before a resend', async () => {
    await requestEmailCode((await createUser()).email);

    expect(
      screen.getByRole('button', { name: /Send a new code in 0:\d\d/ }),
    ).toBeDisabled();
  });

  it('tells the user when an unverified password is revoked', async () => {
    const user = await createUser();
    await auth.updateUser(user.id, { emailVerified: false });

    await fillField('Six-digit code', await requestEmailCode(user.email));

    expect(
      await screen.findByText('Your old password no longer works'),
    ).toBeOnTheScreen();
  });
});

it('removes a passkey after a confirmation', async () => {
  await launchApp({ user: await createUser(), path: 'settings' });
  await pressButton(/Sign-in methods/);
  await pressButton('Add a passkey');

  await pressButton('Remove passkey');
  await pressButton('Remove');

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});

it('signs in with a passkey that was added in Settings', async () => {
  const user = await createUser();
  const { device, killApp } = await launchApp({ user, path: 'settings' });
  await pressButton(/Sign-in methods/);
  await pressButton('Add a passkey');
  await screen.findByText('Not used yet');
  await killApp();
  const { client } = await openSignIn({
    ...createFakeServices(),
    passkeys: device.passkeys,
  });

  await pressButton('Passkey');

  await waitFor(() => expect(client.auth.currentUser?.uid).toBe(user.id));
});
