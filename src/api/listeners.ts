import {
  doc,
  onSnapshot,
  type Query,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';
import { computeBackoffMs } from '../utils/computeBackoffMs';
import { getErrorReason } from '../utils/errors';
import type { FirebaseClient } from './firebaseClient';
import { decodeQuerySnapshot, decodeSnapshot } from './reads';

/** A connected listener also reports `fromCache` briefly, while it catches up with the server. */
const DISCONNECT_GRACE_PERIOD_MS = 3000;

/** A lost connection raises no error; only the snapshot's metadata shows it. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface LiveObserver<Value> {
  /** Receives the complete current value, only while connected. */
  onValue(value: Value): void;
  /** The connection was lost or the listener failed. `onValue` follows when it recovers. */
  onInterruption(reason: string): void;
}

function listenWithBackoff<
  Snapshot extends { metadata: SnapshotMetadata },
  Value,
>(
  subscribe: (
    onNext: (snapshot: Snapshot) => void,
    onError: (error: Error) => void,
  ) => Unsubscribe,
  decodeValue: (snapshot: Snapshot) => Value,
  observer: LiveObserver<Value>,
): Unsubscribe {
  let retryCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleSnapshot, handleError);

  function handleSnapshot(snapshot: Snapshot): void {
    clearTimeout(timer);
    if (snapshot.metadata.fromCache) {
      timer = setTimeout(
        () => observer.onInterruption('unreachable'),
        DISCONNECT_GRACE_PERIOD_MS,
      );
      return;
    }
    retryCount = 0;
    observer.onValue(decodeValue(snapshot));
  }

  function handleError(error: Error): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      unsubscribe = subscribe(handleSnapshot, handleError);
    }, computeBackoffMs(retryCount));
    retryCount += 1;
    observer.onInterruption(getErrorReason(error));
  }

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function listenToQuery<Document>(
  query: Query,
  observer: LiveObserver<Document[]>,
  decodeValue = decodeQuerySnapshot<Document>,
): Unsubscribe {
  return listenWithBackoff(
    (onNext, onError) => onSnapshot(query, LISTEN_OPTIONS, onNext, onError),
    decodeValue,
    observer,
  );
}

export function listenToDocument<Document>(
  client: FirebaseClient,
  path: string,
  observer: LiveObserver<Document | null>,
): Unsubscribe {
  return listenWithBackoff(
    (onNext, onError) =>
      onSnapshot(doc(client.firestore, path), LISTEN_OPTIONS, onNext, onError),
    decodeSnapshot<Document>,
    observer,
  );
}
