import {
  deleteDoc,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentReference,
} from 'firebase/firestore';
import {
  encodeDocument,
  type DocumentFields,
} from '../../domain/shared/documentTimes';
import { AppError, getErrorReason } from '../utils/errors';
import type { FirebaseClient } from './firebaseClient';
import { writePreparers } from './writePreparers';

export interface DocumentWrite {
  writeId: string;
  userId: string;
  collection: string;
  documentId: string;
  /** `tombstone` deletes from a synced collection: it replaces the document with `fields` and a marker. */
  operation: 'set' | 'update' | 'delete' | 'tombstone';
  fields: DocumentFields;
  /** These fields get the server's time. Their values in `fields` show until the write commits. */
  serverTimeFields: string[];
}

/** Supplies fields that must be current when a write to `collection` is sent, not when it is queued. */
export interface WritePreparer {
  collection: string;
  fetchFields(client: FirebaseClient, write: DocumentWrite): Promise<object>;
}

async function buildFields(
  client: FirebaseClient,
  write: DocumentWrite,
): Promise<DocumentFields> {
  const preparer = writePreparers.find(
    ({ collection }) => collection === write.collection,
  );
  const serverTimeFields = [...write.serverTimeFields, 'updatedAt'];
  return {
    ...encodeDocument({
      ...write.fields,
      ...(await preparer?.fetchFields(client, write)),
    }),
    ...Object.fromEntries(
      serverTimeFields.map(name => [name, serverTimestamp()]),
    ),
    writeId: write.writeId,
  };
}

function commitOperation(
  reference: DocumentReference,
  operation: DocumentWrite['operation'],
  fields: DocumentFields,
): Promise<void> {
  switch (operation) {
    case 'set':
      return setDoc(reference, fields);
    case 'update':
      return updateDoc(reference, fields);
    case 'delete':
      return deleteDoc(reference);
    case 'tombstone':
      return setDoc(reference, { ...fields, isTombstone: true });
  }
}

/** Resolves when the server has committed `write`. While offline it waits: the SDK resends it. */
export async function sendWrite(
  client: FirebaseClient,
  write: DocumentWrite,
): Promise<void> {
  const reference = doc(client.firestore, write.collection, write.documentId);
  const fields = await buildFields(client, write);
  if (client.auth.currentUser?.uid !== write.userId) {
    throw new AppError('signInRequired');
  }
  try {
    await commitOperation(reference, write.operation, fields);
  } catch (error) {
    // The rules refuse a repeat of a write that committed just before the app was killed.
    const isAlreadyCommitted =
      getErrorReason(error) === 'forbidden' &&
      (await getDocFromServer(reference)).get('writeId') === write.writeId;
    if (!isAlreadyCommitted) {
      throw error;
    }
  }
}
