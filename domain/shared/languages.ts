/** Each language's name in that language, in the order of the language picker. */
export const LANGUAGE_NAMES = {
  en: 'English',
  pl: 'Polski',
  de: 'Deutsch',
  cs: 'Čeština',
  uk: 'Українська',
  ja: '日本語',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  sk: 'Slovenčina',
  hu: 'Magyar',
  sv: 'Svenska',
  nb: 'Norsk',
  da: 'Dansk',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const FALLBACK_LANGUAGE: Language = 'en';

const NORWEGIAN_CODES = ['nb', 'nn', 'no'];

/** Returns the language of the first supported BCP 47 tag in `languageTags`, or the fallback. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const [code = ''] = languageTag.toLowerCase().split(/[-_]/);
    const language = NORWEGIAN_CODES.includes(code)
      ? 'nb'
      : LANGUAGES.find(candidate => candidate === code);
    if (language) {
      return language;
    }
  }
  return FALLBACK_LANGUAGE;
}
