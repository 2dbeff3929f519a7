import { useTranslation } from 'react-i18next';
import {
  finishPasskeyRegistration,
  linkGoogleAccount,
  removePasskey,
  requestEmailVerification,
  startPasskeyRegistration,
} from '../../api/authMethods';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useGetSignInMethodsQuery } from '../../store/auth/authApi';
import { useServerCall } from '../data/useServerCall';
import { useStoredRead } from '../data/useStoredRead';
import { useAction } from '../useAction';

export function useSignInMethods() {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const { googleSignIn, passkeys } = useServices();
  const { showSnackbar } = useSnackbar();
  const { requestConfirmation } = useConfirmation();
  const methods = useStoredRead(useGetSignInMethodsQuery());
  const sendVerification = useServerCall(requestEmailVerification);
  const linkGoogle = useServerCall(linkGoogleAccount);
  const startRegistration = useServerCall(startPasskeyRegistration);
  const finishRegistration = useServerCall(finishPasskeyRegistration, [
    'passkeys',
  ]);
  const deletePasskey = useServerCall(removePasskey, ['passkeys']);

  const emailVerification = useAction(async (email: string) => {
    await sendVerification();
    showSnackbar({ message: t('auth:verificationSent', { email }) });
  });

  const googleLinking = useAction(async () => {
    const idToken = await googleSignIn.requestIdToken();
    if (idToken) {
      await linkGoogle(idToken);
      await methods.refresh();
    }
  });

  const passkeyRegistration = useAction(async () => {
    const { challengeId, options } = await startRegistration();
    const credential = await passkeys.createCredential(options);
    if (credential) {
      await finishRegistration(challengeId, credential);
      showSnackbar({ message: t('passkeys.added') });
    }
  });

  const passkeyRemoval = useAction(async (passkeyId: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePasskey(passkeyId);
    }
  });

  return {
    methods,
    isPasskeySupported: passkeys.isSupported(),
    emailVerification,
    googleLinking,
    passkeyRegistration,
    passkeyRemoval,
  };
}
