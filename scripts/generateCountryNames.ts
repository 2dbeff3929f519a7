/**
 * Writes the `countries` namespace of every language from the Unicode CLDR
 * (Unicode License v3). Run it after changing `LANGUAGES`:
 * `npx tsx scripts/generateCountryNames.ts`.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, type Language } from '../domain/shared/languages';

const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');
/** Excludes numeric regions and `-alt-` name variants. */
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

interface TerritoriesFile {
  main: Record<
    Language,
    { localeDisplayNames: { territories: Record<string, string> } }
  >;
}

function readCountryNames(language: Language): Record<string, string> {
  const filePath = require.resolve(
    `cldr-localenames-full/main/${language}/territories.json`,
  );
  const file: TerritoriesFile = JSON.parse(readFileSync(filePath, 'utf8'));
  const { territories } = file.main[language].localeDisplayNames;

  return Object.fromEntries(
    Object.entries(territories).filter(([code]) =>
      COUNTRY_CODE_PATTERN.test(code),
    ),
  );
}

for (const language of LANGUAGES) {
  const outputDirectory = path.join(LOCALES_DIRECTORY, language);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    path.join(outputDirectory, 'countries.json'),
    `${JSON.stringify(readCountryNames(language), null, 2)}\n`,
  );
}
