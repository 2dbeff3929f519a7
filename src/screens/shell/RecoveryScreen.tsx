import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { getDeviceLanguage } from '../../i18n/deviceLocale';
import { getI18n } from '../../i18n/getI18n';
import { ThemeProvider } from '../../theme/ThemeProvider';

interface RecoveryScreenProps {
  supportEmail: string;
  onRestart: () => void;
}

/** Replaces the app after a render error or an unreadable start-up state, so it uses no stored setting. */
export function RecoveryScreen({
  supportEmail,
  onRestart,
}: RecoveryScreenProps) {
  const language = getDeviceLanguage();
  const { t } = getI18n(language);

  return (
    <ThemeProvider appearance="system" useSystemFont={language === 'ja'}>
      <Screen
        footer={
          <Button
            label={t('app:recovery.action')}
            icon={RefreshCw}
            onPress={onRestart}
          />
        }
      >
        <EmptyState
          illustration="error"
          title={t('app:recovery.title')}
          message={t('app:recovery.message')}
        />
        <AppText isMuted selectable align="center">
          {t('app:recovery.contact', { email: supportEmail })}
        </AppText>
      </Screen>
    </ThemeProvider>
  );
}
