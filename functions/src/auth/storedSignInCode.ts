import { createHmac } from 'node:crypto';
import type { CodeVerification } from '../../../domain/auth/signInCodes';
import { computeSha256 } from '../shared/computeSha256';

export interface StoredSignInCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: number;
}

export function getSignInCodePath(requestId: string): string {
  return `signInCodes/${computeSha256(requestId)}`;
}

/** The key is `requestId`, which only the phone keeps, so the database alone cannot reveal a code or its recipient. */
export function hashSignInCode({
  requestId,
  recipient,
  code,
}: CodeVerification): string {
  return createHmac('sha256', requestId)
    .update(`${recipient} ${code}`)
    .digest('hex');
}
