import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AuthFormScreen } from '../../components/auth/AuthFormScreen';
import { EMAIL_INPUT_PROPS } from '../../components/auth/inputProps';
import { FormTextField } from '../../components/forms/FormTextField';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { usePasswordReset } from '../../hooks/auth/usePasswordReset';
import type { ScreenProps } from '../../navigation/types';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { form, requestedEmail, submission } = usePasswordReset(
    route.params.email,
  );

  if (requestedEmail) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          illustration="envelope"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', { email: requestedEmail })}
          action={{
            label: t('reset.backToSignIn'),
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }

  return (
    <AuthFormScreen
      illustration="key"
      title={t('reset.title')}
      message={t('reset.message')}
      submitLabel={t('reset.action')}
      submission={submission}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('email')}
        enterKeyHint="send"
        autoFocus
        onSubmitEditing={submission.run}
      />
    </AuthFormScreen>
  );
}
