import { useTranslation } from 'react-i18next';
import { signUpSchema } from '../../../domain/auth/schemas';
import { signUpWithPassword } from '../../api/auth';
import { useSnackbar } from '../../context/SnackbarContext';
import { signIn } from '../../store/auth/signIn';
import { useAppDispatch } from '../../store/hooks';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';

export function useSignUp(initialEmail: string) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const form = useSchemaForm(signUpSchema, {
    displayName: '',
    email: initialEmail,
    password: '',
  });
  useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async request => {
    await dispatch(
      signIn(
        client => signUpWithPassword(client, request),
        request.displayName,
      ),
    );
    showSnackbar({ message: t('verificationSent', { email: request.email }) });
  });

  return {
    form,
    submission: useAction(() => submitForm(), { isErrorInline: true }),
  };
}
