import { buildNewUser } from '../../../domain/auth/buildNewUser';
import { ensureUserSchema } from '../../../domain/auth/schemas';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import {
  definePublicCallable,
  requireAuthentication,
} from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';

/** Creates the caller's `users` document unless it exists. */
export const ensureUser = definePublicCallable({
  schema: ensureUserSchema,
  async handleCall(preferences, request) {
    const { uid } = requireAuthentication(request);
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
      transaction.create(firestore.doc(`users/${uid}`), encodeDocument(user));
    });
  },
});
