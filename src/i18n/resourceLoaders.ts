import type { ResourceLanguage } from 'i18next';
import type { Language } from '../../domain/shared/languages';

/** `require` defers each language's evaluation until it is used. */
export const RESOURCE_LOADERS: Record<Language, () => ResourceLanguage> = {
  en: () => require('./locales/en/resources').resources,
  pl: () => require('./locales/pl/resources').resources,
  de: () => require('./locales/de/resources').resources,
  cs: () => require('./locales/cs/resources').resources,
  uk: () => require('./locales/uk/resources').resources,
  ja: () => require('./locales/ja/resources').resources,
  fr: () => require('./locales/fr/resources').resources,
  es: () => require('./locales/es/resources').resources,
  it: () => require('./locales/it/resources').resources,
  pt: () => require('./locales/pt/resources').resources,
  nl: () => require('./locales/nl/resources').resources,
  sk: () => require('./locales/sk/resources').resources,
  hu: () => require('./locales/hu/resources').resources,
  sv: () => require('./locales/sv/resources').resources,
  nb: () => require('./locales/nb/resources').resources,
  da: () => require('./locales/da/resources').resources,
};
