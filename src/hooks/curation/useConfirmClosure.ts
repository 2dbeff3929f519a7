import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';

/** Returns a function that asks whether to close the venue called `name`. */
export function useConfirmClosure(): (name: string) => Promise<boolean> {
  const { t } = useTranslation(['curation', 'venues']);
  const { requestConfirmation } = useConfirmation();

  return name =>
    requestConfirmation({
      title: t('venues:edit.closedTitle', { name }),
      message: t('listed.closeMessage'),
      confirmLabel: t('listed.close'),
      isDestructive: true,
    });
}
