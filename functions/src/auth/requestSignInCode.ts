import { randomInt, randomUUID } from 'node:crypto';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import {
  codeRequestSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../domain/auth/signInCodes';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import { definePublicCallable } from '../shared/defineCallable';
import { smtpPassword } from './authSettings';
import { getCallerAddress } from './getCallerAddress';
import { sendSignInCode } from './sendSignInCode';
import {
  getSignInCodePath,
  hashSignInCode,
  type StoredSignInCode,
} from './storedSignInCode';

const MAX_HOURLY_CODES_PER_RECIPIENT = 5;
const MAX_HOURLY_CODES_PER_CALLER = 30;

/** Sends a sign-in code. It never looks the recipient up, so it cannot reveal whether an account exists. */
export const requestSignInCode = definePublicCallable({
  schema: codeRequestSchema,
  options: { secrets: [smtpPassword] },
  async handleCall(codeRequest, request) {
    const { recipient } = codeRequest;
    await consumeRateLimit({
      key: `signInCodeCaller:${getCallerAddress(request)}`,
      maxCount: MAX_HOURLY_CODES_PER_CALLER,
      windowMs: millisecondsInHour,
    });
    await consumeRateLimit({
      key: `signInCodeRecipient:${recipient}`,
      maxCount: MAX_HOURLY_CODES_PER_RECIPIENT,
      windowMs: millisecondsInHour,
    });

    const requestId = randomUUID();
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
      SIGN_IN_CODE_LENGTH,
      '0',
    );
    const storedCode: StoredSignInCode = {
      codeHash: hashSignInCode({ requestId, recipient, code }),
      attemptCount: 0,
      expiresAt:
        Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute,
    };
    await firestore
      .doc(getSignInCodePath(requestId))
      .create(encodeDocument(storedCode));
    await sendSignInCode(codeRequest, code);
    return { requestId };
  },
});
