import { useTranslation } from 'react-i18next';
import { AuthFormScreen } from '../../components/auth/AuthFormScreen';
import { AuthIntro } from '../../components/auth/AuthIntro';
import { CodeEntry } from '../../components/auth/CodeEntry';
import {
  EMAIL_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from '../../components/auth/inputProps';
import { FormTextField } from '../../components/forms/FormTextField';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useCodeSignIn } from '../../hooks/auth/useCodeSignIn';
import type { ScreenProps } from '../../navigation/types';

export function CodeSignInScreen({ route }: ScreenProps<'CodeSignIn'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { channel, email = '' } = route.params;
  const { form, challenge, submission } = useCodeSignIn(channel, email);
  const { sentCode, code, verification, discardCode } = challenge;
  const illustration = channel === 'email' ? 'envelope' : 'phone';

  if (sentCode) {
    return (
      <Screen
        gap="lg"
        header={<ScreenHeader onBack={discardCode} />}
        footer={
          <Button
            label={t('common:signIn')}
            isBusy={verification.isRunning}
            onPress={() => verification.run(code)}
          />
        }
      >
        <AuthIntro
          illustration={illustration}
          title={t('code.enterTitle')}
          message={t('code.sentTo', { recipient: sentCode.recipient })}
        />
        <CodeEntry challenge={challenge} sentCode={sentCode} />
      </Screen>
    );
  }

  return (
    <AuthFormScreen
      illustration={illustration}
      title={t('code.title')}
      message={t(`code.message.${channel}`)}
      submitLabel={t('code.send')}
      submission={submission}
    >
      <FormTextField
        {...(channel === 'email' ? EMAIL_INPUT_PROPS : PHONE_INPUT_PROPS)}
        control={form.control}
        name="recipient"
        label={t(channel)}
        enterKeyHint="send"
        autoFocus
        onSubmitEditing={submission.run}
      />
    </AuthFormScreen>
  );
}
