import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, View } from 'react-native';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BrewMethodTile } from '../artwork/BrewMethodTile';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const GRID_CELL_PERCENT = 28;
const WIDE_GRID_CELL_PERCENT = 62;
/** A word that does not fit one grid column at 320 pt. Its option spans two columns. */
const LONG_WORD_PATTERN = /[^\s-]{13}/;

interface GearOptionProps {
  label: string;
  /** Selects the illustration. */
  method: BrewMethod;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  /** Takes a third of a wrapping row, or more with large text. */
  isInGrid?: boolean;
  onPress: () => void;
}

export function GearOption({
  label,
  method,
  role,
  isSelected,
  isInGrid,
  onPress,
}: GearOptionProps) {
  const styles = useStyles();
  const cellPercent = LONG_WORD_PATTERN.test(label)
    ? WIDE_GRID_CELL_PERCENT
    : GRID_CELL_PERCENT;
  const flexBasis =
    `${cellPercent * useWindowDimensions().fontScale}%` as const;

  return (
    <Touchable
      accessibilityRole={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.option,
        isInGrid ? [styles.gridCell, { flexBasis }] : styles.rowCell,
        isSelected && styles.selected,
      ]}
    >
      <BrewMethodTile method={method} size={56} />
      <AppText variant="labelMedium" color="onSurface" align="center">
        {label}
      </AppText>
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon icon={Check} size={14} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  option: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLowest,
  },
  gridCell: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.xs },
  rowCell: { minWidth: 92, paddingHorizontal: spacing.md },
  selected: {
    borderColor: colors.primary,
    boxShadow: `0px 0px 0px 1px ${colors.primary}`,
  },
  checkMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
