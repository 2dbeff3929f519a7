import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SnackbarOptions } from '../../context/SnackbarContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SnackbarProps extends SnackbarOptions {
  /** The height of the tab bar or footer to clear. */
  bottomOffset: number;
  onDismiss: () => void;
}

export function Snackbar({
  message,
  action,
  bottomOffset,
  onDismiss,
}: SnackbarProps) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const bottom =
    Math.max(keyboardHeight + bottomOffset, safeArea.bottom) + SPACING.sm;

  return (
    <Animated.View entering={FadeInDown} style={[styles.snackbar, { bottom }]}>
      <AppText color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="labelLarge" color="inverseSecondary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radius, shadows, spacing }) => ({
    snackbar: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.field,
      backgroundColor: colors.inverseSurface,
      boxShadow: shadows.floating,
    },
    message: { flex: 1, padding: spacing.lg },
    action: {
      justifyContent: 'center',
      maxWidth: '45%',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.lg,
    },
  }),
);
