import { passkeyRemovalSchema } from '../../../domain/auth/passkeys';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import type { StoredPasskey } from './storedPasskeys';

export const removePasskey = defineCallable({
  access: 'user',
  schema: passkeyRemovalSchema,
  async handleCall({ passkeyId }, { user }) {
    const path = `passkeys/${passkeyId}`;
    const passkey = await findDocument<StoredPasskey>(path);
    if (passkey?.userId === user.id) {
      await firestore.doc(path).delete();
    }
  },
});
