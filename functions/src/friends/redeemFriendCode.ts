import { friendCodeSchema } from '../../../domain/friends/friendCode';
import type {
  AddFriendResult,
  StoredFriendCode,
} from '../../../domain/friends/types';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { createFriendship, readEligiblePair } from './friendships';
import { limitFriendAttempts } from './limitFriendAttempts';

function assertRedeemable(
  storedCode: StoredFriendCode | undefined,
  callerId: string,
): asserts storedCode {
  if (!storedCode) {
    throw createRefusal(
      'not-found',
      'unknownFriendCode',
      'code does not exist',
    );
  }
  if (storedCode.userId === callerId) {
    throw createRefusal(
      'invalid-argument',
      'ownFriendCode',
      'code belongs to the caller',
    );
  }
  if (storedCode.isUsed) {
    throw createRefusal(
      'failed-precondition',
      'usedFriendCode',
      'code is already redeemed',
    );
  }
  if (storedCode.expiresAt <= Date.now()) {
    throw createRefusal(
      'failed-precondition',
      'expiredFriendCode',
      'code has expired',
    );
  }
}

/** Forms a friendship with the code's issuer. An existing friend does not consume the code. */
export const redeemFriendCode = defineCallable({
  access: 'user',
  schema: friendCodeSchema,
  async handleCall({ code }, { user }) {
    await limitFriendAttempts('redeemFriendCode', user.id);

    return firestore.runTransaction(
      async (transaction): Promise<AddFriendResult> => {
        const codePath = `friendCodes/${code}`;
        const storedCode = await findDocument<StoredFriendCode>(
          codePath,
          transaction,
        );
        assertRedeemable(storedCode, user.id);
        const pair = await readEligiblePair(
          transaction,
          user.id,
          storedCode.userId,
        );
        const { displayName } = pair.other.user;
        if (pair.areFriends) {
          return { status: 'alreadyFriends', displayName };
        }
        createFriendship(transaction, pair);
        transaction.update(firestore.doc(codePath), { isUsed: true });
        return { status: 'added', displayName };
      },
    );
  },
});
