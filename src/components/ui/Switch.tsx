import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { listRowStyles } from './listRowStyles';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const TRANSITION_MS = 160;

interface SwitchProps {
  /** Read by screen readers, as is `hint`. */
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** Content before the track that shares its touch target. */
  children?: ReactNode;
}

export function Switch({
  label,
  hint,
  value: isOn,
  onChange,
  isDisabled,
  children,
}: SwitchProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));

  return (
    <Touchable
      accessibilityRole="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[listRowStyles.row, isDisabled && listRowStyles.disabled]}
    >
      {children}
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={thumbPosition}>
          <View style={[styles.thumb, !isOn && styles.inactiveThumb]} />
        </Animated.View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  track: {
    width: 52,
    height: 32,
    padding: 2,
    alignItems: 'flex-start',
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainerHigh,
  },
  activeTrack: {
    borderColor: colors.tertiary,
    backgroundColor: colors.tertiary,
  },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  inactiveThumb: {
    backgroundColor: colors.outline,
    transform: [{ scale: 0.7 }],
  },
}));
