/** Seeds the development emulators. Arguments select steps by name: `venues` runs `seedVenues`. */
import { chunk } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { encodeDocument } from '../../domain/shared/documentTimes';
import {
  buildAdminEnvironment,
  DEVELOPMENT_SUITE,
} from '../emulators/emulatorSuites';
import type { SeedContext } from './seedContext';
import { seedSteps } from './seedSteps';

const BATCH_SIZE = 400;

function createSeedContext(): SeedContext {
  Object.assign(process.env, buildAdminEnvironment(DEVELOPMENT_SUITE));
  const app = initializeApp(undefined, 'seed');
  const firestore = getFirestore(app);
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

async function runSeed(stepNames: string[]): Promise<void> {
  const context = createSeedContext();
  const selectedNames = stepNames.map(name => `seed${name.toLowerCase()}`);
  for (const step of seedSteps) {
    if (
      selectedNames.length === 0 ||
      selectedNames.includes(step.name.toLowerCase())
    ) {
      await step(context);
    }
  }
}

runSeed(process.argv.slice(2));
