import { useTranslation } from 'react-i18next';
import { removePasskey } from '../../api/authMethods';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useServerCall } from '../data/useServerCall';
import type { Action } from '../useAction';
import { useConfirmedAction } from '../useConfirmedAction';

/** Removes a passkey after a confirmation. */
export function useRemovePasskey(passkeyId: string): Action<[]> {
  const { t } = useTranslation(['settings', 'common']);
  const { showSnackbar } = useSnackbar();
  const { requestConfirmation } = useConfirmation();
  const callRemovePasskey = useServerCall(removePasskey, ['passkeys']);

  return useConfirmedAction(
    () =>
      requestConfirmation({
        title: t('passkeys.removeTitle'),
        message: t('passkeys.removeMessage'),
        confirmLabel: t('common:remove'),
        isDestructive: true,
      }),
    async () => {
      await callRemovePasskey(passkeyId);
      showSnackbar({ message: t('passkeys.removed') });
    },
  );
}
