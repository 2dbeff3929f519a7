import Bug from 'lucide-react-native/icons/bug';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import { Logo } from '../../components/artwork/Logo';
import { AppText } from '../../components/ui/AppText';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Stack } from '../../components/ui/Stack';
import { useServices } from '../../context/ServicesContext';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';

const PRIVACY_TOPICS = [
  { name: 'private', icon: Lock, tone: 'tertiary' },
  { name: 'public', icon: Eye, tone: 'secondary' },
  { name: 'location', icon: MapPin, tone: 'accent' },
  { name: 'crashes', icon: Bug, tone: 'primary' },
] as const;
const CREDIT_NAMES = ['cities', 'countries', 'fonts', 'icons'] as const;

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'app']);
  const { supportEmail } = useServices();
  const { openMailApp } = useExternalLinks();

  return (
    <Screen gap="xl" header={<ScreenHeader title={t('about.title')} />}>
      <Stack gap="xs" align="center">
        <Logo size={80} />
        <AppText variant="headlineLarge">{t('app:name')}</AppText>
        <AppText isMuted align="center">
          {t('app:tagline')}
        </AppText>
        <AppText variant="bodySmall" isMuted>
          {t('about.version', { version })}
        </AppText>
      </Stack>
      <ListGroup>
        <MenuRow
          icon={Mail}
          tone="secondary"
          title={t('about.contact')}
          subtitle={supportEmail}
          onPress={() => openMailApp(supportEmail)}
        />
      </ListGroup>
      <ListGroup title={t('about.privacyTitle')}>
        {PRIVACY_TOPICS.map(({ name, icon, tone }) => (
          <MenuRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`about.privacy.${name}.title`)}
            subtitle={t(`about.privacy.${name}.message`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('about.creditsTitle')}>
        {CREDIT_NAMES.map(name => (
          <ListRow
            key={name}
            title={t(`about.credits.${name}.title`)}
            subtitle={t(`about.credits.${name}.source`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
