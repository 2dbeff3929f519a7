import { useState } from 'react';
import {
  extractSignInCode,
  SIGN_IN_CODE_LENGTH,
  type CodeVerification,
} from '../../../domain/auth/signInCodes';
import { requestSignInCode } from '../../api/authMethods';
import { sendAuthRequest } from '../../store/auth/signIn';
import { useAppDispatch } from '../../store/hooks';
import { AppError } from '../../utils/errors';
import { useLanguage } from '../i18n/useLanguage';
import { useAction } from '../useAction';

const RESEND_DELAY_MS = 30000;

export interface SentCode {
  recipient: string;
  requestId: string;
  resendAt: number;
}

export type CodeChallenge = ReturnType<typeof useCodeChallenge>;

/** Sends a sign-in code, and calls `verifyCode` as soon as all of its digits are entered. */
export function useCodeChallenge(
  verifyCode: (verification: CodeVerification) => Promise<void>,
) {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [code, setCode] = useState('');
  const [isCodeSubmitted, setIsCodeSubmitted] = useState(false);

  const sending = useAction(
    async (recipient: string) => {
      const { requestId } = await dispatch(
        sendAuthRequest(client =>
          requestSignInCode(client, { recipient, language }),
        ),
      );
      setSentCode({
        recipient,
        requestId,
        resendAt: Date.now() + RESEND_DELAY_MS,
      });
      setCode('');
      setIsCodeSubmitted(false);
    },
    { isErrorInline: true },
  );

  const verification = useAction(
    async (enteredCode: string) => {
      setIsCodeSubmitted(true);
      if (!sentCode || enteredCode.length < SIGN_IN_CODE_LENGTH) {
        throw new AppError('incompleteSignInCode');
      }
      await verifyCode({
        recipient: sentCode.recipient,
        requestId: sentCode.requestId,
        code: enteredCode,
      });
    },
    { isErrorInline: true },
  );

  function enterCode(text: string): void {
    const enteredCode = extractSignInCode(text);
    if (enteredCode === code) {
      return;
    }
    setCode(enteredCode);
    setIsCodeSubmitted(false);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) {
      verification.run(enteredCode);
    }
  }

  return {
    sentCode,
    code,
    enterCode,
    sending,
    verification,
    /** A refusal applies only to the digits that were submitted. */
    codeError: isCodeSubmitted ? verification.errorMessage : undefined,
    discardCode: () => setSentCode(null),
  };
}
