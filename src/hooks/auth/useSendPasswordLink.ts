import { useTranslation } from 'react-i18next';
import { requestPasswordReset } from '../../api/auth';
import { useSnackbar } from '../../context/SnackbarContext';
import { useServerCall } from '../data/useServerCall';
import { useAction, type Action } from '../useAction';

/** Mails the signed-in user a link that sets a new password. */
export function useSendPasswordLink(): Action<[email: string]> {
  const { t } = useTranslation('auth');
  const { showSnackbar } = useSnackbar();
  const sendLink = useServerCall(requestPasswordReset);
  return useAction(async (email: string) => {
    await sendLink(email);
    showSnackbar({ message: t('passwordLinkSent', { email }) });
  });
}
