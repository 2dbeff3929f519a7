import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useIsOnline } from '../device/useIsOnline';
import { useChangeDraft } from './useThreadDraft';
import type { WaitingPost } from './useWaitingPosts';

/** Tracks the waiting post that the owner is answering. Each post has its own draft. */
export function useWaitingReply() {
  const { t } = useTranslation(['threads', 'common']);
  const { showSnackbar } = useSnackbar();
  const isOnline = useIsOnline();
  const changeDraft = useChangeDraft();
  const [target, setTarget] = useState<WaitingPost | null>(null);

  return {
    target,
    startReply(waitingPost: WaitingPost) {
      changeDraft(waitingPost.post.id, { parentId: waitingPost.post.id });
      setTarget(waitingPost);
    },
    cancelReply: () => setTarget(null),
    finishReply() {
      setTarget(null);
      showSnackbar({
        message: isOnline ? t('waiting.replied') : t('common:pending'),
      });
    },
  };
}
