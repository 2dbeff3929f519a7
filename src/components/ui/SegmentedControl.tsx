import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            hitSlop={SPACING.xxs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <AppText variant="labelLarge" color={color} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.large + spacing.xs,
    backgroundColor: colors.surfaceContainer,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 40,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.large,
  },
  selected: { backgroundColor: colors.primary },
}));
