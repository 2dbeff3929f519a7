import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { FirebaseClient } from './firebaseClient';

/** The session is kept in `storage`, so it survives a restart. */
export function createFirebaseClient(
  options: FirebaseOptions,
  storage: KeyValueStorage,
): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(storage),
    }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
