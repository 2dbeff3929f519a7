import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';
import { decodeQuerySnapshot, fetchCommittedSnapshot } from './reads';

const PAGE_SIZE = 500;

/** The `updatedAt` and id of the last document read, at Firestore's full precision. */
export interface SyncCursor {
  seconds: number;
  nanoseconds: number;
  documentId: string;
}

export interface ChangePage<Document> {
  /** Includes the ids of deleted documents. */
  changedIds: string[];
  documents: Document[];
  cursor: SyncCursor | null;
  hasMore: boolean;
}

interface ChangeRequest {
  collectionName: string;
  /** Limits a private collection to one user's documents. */
  userId: string | null;
  cursor: SyncCursor | null;
}

/** Fetches the next page of documents and tombstones that were written after `cursor`. */
export async function fetchChanges<Document>(
  client: FirebaseClient,
  request: ChangeRequest,
): Promise<ChangePage<Document>> {
  const { collectionName, userId, cursor } = request;
  const snapshot = await fetchCommittedSnapshot(
    query(
      collection(client.firestore, collectionName),
      ...(userId ? [where('userId', '==', userId)] : []),
      orderBy('updatedAt'),
      orderBy(documentId()),
      ...(cursor
        ? [
            startAfter(
              new Timestamp(cursor.seconds, cursor.nanoseconds),
              cursor.documentId,
            ),
          ]
        : []),
      limit(PAGE_SIZE),
    ),
  );
  const lastDocument = snapshot.docs.at(-1);
  const updatedAt: Timestamp | undefined = lastDocument?.get('updatedAt');
  return {
    changedIds: snapshot.docs.map(document => document.id),
    documents: decodeQuerySnapshot<Document>(snapshot),
    cursor:
      lastDocument && updatedAt
        ? {
            seconds: updatedAt.seconds,
            nanoseconds: updatedAt.nanoseconds,
            documentId: lastDocument.id,
          }
        : cursor,
    hasMore: snapshot.size === PAGE_SIZE,
  };
}
