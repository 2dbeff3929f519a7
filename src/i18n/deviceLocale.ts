import { getLocales } from 'react-native-localize';
import { selectLanguage, type Language } from '../../domain/shared/languages';

export function getDeviceLanguage(): Language {
  return selectLanguage(getLocales().map(locale => locale.languageTag));
}

/** Adds the device's region when the device uses `language`, so `en-GB` and `en-US` format differently. */
export function getLocaleTag(language: Language): string {
  const locale = getLocales().find(
    ({ languageCode }) => languageCode === language,
  );
  return locale?.languageTag ?? language;
}
