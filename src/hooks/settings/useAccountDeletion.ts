import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { endSession } from '../../api/auth';
import { requestAccountDeletion } from '../../api/settings';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnWrites } from '../../store/writeQueue/writeQueueSlice';
import { removeQueuedWrites } from '../../store/writeQueue/writeStorage';
import { getErrorReason } from '../../utils/errors';
import { useServerCall } from '../data/useServerCall';
import { useAction } from '../useAction';

export function useAccountDeletion() {
  const { t } = useTranslation('settings');
  const { firebase } = useServices();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const { showSnackbar } = useSnackbar();
  const ownWrites = useAppSelector(selectOwnWrites);
  const requestDeletion = useServerCall(requestAccountDeletion);
  const [shouldEraseText, setShouldEraseText] = useState(false);
  const [isReauthenticating, setIsReauthenticating] = useState(false);

  const deletion = useAction(
    async () => {
      setIsReauthenticating(false);
      try {
        await requestDeletion({ shouldEraseText });
      } catch (error) {
        if (getErrorReason(error) !== 'recentSignInRequired') {
          throw error;
        }
        setIsReauthenticating(true);
        return;
      }
      await endSession(firebase);
      await dispatch(removeQueuedWrites(ownWrites));
      showSnackbar({ message: t('deletion.done') });
    },
    { isErrorInline: true },
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirmAction'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.run();
    }
  }

  return {
    shouldEraseText,
    setShouldEraseText,
    deletion,
    confirmDeletion,
    isReauthenticating,
    cancelReauthentication: () => setIsReauthenticating(false),
  };
}
