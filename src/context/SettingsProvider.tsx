import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { getI18n } from '../i18n/getI18n';
import { useAppSelector } from '../store/hooks';
import { selectActiveLanguage } from '../store/settings/selectActiveLanguage';
import { selectSettings } from '../store/settings/settingsSlice';
import { ThemeProvider } from '../theme/ThemeProvider';

/** Applies the language and appearance settings. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const language = useAppSelector(selectActiveLanguage);
  const { appearance } = useAppSelector(selectSettings);
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <ThemeProvider appearance={appearance} useSystemFont={language === 'ja'}>
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
