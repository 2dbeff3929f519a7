import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BrewMethodTile } from '../artwork/BrewMethodTile';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface GearOptionProps {
  label: string;
  /** Selects the illustration. */
  method: BrewMethod;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  /** Takes a third of a wrapping row. */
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

  return (
    <Touchable
      accessibilityRole={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.option,
        isInGrid ? styles.gridCell : styles.rowCell,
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
  gridCell: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.xs },
  rowCell: { minWidth: 92, paddingHorizontal: spacing.md },
  selected: {
    borderColor: colors.primary,
    boxShadow: `0px 0px 0px 1px ${colors.primary}`,
  },
  checkMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
