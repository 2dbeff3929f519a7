import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';

/** Stops Firestore's retries while offline, and reconnects without waiting for its backoff. */
export function setFirestoreConnection(
  { firestore }: FirebaseClient,
  isOnline: boolean,
): Promise<void> {
  return isOnline ? enableNetwork(firestore) : disableNetwork(firestore);
}

export async function reconnectFirestore({
  firestore,
}: FirebaseClient): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
