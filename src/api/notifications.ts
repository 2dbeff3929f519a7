import { millisecondsInDay } from 'date-fns/constants';
import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Query,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import type { UserNotification } from '../../domain/notifications/types';
import type { FirebaseClient } from './firebaseClient';
import { listenToQuery, type LiveObserver } from './listeners';
import { fetchDocuments } from './reads';

const MAX_NOTIFICATION_COUNT = 99;
/** Older notifications appear only in the list, so signing in on a new phone does not alert for each. */
const MAX_PUSH_AGE_MS = 3 * millisecondsInDay;

type NotificationsObserver = LiveObserver<UserNotification[]>;

function queryNotifications(
  client: FirebaseClient,
  userId: string,
  ...constraints: QueryConstraint[]
): Query {
  return query(
    collection(client.firestore, 'notifications'),
    where('userId', '==', userId),
    ...constraints,
    orderBy('createdAt', 'desc'),
    limit(MAX_NOTIFICATION_COUNT),
  );
}

function queryPushMessages(client: FirebaseClient, userId: string): Query {
  return queryNotifications(
    client,
    userId,
    where('isRead', '==', false),
    where('createdAt', '>', new Date(Date.now() - MAX_PUSH_AGE_MS)),
  );
}

export function listenToNotifications(
  client: FirebaseClient,
  { userId, isUnreadOnly }: { userId: string; isUnreadOnly: boolean },
  observer: NotificationsObserver,
): Unsubscribe {
  const constraints = isUnreadOnly ? [where('isRead', '==', false)] : [];
  return listenToQuery(
    queryNotifications(client, userId, ...constraints),
    observer,
  );
}

/** Listens to the recent unread notifications of whoever is signed in, newest first. */
export function listenToPushMessages(
  client: FirebaseClient,
  observer: NotificationsObserver,
): Unsubscribe {
  let unsubscribeFromMessages: Unsubscribe | undefined;
  const unsubscribeFromAuth = client.auth.onAuthStateChanged(user => {
    unsubscribeFromMessages?.();
    unsubscribeFromMessages = user
      ? listenToQuery(queryPushMessages(client, user.uid), observer)
      : undefined;
  });
  return () => {
    unsubscribeFromAuth();
    unsubscribeFromMessages?.();
  };
}

/** Fetches the recent unread notifications of the stored session, newest first. */
export async function fetchPushMessages(
  client: FirebaseClient,
): Promise<UserNotification[]> {
  await client.auth.authStateReady();
  const user = client.auth.currentUser;
  return user ? fetchDocuments(queryPushMessages(client, user.uid)) : [];
}
