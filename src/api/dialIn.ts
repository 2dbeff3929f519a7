import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { DialInAttempt } from '../../domain/dialIn/types';
import type { FirebaseClient } from './firebaseClient';
import { fetchDocuments } from './reads';

const MAX_ATTEMPT_COUNT = 30;

/** Fetches the user's newest attempts with one bean. */
export function fetchDialInAttempts(
  client: FirebaseClient,
  { userId, beanId }: Pick<DialInAttempt, 'userId' | 'beanId'>,
): Promise<DialInAttempt[]> {
  return fetchDocuments(
    query(
      collection(client.firestore, 'dialIns'),
      where('userId', '==', userId),
      where('beanId', '==', beanId),
      orderBy('createdAt', 'desc'),
      limit(MAX_ATTEMPT_COUNT),
    ),
  );
}
