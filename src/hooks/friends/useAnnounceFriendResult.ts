import { useTranslation } from 'react-i18next';
import type { AddFriendResult } from '../../../domain/friends/types';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';

export function useAnnounceFriendResult(): (result: AddFriendResult) => void {
  const { t } = useTranslation('friends');
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();

  return ({ status, displayName }) => {
    haptics.playFeedback('success');
    showSnackbar({ message: t(`results.${status}`, { name: displayName }) });
  };
}
