import { useTranslation } from 'react-i18next';
import { setPostWaiting } from '../../api/threads';
import { useSnackbar } from '../../context/SnackbarContext';
import { useServerCall } from '../data/useServerCall';
import { useAction, type Action } from '../useAction';

export function useDismissWaitingPost(): Action<[postId: string]> {
  const { t } = useTranslation(['threads', 'common']);
  const { showSnackbar } = useSnackbar();
  const sendWaitingChange = useServerCall(setPostWaiting);
  const undoAction = useAction((postId: string) =>
    sendWaitingChange({ postId, isWaiting: true }),
  );

  return useAction(async (postId: string) => {
    await sendWaitingChange({ postId, isWaiting: false });
    showSnackbar({
      message: t('waiting.dismissed'),
      action: {
        label: t('common:undo'),
        onPress: () => undoAction.run(postId),
      },
    });
  });
}
