import type {
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { decodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from './admin';

/** Returns undefined for a missing document and for a tombstone. */
export function decodeSnapshot<Document>(
  snapshot: DocumentSnapshot,
): Document | undefined {
  const fields = snapshot.data();
  return fields && !fields.isTombstone
    ? decodeDocument<Document>(snapshot.id, fields)
    : undefined;
}

export async function findDocument<Document>(
  path: string,
  transaction?: Transaction,
): Promise<Document | undefined> {
  const reference = firestore.doc(path);
  const snapshot = await (transaction
    ? transaction.get(reference)
    : reference.get());
  return decodeSnapshot<Document>(snapshot);
}

export async function listDocuments<Document>(
  query: Query,
  transaction?: Transaction,
): Promise<Document[]> {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.flatMap(snapshot => decodeSnapshot<Document>(snapshot) ?? []);
}
