import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Logo } from '../../components/artwork/Logo';
import { Storefront } from '../../components/artwork/Storefront';
import { LanguageGrid } from '../../components/auth/LanguageGrid';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useLanguage } from '../../hooks/i18n/useLanguage';
import { useSettings } from '../../hooks/settings/useSettings';

/** Selects the green façade with the striped awning. */
const STOREFRONT_SEED = 'welcome-6';
const STOREFRONT_ATTRIBUTES = { work: false, dog: true, outdoor: true };
const HERO_HEIGHT_RATIO = 0.38;
/** Nearer to a square, `Storefront` crops to the building and its roof meets the status bar. */
const MIN_HERO_ASPECT_RATIO = 1.2;

export function WelcomeScreen() {
  const { t } = useTranslation(['auth', 'app', 'common', 'settings']);
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const { updateSettings } = useSettings();
  const activeLanguage = useLanguage();

  return (
    <Screen
      hero={
        <Storefront
          venueId={STOREFRONT_SEED}
          kind="cafe"
          attributes={STOREFRONT_ATTRIBUTES}
          width={width}
          height={Math.min(
            height * HERO_HEIGHT_RATIO,
            width / MIN_HERO_ASPECT_RATIO,
          )}
        />
      }
      footer={
        <Button
          label={t('common:continue')}
          onPress={() => navigation.navigate('LocationIntro')}
        />
      }
    >
      <Row>
        <Logo size={40} />
        <AppText role="heading" variant="headlineLarge">
          {t('app:name')}
        </AppText>
      </Row>
      <AppText variant="bodyLarge" isMuted>
        {t('app:tagline')}
      </AppText>
      <AppText variant="overline" isMuted>
        {t('settings:language')}
      </AppText>
      <LanguageGrid
        value={activeLanguage}
        onChange={language => updateSettings({ language })}
      />
    </Screen>
  );
}
