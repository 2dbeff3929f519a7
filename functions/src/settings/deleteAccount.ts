import { getUnixTime } from 'date-fns/getUnixTime';
import {
  accountDeletionSchema,
  RECENT_SIGN_IN_MAX_AGE_S,
} from '../../../domain/settings/accountDeletion';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';

/** Ends the caller's access at once. The deletion record's trigger then removes the data. */
export const deleteAccount = defineCallable({
  access: 'user',
  schema: accountDeletionSchema,
  async handleCall({ shouldEraseText }, { user, token }) {
    if (getUnixTime(Date.now()) - token.auth_time > RECENT_SIGN_IN_MAX_AGE_S) {
      throw createRefusal(
        'failed-precondition',
        'recentSignInRequired',
        `auth_time is more than ${RECENT_SIGN_IN_MAX_AGE_S} s old`,
      );
    }
    await firestore
      .batch()
      .set(firestore.doc(`accountDeletions/${user.id}`), {
        shouldEraseText,
        expiresAt: null,
      })
      .delete(firestore.doc(`users/${user.id}`))
      .commit();
  },
});
