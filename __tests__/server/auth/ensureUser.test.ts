import { ensureUser } from '../../../functions/src/auth/ensureUser';
import { listPasskeys } from '../../../functions/src/auth/listPasskeys';
import { resolveVerifiedAccount } from '../../../functions/src/auth/resolveVerifiedAccount';
import { auth } from '../../../functions/src/shared/admin';
import { findLiveUser } from '../../../functions/src/shared/findLiveUser';
import { buildUser } from '../../support/buildUser';
import { callOverHttp, runCallable } from '../../support/functions';
import {
  createGuestClient,
  createSignedInClient,
  createUser,
} from '../../support/users';

const request = {
  displayName: ' Marta ',
  language: 'pl',
  timeZone: 'Europe/Warsaw',
};

it('creates an ordinary user, whatever role the request names', async () => {
  const user = buildUser();

  await runCallable(ensureUser, user, {
    ...request,
    role: 'curator',
    miles: 500,
  });

  expect(await findLiveUser(user.id)).toMatchObject({
    displayName: 'Marta',
    role: 'user',
    miles: 0,
  });
});

it('leaves an existing user unchanged', async () => {
  const user = await createUser({ miles: 40 });
  const client = await createSignedInClient(user);

  await callOverHttp(client, 'ensureUser', request);

  expect(await findLiveUser(user.id)).toMatchObject({
    displayName: user.displayName,
    miles: 40,
  });
});

it('accepts concurrent first calls for one user', async () => {
  const user = buildUser();

  await Promise.all([
    runCallable(ensureUser, user, request),
    runCallable(ensureUser, user, request),
  ]);

  expect(await findLiveUser(user.id)).toMatchObject({ displayName: 'Marta' });
});

it('rejects a guest', async () => {
  const result = callOverHttp(createGuestClient(), 'ensureUser', request);

  await expect(result).rejects.toMatchObject({
    details: { reason: 'signInRequired' },
  });
});

it('keeps out a session that was revoked before the document existed', async () => {
  const user = buildUser();
  const email = `${user.id}@peaberry.test`;
  const earlierClaims = { auth_time: Date.now() / 1000 - 60 };
  await auth.createUser({ uid: user.id, email, password: 'unverified' });
  await resolveVerifiedAccount(email);

  await runCallable(ensureUser, user, request);

  await expect(
    runCallable(listPasskeys, user, {}, earlierClaims),
  ).rejects.toMatchObject({ details: { reason: 'signInRequired' } });
});
