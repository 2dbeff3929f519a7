import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { getButtonColors, type ButtonVariant } from './buttonColors';
import { IsOverHeroContext } from './heroContext';
import { Touchable } from './Touchable';

const MIN_ICON_SIZE = 18;
const ICON_SIZE_RATIO = 0.45;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  /** The drawn diameter; the touch target is never below 44 pt. */
  size?: number;
  /** A raised surface, for a button over a map or artwork. */
  isFloating?: boolean;
  isSelected?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Glyph,
  label,
  onPress,
  variant = 'tonal',
  tone = variant === 'filled' ? 'primary' : 'neutral',
  size = MIN_TOUCH_SIZE,
  isFloating,
  isSelected,
  isBusy = false,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const { content, surface } = getButtonColors(useAppTheme(), variant, tone);
  const isOverHero = useContext(IsOverHeroContext);
  const iconSize = Math.max(MIN_ICON_SIZE, Math.round(size * ICON_SIZE_RATIO));

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      aria-selected={isSelected}
      disabled={isDisabled || isBusy}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        surface,
        { width: size, height: size },
        isFloating && styles.floating,
        (isFloating || isOverHero) && styles.raised,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={content} />
      ) : (
        <Glyph size={iconSize} color={content} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  floating: { backgroundColor: colors.surfaceContainerLowest },
  raised: { boxShadow: shadows.control },
  disabled: { opacity: DISABLED_OPACITY },
}));
