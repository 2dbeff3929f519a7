import { useTranslation } from 'react-i18next';
import { setPostWaiting } from '../../api/threads';
import { useServerCall } from '../data/useServerCall';
import { useAction, type Action } from '../useAction';
import { useOfferUndo } from '../useOfferUndo';

export function useDismissWaitingPost(): Action<[postId: string]> {
  const { t } = useTranslation('threads');
  const offerUndo = useOfferUndo();
  const sendWaitingChange = useServerCall(setPostWaiting);
  const undoAction = useAction((postId: string) =>
    sendWaitingChange({ postId, isWaiting: true }),
  );

  return useAction(async (postId: string) => {
    await sendWaitingChange({ postId, isWaiting: false });
    offerUndo(t('waiting.dismissed'), () => undoAction.run(postId));
  });
}
