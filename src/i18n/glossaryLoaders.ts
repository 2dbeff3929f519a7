import type { GlossaryText } from '../../domain/glossary/types';
import type { Language } from '../../domain/shared/languages';

/** The articles are outside the i18next resources, so start-up does not evaluate them. */
export const GLOSSARY_LOADERS: Record<
  Language,
  () => Record<string, GlossaryText>
> = {
  en: () => require('./locales/en/glossaryEntries.json'),
  pl: () => require('./locales/pl/glossaryEntries.json'),
  de: () => require('./locales/de/glossaryEntries.json'),
  cs: () => require('./locales/cs/glossaryEntries.json'),
  uk: () => require('./locales/uk/glossaryEntries.json'),
  ja: () => require('./locales/ja/glossaryEntries.json'),
  fr: () => require('./locales/fr/glossaryEntries.json'),
  es: () => require('./locales/es/glossaryEntries.json'),
  it: () => require('./locales/it/glossaryEntries.json'),
  pt: () => require('./locales/pt/glossaryEntries.json'),
  nl: () => require('./locales/nl/glossaryEntries.json'),
  sk: () => require('./locales/sk/glossaryEntries.json'),
  hu: () => require('./locales/hu/glossaryEntries.json'),
  sv: () => require('./locales/sv/glossaryEntries.json'),
  nb: () => require('./locales/nb/glossaryEntries.json'),
  da: () => require('./locales/da/glossaryEntries.json'),
};
