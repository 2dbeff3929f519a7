import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { GoogleLogo } from '../../components/artwork/GoogleLogo';
import { AuthErrorBanner } from '../../components/auth/AuthErrorBanner';
import { AuthIntro } from '../../components/auth/AuthIntro';
import {
  EMAIL_INPUT_PROPS,
  PASSWORD_INPUT_PROPS,
} from '../../components/auth/inputProps';
import { LabeledDivider } from '../../components/auth/LabeledDivider';
import { SignInMethodTile } from '../../components/auth/SignInMethodTile';
import { FormTextField } from '../../components/forms/FormTextField';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Stack } from '../../components/ui/Stack';
import { TileRow } from '../../components/ui/TileRow';
import { useCancelInterruptedAction } from '../../hooks/auth/useCancelInterruptedAction';
import { useSignIn } from '../../hooks/auth/useSignIn';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const {
    form,
    signInWith,
    retrySignIn,
    runningMethod,
    failure,
    isPhoneAvailable,
    isPasskeyAvailable,
  } = useSignIn();
  useCancelInterruptedAction();
  const getEmailParams = () => ({ email: form.getValues('email') });

  return (
    <Screen
      header={
        <ScreenHeader
          navigationIcon="close"
          actions={
            <Button
              variant="tonal"
              size="small"
              label={t('createAccount')}
              onPress={() => navigation.navigate('SignUp', getEmailParams())}
            />
          }
        />
      }
      footer={
        <>
          <AuthErrorBanner failure={failure} onRetry={retrySignIn} />
          <Button
            label={t('common:signIn')}
            isBusy={runningMethod === 'password'}
            onPress={() => signInWith('password')}
          />
        </>
      }
    >
      <AuthIntro
        illustration="welcome"
        title={t('signIn.title')}
        message={t('signIn.message')}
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
      <Stack gap="xs">
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={form.control}
          name="password"
          label={t('password')}
          onSubmitEditing={() => signInWith('password')}
        />
        <Row justify="flex-end">
          <Button
            variant="text"
            size="small"
            label={t('signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('PasswordReset', getEmailParams())
            }
          />
        </Row>
      </Stack>
      <LabeledDivider label={t('signIn.otherMethods')} />
      <TileRow>
        <SignInMethodTile
          label={t('methods.google')}
          icon={<GoogleLogo size={20} />}
          isBusy={runningMethod === 'google'}
          onPress={() => signInWith('google')}
        />
        {isPasskeyAvailable && (
          <SignInMethodTile
            label={t('methods.passkey')}
            icon={<Icon icon={KeyRound} />}
            isBusy={runningMethod === 'passkey'}
            onPress={() => signInWith('passkey')}
          />
        )}
        <SignInMethodTile
          label={t('methods.email')}
          icon={<Icon icon={Mail} />}
          onPress={() =>
            navigation.navigate('CodeSignIn', {
              channel: 'email',
              ...getEmailParams(),
            })
          }
        />
        {isPhoneAvailable && (
          <SignInMethodTile
            label={t('methods.phone')}
            icon={<Icon icon={Smartphone} />}
            onPress={() =>
              navigation.navigate('CodeSignIn', { channel: 'phone' })
            }
          />
        )}
      </TileRow>
    </Screen>
  );
}
