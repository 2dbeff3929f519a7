import { useState } from 'react';
import {
  passwordSignInSchema,
  type PasswordCredentials,
} from '../../../domain/auth/schemas';
import { signInWithPassword } from '../../api/auth';
import {
  finishPasskeySignIn,
  signInWithGoogle,
  startPasskeySignIn,
} from '../../api/authMethods';
import { useServices } from '../../context/ServicesContext';
import { useGetSignInOptionsQuery } from '../../store/auth/authApi';
import { sendAuthRequest, signIn } from '../../store/auth/signIn';
import { useAppDispatch } from '../../store/hooks';
import { useStoredRead } from '../data/useStoredRead';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';

type SignInMethod = 'password' | 'google' | 'passkey';

/** The methods that complete on the sign-in screen. Time spent in a system dialog is not part of the timeout. */
export function useSignIn() {
  const dispatch = useAppDispatch();
  const { googleSignIn, passkeys } = useServices();
  const signInOptions = useStoredRead(useGetSignInOptionsQuery());
  const form = useSchemaForm(passwordSignInSchema, { email: '', password: '' });
  const [lastMethod, setLastMethod] = useState<SignInMethod>('password');

  async function submitPassword(
    credentials: PasswordCredentials,
  ): Promise<void> {
    await dispatch(signIn(client => signInWithPassword(client, credentials)));
  }

  async function submitGoogleAccount(): Promise<void> {
    const idToken = await googleSignIn.requestIdToken();
    if (idToken) {
      await dispatch(signIn(client => signInWithGoogle(client, idToken)));
    }
  }

  async function submitPasskey(): Promise<void> {
    const { challengeId, options } = await dispatch(
      sendAuthRequest(startPasskeySignIn),
    );
    const credential = await passkeys.getCredential(options);
    if (credential) {
      await dispatch(
        signIn(client => finishPasskeySignIn(client, challengeId, credential)),
      );
    }
  }

  const submitByMethod = {
    password: form.handleSubmit(submitPassword),
    google: submitGoogleAccount,
    passkey: submitPasskey,
  };
  const action = useAction(
    (method: SignInMethod) => {
      setLastMethod(method);
      return submitByMethod[method]();
    },
    { isErrorInline: true },
  );

  return {
    form,
    signInWith: action.run,
    retrySignIn: () => action.run(lastMethod),
    runningMethod: action.isRunning ? lastMethod : null,
    failure: {
      errorReason: action.errorReason,
      errorMessage: action.errorMessage,
    },
    isPhoneAvailable: signInOptions.data?.isPhoneAvailable ?? false,
    isPasskeyAvailable: passkeys.isSupported(),
  };
}
