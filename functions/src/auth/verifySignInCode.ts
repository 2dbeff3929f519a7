import { timingSafeEqual } from 'node:crypto';
import {
  codeVerificationSchema,
  MAX_SIGN_IN_CODE_ATTEMPTS,
  type CodeSignInResult,
  type CodeVerification,
} from '../../../domain/auth/signInCodes';
import { auth, firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { definePublicCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { resolveVerifiedAccount } from './resolveVerifiedAccount';
import {
  getSignInCodePath,
  hashSignInCode,
  type StoredSignInCode,
} from './storedSignInCode';

/** Returns the verdict instead of throwing, because a throw would roll the attempt count back. */
function consumeAttempt(
  verification: CodeVerification,
): Promise<'accepted' | 'wrongSignInCode' | 'expiredSignInCode'> {
  const reference = firestore.doc(getSignInCodePath(verification.requestId));
  return firestore.runTransaction(async transaction => {
    const storedCode = await findDocument<StoredSignInCode>(
      reference.path,
      transaction,
    );
    if (
      !storedCode ||
      storedCode.expiresAt <= Date.now() ||
      storedCode.attemptCount >= MAX_SIGN_IN_CODE_ATTEMPTS
    ) {
      return 'expiredSignInCode';
    }
    if (
      !timingSafeEqual(
        Buffer.from(storedCode.codeHash),
        Buffer.from(hashSignInCode(verification)),
      )
    ) {
      transaction.update(reference, {
        attemptCount: storedCode.attemptCount + 1,
      });
      return 'wrongSignInCode';
    }
    transaction.delete(reference);
    return 'accepted';
  });
}

export const verifySignInCode = definePublicCallable({
  schema: codeVerificationSchema,
  async handleCall(verification): Promise<CodeSignInResult> {
    const verdict = await consumeAttempt(verification);
    if (verdict !== 'accepted') {
      throw createRefusal(
        'permission-denied',
        verdict,
        'code was not accepted',
      );
    }
    const { userId, outcome } = await resolveVerifiedAccount(
      verification.recipient,
    );
    return { customToken: await auth.createCustomToken(userId), outcome };
  },
});
