import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';
import type { FormSubmission } from '../forms/useFormSubmission';
import type { Action } from '../useAction';
import { useConfirmedAction } from '../useConfirmedAction';

export function useEventCancellation(
  cancelEvent: () => Promise<void>,
  submission: FormSubmission,
): Action<[]> {
  const { t } = useTranslation('business');
  const { requestConfirmation } = useConfirmation();

  return useConfirmedAction(
    () =>
      requestConfirmation({
        title: t('events.cancelTitle'),
        message: t('events.cancelMessage'),
        confirmLabel: t('events.cancel'),
        cancelLabel: t('events.keep'),
        isDestructive: true,
      }),
    async () => {
      await cancelEvent();
      submission.closeForm(t('events.cancelled'));
    },
  );
}
