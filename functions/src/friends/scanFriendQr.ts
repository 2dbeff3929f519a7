import { millisecondsInWeek } from 'date-fns/constants';
import {
  friendQrSchema,
  type FriendQr,
} from '../../../domain/friends/friendQr';
import {
  getPairId,
  type AddFriendResult,
  type FriendScan,
} from '../../../domain/friends/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { createFriendship, readEligiblePair } from './friendships';
import { limitFriendAttempts } from './limitFriendAttempts';

const SCAN_LIFETIME_MS = millisecondsInWeek;

/** Records the caller's scan, or forms the friendship when the other user has scanned the caller. */
export const scanFriendQr = defineCallable({
  access: 'user',
  schema: friendQrSchema,
  async handleCall({ userId: scannedId, token }, { user }) {
    await limitFriendAttempts('scanFriendQr', user.id);
    if (scannedId === user.id) {
      throw createRefusal(
        'invalid-argument',
        'ownFriendCode',
        'userId is the caller',
      );
    }
    const storedQr = await findDocument<FriendQr>(
      `friendQrTokens/${scannedId}`,
    );
    if (storedQr?.token !== token) {
      throw createRefusal(
        'not-found',
        'unknownFriendQr',
        'token does not belong to userId',
      );
    }

    return firestore.runTransaction(
      async (transaction): Promise<AddFriendResult> => {
        const pair = await readEligiblePair(transaction, user.id, scannedId);
        const { displayName } = pair.other.user;
        if (pair.areFriends) {
          return { status: 'alreadyFriends', displayName };
        }
        const scanPath = `friendScans/${getPairId(user.id, scannedId)}`;
        const earlierScan = await findDocument<FriendScan>(
          scanPath,
          transaction,
        );
        if (
          earlierScan?.scannerId === scannedId &&
          earlierScan.expiresAt > Date.now()
        ) {
          createFriendship(transaction, pair);
          return { status: 'added', displayName };
        }
        const scan: Omit<FriendScan, 'id'> = {
          userIds: [user.id, scannedId],
          scannerId: user.id,
          scannerName: user.displayName,
          scannedId,
          scannedName: displayName,
          expiresAt: Date.now() + SCAN_LIFETIME_MS,
        };
        transaction.set(firestore.doc(scanPath), encodeDocument(scan));
        return { status: 'waiting', displayName };
      },
    );
  },
});
