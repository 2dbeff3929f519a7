import { useState } from 'react';
import { emailAddressSchema } from '../../../domain/auth/schemas';
import { requestPasswordReset } from '../../api/auth';
import { sendAuthRequest } from '../../store/auth/signIn';
import { useAppDispatch } from '../../store/hooks';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';

export function usePasswordReset(initialEmail: string) {
  const dispatch = useAppDispatch();
  const form = useSchemaForm(emailAddressSchema, { email: initialEmail });
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);

  const submitForm = form.handleSubmit(async ({ email }) => {
    await dispatch(
      sendAuthRequest(client => requestPasswordReset(client, email)),
    );
    setRequestedEmail(email);
  });

  return {
    form,
    requestedEmail,
    submission: useAction(() => submitForm(), { isErrorInline: true }),
  };
}
