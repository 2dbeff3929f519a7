import { randomBytes } from 'node:crypto';
import { object } from 'yup';
import type { FriendQr } from '../../../domain/friends/friendQr';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';

const TOKEN_BYTE_COUNT = 16;

/** Returns the content of the caller's QR code, which is created on first use. */
export const getFriendQr = defineCallable({
  access: 'user',
  schema: object(),
  handleCall: (_input, { user }) =>
    firestore.runTransaction(async (transaction): Promise<FriendQr> => {
      const path = `friendQrTokens/${user.id}`;
      const storedQr = await findDocument<FriendQr>(path, transaction);
      const friendQr = {
        userId: user.id,
        token: storedQr?.token ?? randomBytes(TOKEN_BYTE_COUNT).toString('hex'),
      };
      if (!storedQr) {
        transaction.create(firestore.doc(path), friendQr);
      }
      return friendQr;
    }),
});
