import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../../../functions/src/shared/admin';
import { buildClientDocuments, type ClientDocuments } from './clientDocuments';

/** Stores the result of `buildClientDocuments`, each with the `updatedAt` that the write queue adds. */
export async function storeClientDocuments(
  ...owners: Parameters<typeof buildClientDocuments>
): Promise<ClientDocuments> {
  const documents = buildClientDocuments(...owners);
  const batch = firestore.batch();
  for (const [collection, document] of Object.entries(documents)) {
    batch.set(
      firestore.collection(collection).doc(document.id),
      encodeDocument({ ...document, updatedAt: Date.now() }),
    );
  }
  await batch.commit();
  return documents;
}
