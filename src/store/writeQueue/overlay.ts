import type { RootState } from '../types';
import { selectOwnWrites, type QueuedWrite } from './writeQueueSlice';

/** `isPending` is true while a write to the document waits in the queue. */
export type Overlaid<Document> = Document & { isPending?: boolean };

/** Selects the user's writes to `collection` that a read started at `readAt` may not include. */
export function selectOverlayWrites(
  state: RootState,
  collection: string,
  readAt: number,
): QueuedWrite[] {
  return selectOwnWrites(state).filter(
    write =>
      write.collection === collection &&
      write.status !== 'refused' &&
      (write.settledAt ?? Infinity) >= readAt,
  );
}

/** Returns `documents` as they will be after `writes`. New documents come last. */
export function applyWrites<Document extends { id: string }>(
  documents: Document[],
  writes: QueuedWrite[],
): Overlaid<Document>[] {
  if (writes.length === 0) {
    return documents;
  }
  const documentsById = new Map<string, Overlaid<Document>>(
    documents.map(document => [document.id, document]),
  );
  for (const { documentId: id, operation, fields, status } of writes) {
    const document = documentsById.get(id);
    if (operation === 'delete' || operation === 'tombstone') {
      documentsById.delete(id);
    } else if (document || operation === 'set') {
      documentsById.set(id, {
        ...document,
        ...fields,
        id,
        isPending: status === 'pending',
      } as Overlaid<Document>);
    }
  }
  return [...documentsById.values()];
}
