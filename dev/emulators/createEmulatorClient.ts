import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { FirebaseClient } from '../../src/api/firebaseClient';
import {
  DEFAULT_DATABASE_ID,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
  type EmulatorSuite,
} from './emulatorSuites';

interface EmulatorClientOptions {
  suite: EmulatorSuite;
  /** Must be unique within the process. */
  appName?: string;
  host?: string;
  persistence?: Persistence;
  /** Triggers and callables exist only under the default project id. */
  projectId?: string;
  /** Rules, triggers and callables use only the default database. */
  databaseId?: string;
}

export function createEmulatorClient({
  suite: { emulators },
  appName,
  host = LOOPBACK_HOST,
  persistence = inMemoryPersistence,
  projectId = EMULATOR_PROJECT_ID,
  databaseId = DEFAULT_DATABASE_ID,
}: EmulatorClientOptions): FirebaseClient {
  const app = initializeApp({ projectId, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app, databaseId);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(functions, host, emulators.functions.port);
  return { auth, firestore, functions };
}
