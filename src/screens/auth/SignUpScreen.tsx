import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../../domain/auth/schemas';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../domain/shared/limits';
import { AuthFormScreen } from '../../components/auth/AuthFormScreen';
import {
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from '../../components/auth/inputProps';
import { FormTextField } from '../../components/forms/FormTextField';
import { useSignUp } from '../../hooks/auth/useSignUp';
import type { ScreenProps } from '../../navigation/types';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const { form, submission } = useSignUp(route.params?.email ?? '');

  return (
    <AuthFormScreen
      illustration="account"
      title={t('signUp.title')}
      message={t('signUp.message')}
      submitLabel={t('createAccount')}
      submission={submission}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="displayName"
        label={t('name')}
        hint={t('nameHint')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        autoComplete="new-password"
        control={form.control}
        name="password"
        label={t('password')}
        hint={t('signUp.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={submission.run}
      />
    </AuthFormScreen>
  );
}
