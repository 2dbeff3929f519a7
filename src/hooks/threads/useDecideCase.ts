import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCaseStatusAfter } from '../../../domain/threads/moderation';
import type { ModerateContentRequest } from '../../../domain/threads/schemas';
import { moderateContent } from '../../api/threadSafety';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useServerCall } from '../data/useServerCall';
import { useAction } from '../useAction';

export function useDecideCase() {
  const { t } = useTranslation('threads');
  const { showSnackbar } = useSnackbar();
  const { requestConfirmation } = useConfirmation();
  const sendDecision = useServerCall(moderateContent, ['venueReviews']);
  const [lastDecision, setLastDecision] = useState<ModerateContentRequest>();
  const restoreAction = useAction((caseId: string) =>
    sendDecision({ caseId, action: 'restore' }),
  );

  function confirmDismissal(): Promise<boolean> {
    return requestConfirmation({
      title: t('queue.dismissTitle'),
      message: t('queue.dismissMessage'),
      confirmLabel: t('queue.actions.dismiss'),
    });
  }

  const decideAction = useAction(async (decision: ModerateContentRequest) => {
    setLastDecision(decision);
    if (decision.action === 'dismiss' && !(await confirmDismissal())) {
      return;
    }
    await sendDecision(decision);
    const restoreButton = {
      label: t('queue.actions.restore'),
      onPress: () => restoreAction.run(decision.caseId),
    };
    showSnackbar({
      message: t(`queue.results.${decision.action}`),
      action:
        getCaseStatusAfter(decision.action) === 'hidden'
          ? restoreButton
          : undefined,
    });
  });

  return {
    decideCase: decideAction.run,
    runningDecision: decideAction.isRunning ? lastDecision : undefined,
  };
}
