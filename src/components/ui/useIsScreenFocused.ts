import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but also valid outside a screen, where it returns true. */
export function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(
    subscribeToFocus,
    () => navigation?.isFocused() ?? true,
  );
}
