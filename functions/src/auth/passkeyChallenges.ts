import { randomUUID } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import type { HttpsError } from 'firebase-functions/https';
import type { PasskeyChallenge } from '../../../domain/auth/passkeys';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { findDocument } from '../shared/documents';
import { getPasskeySettings } from './authSettings';

const CHALLENGE_LIFETIME_MS = 5 * millisecondsInMinute;

interface StoredChallenge {
  challenge: string;
  /** The registering user; null for a sign-in. */
  userId: string | null;
  expiresAt: number;
}

export function createPasskeyRefusal(message: string): HttpsError {
  return createRefusal('permission-denied', 'passkeyRefused', message);
}

export async function storeChallenge<Options extends { challenge: string }>(
  options: Options,
  userId: string | null,
): Promise<PasskeyChallenge<Options>> {
  const challengeId = randomUUID();
  const storedChallenge: StoredChallenge = {
    challenge: options.challenge,
    userId,
    expiresAt: Date.now() + CHALLENGE_LIFETIME_MS,
  };
  await firestore
    .doc(`passkeyChallenges/${challengeId}`)
    .create(encodeDocument(storedChallenge));
  return { challengeId, options };
}

/** Deletes the challenge and returns what a response to it must contain. */
export async function consumeChallenge(
  challengeId: string,
  userId: string | null,
) {
  const reference = firestore.doc(`passkeyChallenges/${challengeId}`);
  const { relyingPartyId, origins } = getPasskeySettings();
  return firestore.runTransaction(async transaction => {
    const storedChallenge = await findDocument<StoredChallenge>(
      reference.path,
      transaction,
    );
    if (
      storedChallenge?.userId !== userId ||
      storedChallenge.expiresAt <= Date.now()
    ) {
      throw createPasskeyRefusal('challengeId is unknown, used or expired');
    }
    transaction.delete(reference);
    return {
      expectedChallenge: storedChallenge.challenge,
      expectedOrigin: origins,
      expectedRPID: relyingPartyId,
    };
  });
}
