import type { CityNames } from '../../domain/map/cityNames';
import type { Language } from '../../domain/shared/languages';

/** Outside the i18next resources, because each language has its own set of keys. */
export const CITY_NAME_LOADERS: Record<Language, () => CityNames> = {
  en: () => require('./cityNames/en.generated.json'),
  pl: () => require('./cityNames/pl.generated.json'),
  de: () => require('./cityNames/de.generated.json'),
  cs: () => require('./cityNames/cs.generated.json'),
  uk: () => require('./cityNames/uk.generated.json'),
  ja: () => require('./cityNames/ja.generated.json'),
  fr: () => require('./cityNames/fr.generated.json'),
  es: () => require('./cityNames/es.generated.json'),
  it: () => require('./cityNames/it.generated.json'),
  pt: () => require('./cityNames/pt.generated.json'),
  nl: () => require('./cityNames/nl.generated.json'),
  sk: () => require('./cityNames/sk.generated.json'),
  hu: () => require('./cityNames/hu.generated.json'),
  sv: () => require('./cityNames/sv.generated.json'),
  nb: () => require('./cityNames/nb.generated.json'),
  da: () => require('./cityNames/da.generated.json'),
};
