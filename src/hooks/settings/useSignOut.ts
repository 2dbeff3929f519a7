import { useTranslation } from 'react-i18next';
import { endSession } from '../../api/auth';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectPendingWrites } from '../../store/writeQueue/writeQueueSlice';
import { useAction, type Action } from '../useAction';

export function useSignOut(): Action<[]> {
  const { t } = useTranslation('settings');
  const { firebase } = useServices();
  const { requestConfirmation } = useConfirmation();
  const pendingCount = useAppSelector(selectPendingWrites).length;

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message:
        pendingCount > 0
          ? t('signOut.unsent', { count: pendingCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) {
      await endSession(firebase);
    }
  });
}
