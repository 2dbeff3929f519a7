import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ContentColorContext } from './contentColor';
import { Icon } from './Icon';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  /** An `IconTile` or an illustration. */
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function OptionCard({
  title,
  subtitle,
  leading,
  isSelected,
  onPress,
  role = 'radio',
}: OptionCardProps) {
  const styles = useStyles();

  return (
    <Touchable
      accessibilityRole={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <ContentColorContext value={null}>
        {leading}
        <TitleBlock
          title={title}
          subtitle={subtitle}
          subtitleVariant="bodyMedium"
        />
        {isSelected && <Icon icon={CircleCheck} size={26} color="primary" />}
        {!isSelected && role === 'checkbox' && (
          <Icon icon={Circle} size={26} color="outlineVariant" />
        )}
      </ContentColorContext>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLowest,
  },
  selected: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: 13,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.secondaryContainer,
  },
}));
