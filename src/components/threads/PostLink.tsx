import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const ICON_SIZE = 16;

interface PostLinkProps {
  label: string;
  icon: LucideIcon;
  color?: ColorRole;
  isBusy?: boolean;
  onPress: () => void;
}

/** A quiet action under a post. */
export function PostLink({
  label,
  icon,
  color = 'onSurfaceVariant',
  isBusy,
  onPress,
}: PostLinkProps) {
  const { colors } = useAppTheme();

  return (
    <Touchable
      aria-busy={isBusy}
      hitSlop={SPACING.sm}
      onPress={onPress}
      style={styles.link}
    >
      {isBusy ? (
        <ActivityIndicator
          aria-hidden
          color={colors[color]}
          style={styles.spinner}
        />
      ) : (
        <Icon icon={icon} size={ICON_SIZE} color={color} />
      )}
      <AppText variant="labelMedium" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 28,
  },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
});
