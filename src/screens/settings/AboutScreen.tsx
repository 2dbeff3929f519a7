import Bug from 'lucide-react-native/icons/bug';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Logo } from '../../components/artwork/Logo';
import { AppText } from '../../components/ui/AppText';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Stack } from '../../components/ui/Stack';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { version } from '../../../app.json';

const PRIVACY_TOPICS = [
  { name: 'private', icon: Lock },
  { name: 'public', icon: Eye },
  { name: 'location', icon: MapPin },
  { name: 'crashes', icon: Bug },
] as const;
const CREDIT_NAMES = ['cities', 'countries', 'fonts', 'icons'] as const;

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'app']);
  const { supportEmail } = useServices();
  const contact = useAction(() => Linking.openURL(`mailto:${supportEmail}`));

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
        <ListRow
          icon={Mail}
          title={t('about.contact')}
          subtitle={supportEmail}
          onPress={contact.run}
        />
      </ListGroup>
      <ListGroup title={t('about.privacyTitle')}>
        {PRIVACY_TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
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
