import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/types';
import type { CheckInResult } from '../../../domain/checkIn/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import { createRefusal } from '../shared/createRefusal';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';

const RECEIPT_LIFETIME_MS = 7 * millisecondsInDay;
const MAX_CALLS_PER_HOUR = 60;

/**
 * Runs `handleRequest` in one transaction, at most once per `requestId`.
 * A repeated request returns the stored result of the first.
 */
export async function runVisitTransaction(
  userId: string,
  requestId: string,
  handleRequest: (
    transaction: Transaction,
    user: User,
  ) => Promise<CheckInResult>,
): Promise<CheckInResult> {
  await consumeRateLimit({
    key: `checkIn:${userId}`,
    maxCount: MAX_CALLS_PER_HOUR,
    windowMs: millisecondsInHour,
  });
  const receiptPath = `checkInReceipts/${userId}_${requestId}`;
  return firestore.runTransaction(async transaction => {
    const [user, receipt] = await Promise.all([
      findLiveUser(userId, transaction),
      findDocument<{ result: CheckInResult }>(receiptPath, transaction),
    ]);
    if (!user) {
      throw createRefusal(
        'unauthenticated',
        'signInRequired',
        'the caller has no users document',
      );
    }
    if (receipt) {
      return receipt.result;
    }
    const result = await handleRequest(transaction, user);
    transaction.create(
      firestore.doc(receiptPath),
      encodeDocument({
        userId,
        result,
        expiresAt: Date.now() + RECEIPT_LIFETIME_MS,
      }),
    );
    return result;
  });
}
