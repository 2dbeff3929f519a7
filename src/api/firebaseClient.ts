import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** The three services of one Firebase app instance, so they share the signed-in user. */
export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}
