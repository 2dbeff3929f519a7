import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { decodeDocument } from '../../domain/shared/documentTimes';
import type { FirebaseClient } from './firebaseClient';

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

/** Rejects when the server is unreachable, where `getDocs` would resolve with an empty list. */
export async function fetchDocuments<Document>(
  query: Query,
): Promise<Document[]> {
  return decodeQuerySnapshot<Document>(await getDocsFromServer(query));
}
