import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import type {
  ModerationCase,
  ReportQueueTab,
} from '../../domain/threads/reportTypes';
import type { ModerateContentRequest } from '../../domain/threads/schemas';
import type { Block } from '../../domain/threads/types';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import { listenToQuery, type LiveObserver } from './listeners';

const MAX_BLOCK_COUNT = 1000;
const MAX_CASE_COUNT = 99;

export function listenToBlocks(
  client: FirebaseClient,
  userId: string,
  observer: LiveObserver<Block[]>,
): Unsubscribe {
  return listenToQuery(
    query(
      collection(client.firestore, 'blocks'),
      where('userId', '==', userId),
      limit(MAX_BLOCK_COUNT),
    ),
    observer,
  );
}

/** Lists open cases by longest wait, and hidden ones by newest decision. */
export function listenToModerationCases(
  client: FirebaseClient,
  status: ReportQueueTab,
  observer: LiveObserver<ModerationCase[]>,
): Unsubscribe {
  return listenToQuery(
    query(
      collection(client.firestore, 'moderationCases'),
      where('status', '==', status),
      status === 'open' ? orderBy('reportedAt') : orderBy('decidedAt', 'desc'),
      limit(MAX_CASE_COUNT),
    ),
    observer,
  );
}

export function moderateContent(
  client: FirebaseClient,
  request: ModerateContentRequest,
): Promise<void> {
  return callFunction(client, 'moderateContent', request);
}
