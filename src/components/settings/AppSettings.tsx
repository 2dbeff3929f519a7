import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../../domain/shared/languages';
import { useLanguage } from '../../hooks/i18n/useLanguage';
import { useSettings } from '../../hooks/settings/useSettings';
import { LanguageGrid } from '../auth/LanguageGrid';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { Sheet } from '../ui/Sheet';

const APPEARANCE_OPTIONS = [
  { value: 'system', icon: SunMoon },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function AppSettings() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const activeLanguage = useLanguage();
  const { settings, updateSettings } = useSettings();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ListGroup title={t('groups.app')}>
        <ListRow
          icon={Languages}
          title={t('language')}
          value={LANGUAGE_NAMES[activeLanguage]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={SunMoon}
          title={t('appearance.title')}
          value={t(`appearance.${settings.appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <ListRow
          icon={Info}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <Sheet
        isOpen={openSheet === 'language'}
        onClose={closeSheet}
        title={t('language')}
      >
        <LanguageGrid
          value={activeLanguage}
          onChange={language => {
            updateSettings({ language });
            closeSheet();
          }}
        />
      </Sheet>
      <OptionSheet
        isOpen={openSheet === 'appearance'}
        onClose={closeSheet}
        title={t('appearance.title')}
        options={APPEARANCE_OPTIONS.map(option => ({
          ...option,
          label: t(`appearance.${option.value}`),
        }))}
        value={settings.appearance}
        onSelect={appearance => updateSettings({ appearance })}
      />
    </>
  );
}
