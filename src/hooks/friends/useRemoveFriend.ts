import { useTranslation } from 'react-i18next';
import type { Friend } from '../../../domain/friends/types';
import { removeFriend } from '../../api/friends';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useServerCall } from '../data/useServerCall';
import { useAction } from '../useAction';

export function useRemoveFriend() {
  const { t } = useTranslation('friends');
  const { requestConfirmation } = useConfirmation();
  const removeAction = useAction(useServerCall(removeFriend, ['recipes']));

  async function confirmRemoval({
    userId,
    displayName,
  }: Friend): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('remove.title', { name: displayName }),
      message: t('remove.message'),
      confirmLabel: t('remove.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeAction.run(userId);
    }
  }

  return { removeAction, confirmRemoval };
}
