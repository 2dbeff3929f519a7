import { range } from 'es-toolkit';
import { signInWithCustomToken } from 'firebase/auth';
import { createFakePasskeys } from '../../../dev/fakes/passkeys/createFakePasskeys';
import { MAX_PASSKEY_COUNT } from '../../../domain/auth/passkeys';
import { finishPasskeyRegistration } from '../../../functions/src/auth/finishPasskeyRegistration';
import { finishPasskeySignIn } from '../../../functions/src/auth/finishPasskeySignIn';
import { listPasskeys } from '../../../functions/src/auth/listPasskeys';
import { removePasskey } from '../../../functions/src/auth/removePasskey';
import { startPasskeyRegistration } from '../../../functions/src/auth/startPasskeyRegistration';
import { startPasskeySignIn } from '../../../functions/src/auth/startPasskeySignIn';
import { createId, storeDocument } from '../../support/database';
import { runCallable } from '../../support/functions';
import { createGuestClient, createUser } from '../../support/users';

const REFUSED = { details: { reason: 'passkeyRefused' } };

async function createAttestation(user, authenticator = createFakePasskeys()) {
  const claims = { email: user.email, email_verified: true };
  const { challengeId, options } = await runCallable(
    startPasskeyRegistration,
    user,
    {},
    claims,
  );
  return {
    challengeId,
    credential: await authenticator.createCredential(options),
  };
}

async function registerPasskey(authenticator = createFakePasskeys()) {
  const user = await createUser();
  await runCallable(
    finishPasskeyRegistration,
    user,
    await createAttestation(user, authenticator),
  );
  const [{ id: passkeyId }] = await runCallable(listPasskeys, user, {});
  return { user, authenticator, passkeyId };
}

async function createAssertion(authenticator) {
  const { challengeId, options } = await runCallable(
    startPasskeySignIn,
    null,
    {},
  );
  return {
    challengeId,
    credential: await authenticator.getCredential(options),
  };
}

function finishSignIn(assertion) {
  return runCallable(finishPasskeySignIn, null, assertion);
}

it('signs in the user who registered the passkey', async () => {
  const { user, authenticator } = await registerPasskey();

  const { customToken } = await finishSignIn(
    await createAssertion(authenticator),
  );

  const session = await signInWithCustomToken(
    createGuestClient().auth,
    customToken,
  );
  expect(session.user.uid).toBe(user.id);
});

it('refuses a registration without a verified address', async () => {
  const user = await createUser();

  const result = runCallable(
    startPasskeyRegistration,
    user,
    {},
    { email: user.email, email_verified: false },
  );

  await expect(result).rejects.toMatchObject({
    details: { reason: 'unverifiedContact' },
  });
});

it('accepts a phone number in place of a verified address', async () => {
  const { options } = await runCallable(
    startPasskeyRegistration,
    await createUser(),
    {},
    { phone_number: '+420601123456' },
  );

  expect(options.user.name).toBe('+420601123456');
});

it('refuses a registration from a wrong origin', async () => {
  const authenticator = createFakePasskeys();
  authenticator.origin = 'https://other.test';

  await expect(registerPasskey(authenticator)).rejects.toMatchObject(REFUSED);
});

it('refuses a sign-in from a wrong origin', async () => {
  const { authenticator } = await registerPasskey();
  authenticator.origin = 'https://other.test';

  await expect(
    finishSignIn(await createAssertion(authenticator)),
  ).rejects.toMatchObject(REFUSED);
});

it('refuses a replayed challenge', async () => {
  const assertion = await createAssertion(
    (await registerPasskey()).authenticator,
  );
  await finishSignIn(assertion);

  await expect(finishSignIn(assertion)).rejects.toMatchObject(REFUSED);
});

it("refuses another assertion's signature", async () => {
  const { authenticator } = await registerPasskey();
  const assertion = await createAssertion(authenticator);
  assertion.credential.response.signature = (
    await createAssertion(authenticator)
  ).credential.response.signature;

  await expect(finishSignIn(assertion)).rejects.toMatchObject(REFUSED);
});

it('refuses a removed passkey', async () => {
  const { user, authenticator, passkeyId } = await registerPasskey();

  await runCallable(removePasskey, user, { passkeyId });

  await expect(
    finishSignIn(await createAssertion(authenticator)),
  ).rejects.toMatchObject(REFUSED);
});

it("does not remove another user's passkey", async () => {
  const { user, passkeyId } = await registerPasskey();

  await runCallable(removePasskey, await createUser(), { passkeyId });

  expect(await runCallable(listPasskeys, user, {})).toHaveLength(1);
});

it('refuses a registration that started before the limit was reached', async () => {
  const user = await createUser();
  const attestation = await createAttestation(user);
  await Promise.all(
    range(MAX_PASSKEY_COUNT).map(() =>
      storeDocument('passkeys', { id: createId('passkey'), userId: user.id }),
    ),
  );

  const result = runCallable(finishPasskeyRegistration, user, attestation);

  await expect(result).rejects.toMatchObject({
    details: { reason: 'tooManyPasskeys' },
  });
});
