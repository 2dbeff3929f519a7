import type { LucideIcon } from 'lucide-react-native';
import type { AccessibilityProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

interface IconChoiceTileProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  isSelected: boolean;
  /** `radio` in a single-choice group, `button` in a multiple-choice group. */
  role: 'radio' | 'button';
  onPress: () => void;
}

/** An option that shares the width of a wrapping `Row` with its siblings. */
export function IconChoiceTile({
  label,
  icon,
  tone,
  isSelected,
  role,
  onPress,
}: IconChoiceTileProps) {
  const styles = useStyles();
  const { container, solid } = useAppTheme().tones[tone];
  const stateProps: AccessibilityProps =
    role === 'radio'
      ? { 'aria-checked': isSelected }
      : { 'aria-selected': isSelected };

  return (
    <Touchable
      {...stateProps}
      accessibilityRole={role}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isSelected && { backgroundColor: container, borderColor: solid },
      ]}
    >
      <IconTile
        icon={icon}
        tone={tone}
        variant={isSelected ? 'filled' : 'tonal'}
        size={38}
        isRound
      />
      <AppText variant="labelMedium" align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLowest,
  },
  // Gives tiles with short labels an equal flex basis.
  label: { minWidth: 44 },
}));
