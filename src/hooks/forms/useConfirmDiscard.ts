import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discardChanges.confirm'),
      cancelLabel: t('discardChanges.cancel'),
      isDestructive: true,
    });
}
