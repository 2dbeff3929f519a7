import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useConfirmation } from '../../context/ConfirmationContext';
import { selectSessionInProgress } from '../../store/recipes/playerSlice';
import type { RootState } from '../../store/types';

/** Returns a function that resolves to true when no brew is in progress or the user agrees to stop it. */
export function useConfirmStopBrewing(): () => Promise<boolean> {
  const { t } = useTranslation('recipes');
  const store = useStore<RootState>();
  const { requestConfirmation } = useConfirmation();

  return async () => {
    const session = selectSessionInProgress(store.getState());
    if (!session) {
      return true;
    }
    return requestConfirmation({
      title: t('player.stopTitle'),
      message: t('player.stopMessage', { title: session.recipe.title }),
      confirmLabel: t('player.stop'),
      cancelLabel: t('player.keepBrewing'),
      isDestructive: true,
    });
  };
}
