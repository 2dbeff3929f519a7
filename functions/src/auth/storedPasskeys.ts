import type { PasskeySummary } from '../../../domain/auth/passkeys';
import { firestore } from '../shared/admin';
import { computeSha256 } from '../shared/computeSha256';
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

export function listStoredPasskeys(userId: string): Promise<StoredPasskey[]> {
  return listDocuments(
    firestore.collection('passkeys').where('userId', '==', userId),
  );
}
