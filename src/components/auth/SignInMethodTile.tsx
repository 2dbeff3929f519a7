import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface SignInMethodTileProps {
  label: string;
  icon: ReactNode;
  isBusy?: boolean;
  onPress: () => void;
}

export function SignInMethodTile({
  label,
  icon,
  isBusy,
  onPress,
}: SignInMethodTileProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="button"
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? <ActivityIndicator color={colors.onSurface} /> : icon}
      <AppText variant="labelLarge" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.large,
    backgroundColor: colors.surfaceContainerLowest,
  },
  label: { flexShrink: 1 },
}));
