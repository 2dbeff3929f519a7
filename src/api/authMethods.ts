import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';
import {
  EmailAuthProvider,
  GoogleAuthProvider,
  linkWithCredential,
  sendEmailVerification,
  signInWithCredential,
  signInWithCustomToken,
  type User as AuthUser,
} from 'firebase/auth';
import type {
  PasskeyChallenge,
  PasskeySummary,
} from '../../domain/auth/passkeys';
import type {
  CodeRequest,
  CodeSignInOutcome,
  CodeSignInResult,
  CodeVerification,
} from '../../domain/auth/signInCodes';
import { AppError } from '../utils/errors';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';

export interface SignInOptions {
  isPhoneAvailable: boolean;
}

export interface SignInMethods {
  email: string | null;
  isEmailVerified: boolean;
  phoneNumber: string | null;
  hasPassword: boolean;
  hasGoogle: boolean;
  passkeys: PasskeySummary[];
}

async function requireAuthUser({ auth }: FirebaseClient): Promise<AuthUser> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new AppError('signInRequired');
  }
  return auth.currentUser;
}

export function fetchSignInOptions(
  client: FirebaseClient,
): Promise<SignInOptions> {
  return callFunction(client, 'getSignInOptions');
}

export async function fetchSignInMethods(
  client: FirebaseClient,
): Promise<SignInMethods> {
  const user = await requireAuthUser(client);
  // The address may have been verified in a browser since the token was issued.
  await user.getIdToken(true);
  await user.reload();
  const providerIds = user.providerData.map(provider => provider.providerId);
  return {
    email: user.email,
    isEmailVerified: user.emailVerified,
    phoneNumber: user.phoneNumber,
    hasPassword: providerIds.includes(EmailAuthProvider.PROVIDER_ID),
    hasGoogle: providerIds.includes(GoogleAuthProvider.PROVIDER_ID),
    passkeys: await callFunction<PasskeySummary[]>(client, 'listPasskeys'),
  };
}

export async function requestEmailVerification(
  client: FirebaseClient,
): Promise<void> {
  await sendEmailVerification(await requireAuthUser(client));
}

export async function signInWithGoogle(
  client: FirebaseClient,
  idToken: string,
): Promise<void> {
  await signInWithCredential(
    client.auth,
    GoogleAuthProvider.credential(idToken),
  );
}

export async function linkGoogleAccount(
  client: FirebaseClient,
  idToken: string,
): Promise<void> {
  await linkWithCredential(
    await requireAuthUser(client),
    GoogleAuthProvider.credential(idToken),
  );
}

export function requestSignInCode(
  client: FirebaseClient,
  request: CodeRequest,
): Promise<{ requestId: string }> {
  return callFunction(client, 'requestSignInCode', request);
}

export async function signInWithCode(
  client: FirebaseClient,
  verification: CodeVerification,
): Promise<CodeSignInOutcome> {
  const { customToken, outcome } = await callFunction<CodeSignInResult>(
    client,
    'verifySignInCode',
    verification,
  );
  await signInWithCustomToken(client.auth, customToken);
  return outcome;
}

export function startPasskeySignIn(
  client: FirebaseClient,
): Promise<PasskeyChallenge<PublicKeyCredentialRequestOptionsJSON>> {
  return callFunction(client, 'startPasskeySignIn');
}

export async function finishPasskeySignIn(
  client: FirebaseClient,
  challengeId: string,
  credential: AuthenticationResponseJSON,
): Promise<void> {
  const { customToken } = await callFunction<{ customToken: string }>(
    client,
    'finishPasskeySignIn',
    { challengeId, credential },
  );
  await signInWithCustomToken(client.auth, customToken);
}

export function startPasskeyRegistration(
  client: FirebaseClient,
): Promise<PasskeyChallenge<PublicKeyCredentialCreationOptionsJSON>> {
  return callFunction(client, 'startPasskeyRegistration');
}

export function finishPasskeyRegistration(
  client: FirebaseClient,
  challengeId: string,
  credential: RegistrationResponseJSON,
): Promise<void> {
  return callFunction(client, 'finishPasskeyRegistration', {
    challengeId,
    credential,
  });
}

export function removePasskey(
  client: FirebaseClient,
  passkeyId: string,
): Promise<void> {
  return callFunction(client, 'removePasskey', { passkeyId });
}
