import { useTranslation } from 'react-i18next';
import {
  finishPasskeyRegistration,
  linkGoogleAccount,
  requestEmailVerification,
  startPasskeyRegistration,
} from '../../api/authMethods';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useGetSignInMethodsQuery } from '../../store/auth/authApi';
import { useServerCall } from '../data/useServerCall';
import { useStoredRead } from '../data/useStoredRead';
import { useAction } from '../useAction';

export function useSignInMethods() {
  const { t } = useTranslation(['settings', 'auth']);
  const { googleSignIn, passkeys } = useServices();
  const { showSnackbar } = useSnackbar();
  const methods = useStoredRead(useGetSignInMethodsQuery());
  const sendVerification = useServerCall(requestEmailVerification);
  const linkGoogle = useServerCall(linkGoogleAccount);
  const startRegistration = useServerCall(startPasskeyRegistration);
  const finishRegistration = useServerCall(finishPasskeyRegistration, [
    'passkeys',
  ]);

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

  return {
    methods,
    isPasskeySupported: passkeys.isSupported(),
    emailVerification,
    googleLinking,
    passkeyRegistration,
  };
}
