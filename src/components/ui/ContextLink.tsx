import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The first line of a queue card: names where the content stands, and opens it there. */
export function ContextLink({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}) {
  const styles = useStyles();

  return (
    <Touchable hitSlop={SPACING.sm} onPress={onPress} style={styles.link}>
      <AppText variant="labelLarge" color="secondary">
        {label}
      </AppText>
      <Icon icon={ChevronRight} size={18} color="secondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
}));
