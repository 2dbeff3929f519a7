import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCaseStatusAfter } from '../../../domain/threads/moderation';
import type { ModerationAction } from '../../../domain/threads/reportTypes';
import { moderateContent } from '../../api/threadSafety';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useServerCall } from '../data/useServerCall';
import { useAction } from '../useAction';

export function useDecideCase(caseId: string) {
  const { t } = useTranslation('threads');
  const { showSnackbar } = useSnackbar();
  const { requestConfirmation } = useConfirmation();
  const sendDecision = useServerCall(moderateContent, [
    'venueReviews',
    'recipes',
  ]);
  const [lastAction, setLastAction] = useState<ModerationAction>();
  const undoAction = useAction(() =>
    sendDecision({ caseId, action: 'restore' }),
  );

  const decideAction = useAction(async (action: ModerationAction) => {
    setLastAction(action);
    await sendDecision({ caseId, action });
    showSnackbar({
      message: t(`queue.results.${action}`),
      action:
        getCaseStatusAfter(action) === 'hidden'
          ? { label: t('queue.actions.restore'), onPress: undoAction.run }
          : undefined,
    });
  });

  /** A dismissal cannot be undone, so it alone asks first. */
  async function decideCase(action: ModerationAction): Promise<void> {
    const isConfirmed =
      action !== 'dismiss' ||
      (await requestConfirmation({
        title: t('queue.dismissTitle'),
        message: t('queue.dismissMessage'),
        confirmLabel: t('queue.actions.dismiss'),
      }));
    if (isConfirmed) {
      await decideAction.run(action);
    }
  }

  return {
    decideCase,
    runningAction: decideAction.isRunning ? lastAction : undefined,
  };
}
