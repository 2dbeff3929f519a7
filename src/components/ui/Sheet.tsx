import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { ConfirmationContext } from '../../context/ConfirmationContext';
import { ThemeContext, useAppTheme } from '../../theme/useAppTheme';
import { IsInSheetContext } from './BaseTextInput';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetModal } from './SheetModal';
import { useIsScreenFocused } from './useIsScreenFocused';

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
}

/** A modal bottom sheet. Its children are mounted only while it is open on the focused screen. */
export function Sheet({ isOpen, ...contentProps }: SheetProps) {
  const { onClose, isTall } = contentProps;
  const theme = useAppTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const confirmation = useContext(ConfirmationContext);
  const isVisible = useIsScreenFocused() && isOpen;
  const [dismissCount, setDismissCount] = useState(0);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isVisible || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, [isVisible]);

  // The new key presents the sheet again if `onClose` leaves it open, as a changed form does.
  function handleDismiss() {
    setDismissCount(count => count + 1);
    onClose();
  }

  if (!isVisible) {
    return null;
  }
  // The modal renders in a portal near the root, so the contexts below that are provided again.
  return (
    <SheetModal
      key={dismissCount}
      isDraggable={!isTall}
      onDismiss={handleDismiss}
    >
      <ThemeContext value={theme}>
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <ConfirmationContext value={confirmation}>
              <IsInSheetContext value>
                <SheetContent {...contentProps} />
              </IsInSheetContext>
            </ConfirmationContext>
          </NavigationRouteContext>
        </NavigationContext>
      </ThemeContext>
    </SheetModal>
  );
}
