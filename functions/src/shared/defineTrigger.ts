import { onDocumentWritten } from 'firebase-functions/firestore';
import { decodeSnapshot } from './documents';

export interface DocumentChange<Document> {
  documentId: string;
  /** Undefined when the write created the document. */
  before: Document | undefined;
  /** Undefined when the write deleted the document or left a tombstone. */
  after: Document | undefined;
}

/**
 * Defines a trigger for every write to `collection`. Deliveries repeat and arrive in any order,
 * so `handleChange` must be idempotent.
 */
export function defineTrigger<Document>(
  collection: string,
  handleChange: (change: DocumentChange<Document>) => Promise<void>,
) {
  return onDocumentWritten(
    { document: `${collection}/{documentId}`, retry: true },
    async ({ data }) => {
      if (data) {
        await handleChange({
          documentId: data.after.id,
          before: decodeSnapshot<Document>(data.before),
          after: decodeSnapshot<Document>(data.after),
        });
      }
    },
  );
}
