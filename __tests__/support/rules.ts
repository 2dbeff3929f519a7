/** Rules tests run under their own project id, where no triggers fire. */
import { randomUUID } from 'node:crypto';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import type { User } from '../../domain/auth/types';
import { encodeDocument } from '../../domain/shared/documentTimes';
import { buildUser } from './buildUser';

const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const adminApp = initializeApp({ projectId }, projectId);
let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs each refusal, which these tests cause on purpose.
  setLogLevel('silent');
  // The emulator applies `firestore.rules` to every project. Passing it here would recompile it.
  environment = await initializeTestEnvironment({ projectId });
});

afterAll(async () => {
  await environment.cleanup();
  await deleteApp(adminApp);
});

/** Stores a domain object under its id, bypassing the rules. */
export async function seedDocument<Document extends { id: string }>(
  collection: string,
  document: Document,
) {
  await getFirestore(adminApp)
    .collection(collection)
    .doc(document.id)
    .set(encodeDocument(document));
  return document;
}

/** Deletes a document, bypassing the rules. */
export async function removeDocument(path: string): Promise<void> {
  await getFirestore(adminApp).doc(path).delete();
}

/** Creates a `users` document, and a Firestore client signed in as that user with the role claim. */
export async function createActor(overrides: Partial<User> = {}) {
  const user = await seedDocument('users', buildUser(overrides));
  return { user, firestore: getFirestoreAs(user.id, { role: user.role }) };
}

export function getFirestoreAs(userId: string, claims: object = {}) {
  return environment.authenticatedContext(userId, { ...claims }).firestore();
}

export function getGuestFirestore() {
  return environment.unauthenticatedContext().firestore();
}

/** Returns the fields that the write queue sends for `document`. */
export function buildWriteFields(document: object) {
  return {
    ...encodeDocument(document),
    writeId: randomUUID(),
    updatedAt: serverTimestamp(),
  };
}

export const PERMISSION_DENIED = { code: 'permission-denied' };
