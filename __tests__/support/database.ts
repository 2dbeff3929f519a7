/** Admin access to the test emulators, where triggers run. */
import { randomUUID } from 'node:crypto';
import { FieldValue, type Query } from 'firebase-admin/firestore';
import { encodeDocument } from '../../domain/shared/documentTimes';
import { firestore } from '../../functions/src/shared/admin';
import { listDocuments } from '../../functions/src/shared/documents';
import { registerFileTeardown } from './teardown';

// A request that fails after its test file has ended throws in the worker's next file.
// `terminate` waits for the pending requests, such as a transaction's rollback.
registerFileTeardown(() => firestore.terminate());

export function createId(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 13)}`;
}

/** Stores a domain object under its id, with the server time as `updatedAt` if it has that field. */
export async function storeDocument<Document extends { id: string }>(
  collection: string,
  document: Document,
): Promise<Document> {
  const fields = encodeDocument(document);
  if ('updatedAt' in fields) {
    fields.updatedAt = FieldValue.serverTimestamp();
  }
  await firestore.collection(collection).doc(document.id).set(fields);
  return document;
}

/** Lists the documents of `collection` whose fields equal those of `filter`. */
export function listMatchingDocuments<Document>(
  collection: string,
  filter: object,
): Promise<Document[]> {
  let query: Query = firestore.collection(collection);
  for (const [field, value] of Object.entries(filter)) {
    query = query.where(field, '==', value);
  }
  return listDocuments<Document>(query);
}
