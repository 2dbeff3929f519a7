import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { getButtonColors, type ButtonVariant } from './buttonColors';
import { IsInButtonRowContext } from './ButtonRow';
import { ContentColorContext } from './contentColor';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_TONES: Record<ButtonVariant, Tone> = {
  filled: 'primary',
  tonal: 'secondary',
  outlined: 'neutral',
  text: 'secondary',
};

/** An action that another component renders as a button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  /** Takes the remaining width of a `ButtonRow`. */
  isExpanded?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = DEFAULT_TONES[variant],
  size = 'large',
  isBusy = false,
  isDisabled = false,
  isExpanded,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { content, surface } = getButtonColors(useAppTheme(), variant, tone);
  const isInButtonRow = useContext(IsInButtonRowContext);
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        surface,
        variant === 'text' && styles.text,
        isInButtonRow && styles.rowMember,
        isExpanded && styles.expanded,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <ContentColorContext value={content}>
        {isBusy && <ActivityIndicator aria-hidden color={content} />}
        {icon && !isBusy && <Icon icon={icon} size={isLarge ? 20 : 18} />}
        <AppText
          variant={isLarge ? 'titleMedium' : 'labelLarge'}
          align="center"
        >
          {label}
        </AppText>
      </ContentColorContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.extraLarge,
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.xl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  rowMember: { flexGrow: 1 },
  expanded: { flexGrow: 8 },
  disabled: { opacity: DISABLED_OPACITY },
});
