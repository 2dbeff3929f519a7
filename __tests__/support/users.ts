import { deleteApp, getApps } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { createEmulatorClient } from '../../dev/emulators/createEmulatorClient';
import { TEST_SUITE } from '../../dev/emulators/emulatorSuites';
import type { User } from '../../domain/auth/types';
import { auth } from '../../functions/src/shared/admin';
import type { FirebaseClient } from '../../src/api/firebaseClient';
import { buildUser } from './buildUser';
import { createId, storeDocument } from './database';
import { registerTeardown } from './teardown';

export type TestUser = User & { email: string; password: string };

/** Creates an Auth user with a verified address and the role claim, and its `users` document. */
export async function createUser(
  overrides: Partial<User> = {},
): Promise<TestUser> {
  const user = await storeDocument('users', buildUser(overrides));
  const credentials = {
    email: `${user.id}@peaberry.test`,
    password: createId('password'),
  };
  await auth.createUser({
    uid: user.id,
    displayName: user.displayName,
    emailVerified: true,
    ...credentials,
  });
  if (user.role !== 'user') {
    await auth.setCustomUserClaims(user.id, { role: user.role });
  }
  return { ...user, ...credentials };
}

/** Drops the client's connections and unsent writes, as ending its process would. */
export async function closeClient({
  auth: { app },
}: FirebaseClient): Promise<void> {
  if (getApps().includes(app)) {
    await deleteApp(app);
  }
}

export function createGuestClient(): FirebaseClient {
  const { emulators } = TEST_SUITE;
  const port = Number(process.env.FIRESTORE_PROXY_PORT);
  const firestore = { ...emulators.firestore, port };
  const client = createEmulatorClient({
    suite: { ...TEST_SUITE, emulators: { ...emulators, firestore } },
    appName: createId('app'),
  });
  registerTeardown(() => closeClient(client));
  return client;
}

export async function createSignedInClient(
  user: TestUser,
): Promise<FirebaseClient> {
  const client = createGuestClient();
  await signInWithEmailAndPassword(client.auth, user.email, user.password);
  return client;
}
