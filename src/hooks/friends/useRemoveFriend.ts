import { useTranslation } from 'react-i18next';
import type { Friend } from '../../../domain/friends/types';
import { removeFriend } from '../../api/friends';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useServerCall } from '../data/useServerCall';
import type { Action } from '../useAction';
import { useConfirmedAction } from '../useConfirmedAction';

/** Ends a friendship after a confirmation. */
export function useRemoveFriend({
  userId,
  displayName: name,
}: Friend): Action<[]> {
  const { t } = useTranslation('friends');
  const { requestConfirmation } = useConfirmation();
  const { showSnackbar } = useSnackbar();
  const callRemoveFriend = useServerCall(removeFriend, ['recipes']);

  return useConfirmedAction(
    () =>
      requestConfirmation({
        title: t('remove.title', { name }),
        message: t('remove.message'),
        confirmLabel: t('remove.action'),
        isDestructive: true,
      }),
    async () => {
      await callRemoveFriend(userId);
      showSnackbar({ message: t('remove.done', { name }) });
    },
  );
}
