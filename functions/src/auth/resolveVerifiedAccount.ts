import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { millisecondsInSecond } from 'date-fns/constants';
import type { UserRecord } from 'firebase-admin/auth';
import {
  getCodeChannel,
  type CodeSignInOutcome,
} from '../../../domain/auth/signInCodes';
import { auth, firestore } from '../shared/admin';
import { findLiveUser } from '../shared/findLiveUser';
import { ignoreMissingAuthUser } from './ignoreMissingAuthUser';
import { listStoredPasskeys } from './storedPasskeys';

/** Whoever created `account` never proved its address, so all of their credentials and sessions end. */
async function revokeUnverifiedAccess({
  uid,
  providerData,
}: UserRecord): Promise<void> {
  await auth.updateUser(uid, {
    // Unlinking the password provider would also remove the address.
    password: `${randomUUID()}-Z`,
    providersToUnlink: providerData
      .map(provider => provider.providerId)
      .filter(providerId => providerId !== 'password'),
  });
  for (const passkey of await listStoredPasskeys(uid)) {
    await firestore.doc(`passkeys/${passkey.id}`).delete();
  }
  await auth.revokeRefreshTokens(uid);

  // ID tokens stay valid for an hour, so the rules and callables also compare their `auth_time`.
  const minAuthTimeS = Math.floor(Date.now() / millisecondsInSecond) + 1;
  if (await findLiveUser(uid)) {
    await firestore.doc(`users/${uid}`).update({ minAuthTimeS });
  }
  await auth.updateUser(uid, { emailVerified: true });
  // `auth_time` is in whole seconds; the new session must not start within the revoked one.
  await sleep(Math.max(0, minAuthTimeS * millisecondsInSecond - Date.now()));
}

/** Returns the one account of a proven e-mail address or phone number, creating it if needed. */
export async function resolveVerifiedAccount(
  recipient: string,
): Promise<{ userId: string; outcome: CodeSignInOutcome }> {
  const isEmail = getCodeChannel(recipient) === 'email';
  const lookup = isEmail
    ? auth.getUserByEmail(recipient)
    : auth.getUserByPhoneNumber(recipient);
  const account = await lookup.catch(ignoreMissingAuthUser);
  if (!account) {
    const { uid } = await auth.createUser(
      isEmail
        ? { email: recipient, emailVerified: true }
        : { phoneNumber: recipient },
    );
    return { userId: uid, outcome: 'newAccount' };
  }
  if (isEmail && !account.emailVerified) {
    await revokeUnverifiedAccess(account);
    return { userId: account.uid, outcome: 'passwordRevoked' };
  }
  return { userId: account.uid, outcome: 'existingAccount' };
}
