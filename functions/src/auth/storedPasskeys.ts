import { pick, sortBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import {
  MAX_PASSKEY_COUNT,
  type PasskeySummary,
} from '../../../domain/auth/passkeys';
import { firestore } from '../shared/admin';
import { computeSha256 } from '../shared/computeSha256';
import { createRefusal } from '../shared/createRefusal';
import { listDocuments } from '../shared/documents';

export interface StoredPasskey extends PasskeySummary {
  userId: string;
  credentialId: string;
  /** The COSE key, in base64url. */
  publicKey: string;
  signatureCount: number;
}

export function getPasskeyPath(credentialId: string): string {
  return `passkeys/${computeSha256(credentialId)}`;
}

export function listStoredPasskeys(
  userId: string,
  transaction?: Transaction,
): Promise<StoredPasskey[]> {
  return listDocuments(
    firestore.collection('passkeys').where('userId', '==', userId),
    transaction,
  );
}

export async function listPasskeySummaries(
  userId: string,
): Promise<PasskeySummary[]> {
  const passkeys = sortBy(await listStoredPasskeys(userId), ['createdAt']);
  return passkeys.map(passkey =>
    pick(passkey, ['id', 'createdAt', 'lastUsedAt']),
  );
}

/** Refuses when a user who has `passkeys` may not add another. */
export function requirePasskeyCapacity(passkeys: StoredPasskey[]): void {
  if (passkeys.length >= MAX_PASSKEY_COUNT) {
    throw createRefusal(
      'resource-exhausted',
      'tooManyPasskeys',
      `the limit is ${MAX_PASSKEY_COUNT} passkeys`,
    );
  }
}
