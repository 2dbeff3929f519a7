import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';
import type { FormSubmission } from '../forms/useFormSubmission';
import { useAction, type Action } from '../useAction';

export function useEventCancellation(
  cancelEvent: () => Promise<void>,
  submission: FormSubmission,
): Action<[]> {
  const { t } = useTranslation('business');
  const { requestConfirmation } = useConfirmation();

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('events.cancelTitle'),
      message: t('events.cancelMessage'),
      confirmLabel: t('events.cancel'),
      cancelLabel: t('events.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelEvent();
      submission.closeForm(t('events.cancelled'));
    }
  });
}
