import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { ContentColorContext } from './contentColor';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useRevealSelectedChip } from './useChipScroller';

const CHIP_HEIGHT = 36;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** A chevron for a chip that opens a picker, or a cross for one that removes itself. */
  trailingIcon?: LucideIcon;
  dotColor?: string;
  /** A shadow instead of a border, for a chip over a map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  dotColor,
  isFloating,
  isDisabled,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const handleLayout = useRevealSelectedChip(isSelected);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onLayout={handleLayout}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isFloating && styles.floating,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <ContentColorContext
        value={isSelected ? colors.onPrimary : colors.onSurface}
      >
        {!!dotColor && <ColorDot color={dotColor} size={10} />}
        {icon && <Icon icon={icon} size={16} />}
        <AppText variant="labelLarge">{label}</AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={16} />}
      </ContentColorContext>
    </Touchable>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radius, shadows, spacing }) => ({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      maxWidth: '100%',
      minHeight: CHIP_HEIGHT,
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderRadius: radius.extraLarge,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surfaceContainerLowest,
    },
    floating: {
      borderColor: colors.surfaceContainerLowest,
      boxShadow: shadows.control,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    disabled: { opacity: DISABLED_OPACITY },
  }),
);
