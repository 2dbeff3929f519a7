import { getUnixTime } from 'date-fns/getUnixTime';
import { buildNewUser } from '../../../domain/auth/buildNewUser';
import { ensureUserSchema } from '../../../domain/auth/schemas';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { auth, firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import {
  definePublicCallable,
  requireAuthentication,
} from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';
import { ignoreMissingAuthUser } from './ignoreMissingAuthUser';

/** Proving an address revokes the account's earlier sessions, possibly before `users/{userId}` exists. */
async function fetchMinAuthTimeS(userId: string): Promise<number> {
  const account = await auth.getUser(userId).catch(ignoreMissingAuthUser);
  return account?.emailVerified && account.tokensValidAfterTime
    ? getUnixTime(new Date(account.tokensValidAfterTime))
    : 0;
}

/** Creates the caller's `users` document unless it exists. */
export const ensureUser = definePublicCallable({
  schema: ensureUserSchema,
  async handleCall(preferences, request) {
    const { uid } = requireAuthentication(request);
    // Nearly every call finds the document, and a plain read takes no lock that triggers wait for.
    if (await findLiveUser(uid)) {
      return;
    }
    await firestore.runTransaction(async transaction => {
      if (await findLiveUser(uid, transaction)) {
        return;
      }
      if (await findDocument(`accountDeletions/${uid}`, transaction)) {
        throw createRefusal(
          'permission-denied',
          'accountDeleted',
          'the account is deleted',
        );
      }
      const user = buildNewUser({
        ...preferences,
        id: uid,
        createdAt: Date.now(),
      });
      const minAuthTimeS = await fetchMinAuthTimeS(uid);
      transaction.create(
        firestore.doc(`users/${uid}`),
        encodeDocument({ ...user, minAuthTimeS }),
      );
    });
  },
});
