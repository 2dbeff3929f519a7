import {
  collection,
  getCountFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Query,
} from 'firebase/firestore';
import { numberAttempts } from '../../domain/dialIn/numberAttempts';
import type { DialInAttempt } from '../../domain/dialIn/types';
import type { FirebaseClient } from './firebaseClient';
import { fetchDocuments } from './reads';

const MAX_ATTEMPT_COUNT = 30;

/** A copy that an earlier app version stored has no `shotNumber`. */
type FetchedAttempt = DialInAttempt & { shotNumber?: number };

async function countOlderAttempts(
  newestFirstQuery: Query,
  { createdAt }: DialInAttempt,
): Promise<number> {
  const snapshot = await getCountFromServer(
    query(newestFirstQuery, startAfter(Timestamp.fromMillis(createdAt))),
  );
  return snapshot.data().count;
}

/** Fetches the user's newest attempts with one bean, oldest first. Their numbers include the older attempts. */
export async function fetchDialInAttempts(
  client: FirebaseClient,
  { userId, beanId }: Pick<DialInAttempt, 'userId' | 'beanId'>,
): Promise<FetchedAttempt[]> {
  const newestFirstQuery = query(
    collection(client.firestore, 'dialIns'),
    where('userId', '==', userId),
    where('beanId', '==', beanId),
    orderBy('createdAt', 'desc'),
  );
  const attempts = await fetchDocuments<DialInAttempt>(
    query(newestFirstQuery, limit(MAX_ATTEMPT_COUNT)),
  );
  const attemptAtLimit = attempts[MAX_ATTEMPT_COUNT - 1];
  const olderCount = attemptAtLimit
    ? await countOlderAttempts(newestFirstQuery, attemptAtLimit)
    : 0;
  return numberAttempts(attempts, olderCount + 1);
}
