import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../../domain/shared/languages';
import { useLanguage } from '../../hooks/i18n/useLanguage';
import { useSettings } from '../../hooks/settings/useSettings';
import { LanguageGrid } from '../auth/LanguageGrid';
import { ListGroup } from '../ui/ListGroup';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { AppearancePicker } from './AppearancePicker';

export function AppSettings() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const activeLanguage = useLanguage();
  const { settings, updateSettings } = useSettings();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <ListGroup title={t('appearance.title')}>
        <AppearancePicker
          value={settings.appearance}
          onChange={appearance => updateSettings({ appearance })}
        />
      </ListGroup>
      <ListGroup title={t('groups.app')}>
        <MenuRow
          icon={Languages}
          tone="tertiary"
          title={t('language')}
          value={LANGUAGE_NAMES[activeLanguage]}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <MenuRow
          icon={Info}
          tone="primary"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <Sheet
        isOpen={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
        title={t('language')}
      >
        <LanguageGrid
          value={activeLanguage}
          onChange={language => {
            updateSettings({ language });
            setIsChoosingLanguage(false);
          }}
        />
      </Sheet>
    </>
  );
}
