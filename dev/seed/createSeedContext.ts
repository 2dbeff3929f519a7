import { chunk } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { encodeDocument } from '../../domain/shared/documentTimes';
import {
  buildAdminEnvironment,
  DEFAULT_DATABASE_ID,
  DEVELOPMENT_SUITE,
} from '../emulators/emulatorSuites';
import type { SeedContext } from './seedContext';

const BATCH_SIZE = 400;

/** Connects the Admin SDK to the database `databaseId` of the development emulators. */
export function createSeedContext(
  databaseId: string = DEFAULT_DATABASE_ID,
): SeedContext {
  Object.assign(process.env, buildAdminEnvironment(DEVELOPMENT_SUITE));
  const app = initializeApp(undefined, `seed-${databaseId}`);
  const firestore = getFirestore(app, databaseId);
  return {
    auth: getAuth(app),
    firestore,
    now: Date.now(),
    async writeDocuments(collection, documents) {
      for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
        const batch = firestore.batch();
        for (const document of batchDocuments) {
          const fields = encodeDocument(document);
          if ('updatedAt' in fields) {
            fields.updatedAt = FieldValue.serverTimestamp();
          }
          batch.set(firestore.collection(collection).doc(document.id), fields, {
            merge: true,
          });
        }
        await batch.commit();
      }
    },
  };
}
