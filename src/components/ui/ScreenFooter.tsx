import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { Stack } from './Stack';

interface ScreenFooterProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Returns the part of the footer's bottom padding that an open keyboard may cover. */
export function useFooterInset(): number {
  const safeArea = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return tabBarHeight ?? Math.max(safeArea.bottom - SPACING.sm, SPACING.xs);
}

export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps) {
  const styles = useStyles();
  const footerInset = useFooterInset();

  return (
    <KeyboardStickyView offset={{ opened: footerInset }}>
      <Stack
        gap="sm"
        hasGutter
        onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: footerInset + SPACING.md }]}
      >
        {children}
      </Stack>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  footer: { paddingTop: spacing.md, backgroundColor: colors.surface },
}));
