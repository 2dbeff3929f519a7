import { View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { getDeviceLanguage } from '../../i18n/deviceLocale';
import { getI18n } from '../../i18n/getI18n';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Replaces the app after a render error or an unreadable start-up state, so it uses no stored setting. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = getI18n(getDeviceLanguage());
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        illustration="error"
        title={t('app:recovery.title')}
        message={t('app:recovery.message')}
        action={{ label: t('app:recovery.action'), onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.surface,
  },
}));
