import type { Locale } from 'date-fns/locale';
import type { Language } from '../../domain/shared/languages';
import { getLocaleTag } from './deviceLocale';

const DATE_LOCALE_LOADERS: Record<Language, () => Locale> = {
  en: () =>
    getLocaleTag('en') === 'en-US'
      ? require('date-fns/locale/en-US').enUS
      : require('date-fns/locale/en-GB').enGB,
  pl: () => require('date-fns/locale/pl').pl,
  de: () => require('date-fns/locale/de').de,
  cs: () => require('date-fns/locale/cs').cs,
  uk: () => require('date-fns/locale/uk').uk,
  ja: () => require('date-fns/locale/ja').ja,
  fr: () => require('date-fns/locale/fr').fr,
  es: () => require('date-fns/locale/es').es,
  it: () => require('date-fns/locale/it').it,
  pt: () => require('date-fns/locale/pt').pt,
  nl: () => require('date-fns/locale/nl').nl,
  sk: () => require('date-fns/locale/sk').sk,
  hu: () => require('date-fns/locale/hu').hu,
  sv: () => require('date-fns/locale/sv').sv,
  nb: () => require('date-fns/locale/nb').nb,
  da: () => require('date-fns/locale/da').da,
};

export function getDateLocale(language: Language): Locale {
  return DATE_LOCALE_LOADERS[language]();
}
