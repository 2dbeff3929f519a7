import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Unsubscribe,
} from 'firebase/auth';
import type {
  EnsureUserRequest,
  PasswordCredentials,
} from '../../domain/auth/schemas';
import type { Role, User } from '../../domain/auth/types';
import type { Language } from '../../domain/shared/languages';
import { getErrorReason } from '../utils/errors';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import { listenToDocument, type LiveObserver } from './listeners';

export interface Account {
  userId: string;
  /** The e-mail address or the phone number. */
  contact: string | null;
  displayName: string | null;
}

export function listenToAccount(
  client: FirebaseClient,
  onChange: (account: Account | null) => void,
): Unsubscribe {
  return onAuthStateChanged(client.auth, user =>
    onChange(
      user && {
        userId: user.uid,
        contact: user.email ?? user.phoneNumber,
        displayName: user.displayName,
      },
    ),
  );
}

export function listenToUser(
  client: FirebaseClient,
  userId: string,
  observer: LiveObserver<User | null>,
): Unsubscribe {
  return listenToDocument(client, `users/${userId}`, observer);
}

export function ensureUser(
  client: FirebaseClient,
  request: EnsureUserRequest,
): Promise<void> {
  return callFunction(client, 'ensureUser', request);
}

/** Sets the language of Firebase's verification and password reset mail. */
export function setAuthLanguage(
  client: FirebaseClient,
  language: Language,
): void {
  client.auth.languageCode = language;
}

export async function signInWithPassword(
  client: FirebaseClient,
  { email, password }: PasswordCredentials,
): Promise<void> {
  await signInWithEmailAndPassword(client.auth, email, password);
}

export async function signUpWithPassword(
  client: FirebaseClient,
  { email, password }: PasswordCredentials,
): Promise<void> {
  const { user } = await createUserWithEmailAndPassword(
    client.auth,
    email,
    password,
  );
  await sendEmailVerification(user);
}

/** Resolves for an unknown address too, so the result does not reveal whether an account exists. */
export async function requestPasswordReset(
  client: FirebaseClient,
  email: string,
): Promise<void> {
  try {
    await sendPasswordResetEmail(client.auth, email);
  } catch (error) {
    if (getErrorReason(error) !== 'wrongCredentials') {
      throw error;
    }
  }
}

/** Fetches a new ID token when its role claim differs from `role`; claims are otherwise up to an hour old. */
export async function refreshRoleClaim(
  client: FirebaseClient,
  role: Role,
): Promise<void> {
  await client.auth.authStateReady();
  const token = await client.auth.currentUser?.getIdTokenResult();
  if (token && (token.claims.role ?? 'user') !== role) {
    await client.auth.currentUser?.getIdToken(true);
  }
}

export function endSession(client: FirebaseClient): Promise<void> {
  return signOut(client.auth);
}
