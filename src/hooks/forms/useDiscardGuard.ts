import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';

/** Asks before the user leaves a screen with unsaved changes. Call `allowLeaving` after a save. */
export function useDiscardGuard(hasChanges: boolean): { allowLeaving(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await requestConfirmation({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('discardChanges.confirm'),
        cancelLabel: t('discardChanges.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
