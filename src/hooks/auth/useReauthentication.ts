import { passwordSignInSchema } from '../../../domain/auth/schemas';
import { signInWithPassword } from '../../api/auth';
import { signInWithCode } from '../../api/authMethods';
import { useGetSignInMethodsQuery } from '../../store/auth/authApi';
import { sendAuthRequest } from '../../store/auth/signIn';
import { useAppDispatch } from '../../store/hooks';
import { useStoredRead } from '../data/useStoredRead';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';
import { useCodeChallenge } from './useCodeChallenge';

/** Signs the current user in again, with their password or with a code sent to `contact`. */
export function useReauthentication(
  contact: string,
  onReauthenticated: () => void,
) {
  const dispatch = useAppDispatch();
  const methods = useStoredRead(useGetSignInMethodsQuery());
  const form = useSchemaForm(passwordSignInSchema, {
    email: contact,
    password: '',
  });

  const submitForm = form.handleSubmit(async credentials => {
    await dispatch(
      sendAuthRequest(client => signInWithPassword(client, credentials)),
    );
    onReauthenticated();
  });
  const passwordSubmission = useAction(() => submitForm(), {
    isErrorInline: true,
  });

  const challenge = useCodeChallenge(async verification => {
    await dispatch(
      sendAuthRequest(client => signInWithCode(client, verification)),
    );
    onReauthenticated();
  });

  return { methods, form, passwordSubmission, challenge };
}
