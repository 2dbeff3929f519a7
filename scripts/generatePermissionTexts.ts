/** Writes the iOS string catalog of permission prompts from each language's `permissions.json`. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { mapValues } from 'es-toolkit';
import { LANGUAGES } from '../domain/shared/languages';
import englishTexts from '../src/i18n/locales/en/permissions.json';

const CATALOG_PATH = 'ios/Peaberry/InfoPlist.xcstrings';

function getTextsPath(language: string): string {
  return `src/i18n/locales/${language}/permissions.json`;
}

const translatedLanguages = LANGUAGES.filter(language =>
  existsSync(getTextsPath(language)),
);
const textsByLanguage: Record<string, typeof englishTexts> = Object.fromEntries(
  translatedLanguages.map(language => [
    language,
    JSON.parse(readFileSync(getTextsPath(language), 'utf8')),
  ]),
);

const strings = mapValues(englishTexts, (_text, key) => ({
  extractionState: 'manual',
  localizations: mapValues(textsByLanguage, texts => ({
    stringUnit: { state: 'translated', value: texts[key] },
  })),
}));

writeFileSync(
  CATALOG_PATH,
  `${JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2)}\n`,
);
