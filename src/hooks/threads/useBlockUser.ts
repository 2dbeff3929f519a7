import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useUserId } from '../auth/useUserId';
import { useAction } from '../useAction';
import { useBlockWrites } from './useBlockWrites';

interface BlockedUser {
  userId: string;
  displayName: string;
}

/** Returns a function that blocks a user after a confirmation. It never rejects. */
export function useBlockUser(): (blockedUser: BlockedUser) => Promise<void> {
  const { t } = useTranslation('threads');
  const { showSnackbar } = useSnackbar();
  const { requestConfirmation } = useConfirmation();
  const userId = useUserId();
  const { createBlock } = useBlockWrites();

  return useAction(
    async ({ userId: blockedUserId, displayName: name }: BlockedUser) => {
      // A guest can turn out to be the author after signing in.
      if (!userId || userId === blockedUserId) {
        return;
      }
      const isConfirmed = await requestConfirmation({
        title: t('blocks.confirmTitle', { name }),
        message: t('blocks.confirmMessage'),
        confirmLabel: t('blocks.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await createBlock({
          userId,
          blockedUserId,
          blockedName: name,
          createdAt: Date.now(),
        });
        showSnackbar({ message: t('blocks.blocked', { name }) });
      }
    },
  ).run;
}
