import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before the user leaves a screen with unsaved changes. Call `allowLeaving` after a save. */
export function useDiscardGuard(hasChanges: boolean): { allowLeaving(): void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
