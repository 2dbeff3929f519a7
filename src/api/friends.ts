import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import type { FriendQr } from '../../domain/friends/friendQr';
import type {
  AddFriendResult,
  FriendCode,
  FriendList,
  FriendScan,
} from '../../domain/friends/types';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import {
  listenToDocument,
  listenToQuery,
  type LiveObserver,
} from './listeners';

const MAX_SCAN_COUNT = 50;

export function listenToFriendList(
  client: FirebaseClient,
  userId: string,
  observer: LiveObserver<FriendList | null>,
): Unsubscribe {
  return listenToDocument(client, `friendLists/${userId}`, observer);
}

export function listenToFriendScans(
  client: FirebaseClient,
  userId: string,
  observer: LiveObserver<FriendScan[]>,
): Unsubscribe {
  return listenToQuery(
    query(
      collection(client.firestore, 'friendScans'),
      where('userIds', 'array-contains', userId),
      orderBy('expiresAt', 'desc'),
      limit(MAX_SCAN_COUNT),
    ),
    observer,
  );
}

export function fetchFriendQr(client: FirebaseClient): Promise<FriendQr> {
  return callFunction(client, 'getFriendQr');
}

export function scanFriendQr(
  client: FirebaseClient,
  friendQr: FriendQr,
): Promise<AddFriendResult> {
  return callFunction(client, 'scanFriendQr', friendQr);
}

export function createFriendCode(client: FirebaseClient): Promise<FriendCode> {
  return callFunction(client, 'createFriendCode');
}

export function redeemFriendCode(
  client: FirebaseClient,
  code: string,
): Promise<AddFriendResult> {
  return callFunction(client, 'redeemFriendCode', { code });
}

export function removeFriend(
  client: FirebaseClient,
  userId: string,
): Promise<void> {
  return callFunction(client, 'removeFriend', { userId });
}
