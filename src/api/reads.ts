import { chunk } from 'es-toolkit';
import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  waitForPendingWrites,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { decodeDocument } from '../../domain/shared/documentTimes';
import { getErrorReason } from '../utils/errors';
import { runWithTimeout } from '../utils/runWithTimeout';
import type { FirebaseClient } from './firebaseClient';

/** Firestore's limit for the values of an `in` or `array-contains-any` filter. */
export const MAX_DISJUNCTION_COUNT = 30;
/** `waitForPendingWrites` does not settle while the connection is lost. */
const PENDING_WRITE_TIMEOUT_MS = 10000;

/** Returns null for a missing document and for a tombstone. */
export function decodeSnapshot<Document>(
  snapshot: DocumentSnapshot,
): Document | null {
  const fields = snapshot.data({ serverTimestamps: 'estimate' });
  return fields && !fields.isTombstone
    ? decodeDocument<Document>(snapshot.id, fields)
    : null;
}

export function decodeQuerySnapshot<Document>(
  snapshot: QuerySnapshot,
): Document[] {
  return snapshot.docs.flatMap(
    document => decodeSnapshot<Document>(document) ?? [],
  );
}

export async function fetchDocument<Document>(
  client: FirebaseClient,
  path: string,
): Promise<Document | null> {
  return decodeSnapshot<Document>(
    await getDocFromServer(doc(client.firestore, path)),
  );
}

/** Also returns null for a document that the rules hide from the user. */
export async function fetchReadableDocument<Document>(
  client: FirebaseClient,
  path: string,
): Promise<Document | null> {
  try {
    return await fetchDocument<Document>(client, path);
  } catch (error) {
    if (getErrorReason(error) === 'forbidden') {
      return null;
    }
    throw error;
  }
}

/** Rejects when the server is unreachable, where `getDocs` would resolve with an empty list. */
export async function fetchDocuments<Document>(
  query: Query,
): Promise<Document[]> {
  return decodeQuerySnapshot<Document>(await getDocsFromServer(query));
}

/**
 * Fetches `query` without an unacknowledged write. The SDK overlays such a write, although it
 * lacks its server timestamps and may yet be refused.
 */
export async function fetchCommittedSnapshot(
  query: Query,
): Promise<QuerySnapshot> {
  const snapshot = await getDocsFromServer(query);
  if (!snapshot.metadata.hasPendingWrites) {
    return snapshot;
  }
  await runWithTimeout(
    () => waitForPendingWrites(query.firestore),
    PENDING_WRITE_TIMEOUT_MS,
  );
  return fetchCommittedSnapshot(query);
}

/** Splits `values` into chunks that fit one `in` or `array-contains-any` filter, and concatenates the results. */
export async function fetchInChunks<Document>(
  values: string[],
  fetchChunk: (chunkValues: string[]) => Promise<Document[]>,
): Promise<Document[]> {
  const results = await Promise.all(
    chunk(values, MAX_DISJUNCTION_COUNT).map(fetchChunk),
  );
  return results.flat();
}
