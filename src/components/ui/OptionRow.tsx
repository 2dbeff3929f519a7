import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from './Icon';
import { listRowStyles } from './listRowStyles';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

export interface OptionContent {
  label: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
}

interface OptionRowProps extends OptionContent {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

/** One choice in a picker's list. */
export function OptionRow({
  label,
  subtitle,
  icon,
  leading,
  isSelected,
  onPress,
  role = 'radio',
}: OptionRowProps) {
  const styles = useStyles();

  return (
    <Touchable
      accessibilityRole={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[listRowStyles.row, styles.option, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} />}
      {leading}
      <TitleBlock title={label} subtitle={subtitle} />
      {isSelected && <Icon icon={Check} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  option: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.secondaryContainer },
}));
