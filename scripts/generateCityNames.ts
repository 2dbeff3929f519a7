/**
 * Writes every language's city names from the Unicode CLDR's exemplar cities
 * (Unicode License v3) and the model-written `additionalCityNames.json`.
 * Run it after changing that table, the city list or `LANGUAGES`:
 * `npx tsx scripts/generateCityNames.ts`.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { findCity, listCities } from '../domain/map/cities';
import type { CityNames } from '../domain/map/cityNames';
import { computeNameKey } from '../domain/map/nameKeys';
import type { City } from '../domain/map/types';
import { LANGUAGES, type Language } from '../domain/shared/languages';
import additionalCityNames from './additionalCityNames.json';

const NAMES_DIRECTORY = 'src/i18n/cityNames';
const SLUGS_PATH = 'domain/map/citySlugs.generated.json';
const MAX_OUTPUT_BYTES = 120000;
/** Soft hyphens, and a qualifier as in `Tripoli (Libye)`. */
const ANNOTATION_PATTERN = /\u00ad| \(.*\)$/g;
/** Its exemplar is a town in English, but an island in other languages. */
const EXCLUDED_TIME_ZONE = 'America/Miquelon';
const ADDITIONAL_NAMES: Record<
  string,
  Partial<Record<Language, string>>
> = additionalCityNames;

/** Returns a lookup of a time zone's exemplar city in `language`. */
function readExemplarCities(
  language: Language,
): (timeZone: string) => string | undefined {
  const filePath = require.resolve(
    `cldr-dates-full/main/${language}/timeZoneNames.json`,
  );
  const { main } = JSON.parse(readFileSync(filePath, 'utf8'));
  const { zone } = main[language].dates.timeZoneNames;
  return timeZone =>
    get(zone, [...timeZone.split('/'), 'exemplarCity'])?.replace(
      ANNOTATION_PATTERN,
      '',
    );
}

/** Returns, for each time zone, its largest city with the exemplar city's English name. */
function listExemplarCities(): City[] {
  const findEnglishName = readExemplarCities('en');
  const citiesByTimeZone = groupBy(
    listCities().filter(city => city.timeZone !== EXCLUDED_TIME_ZONE),
    city => city.timeZone,
  );
  return Object.entries(citiesByTimeZone).flatMap(([timeZone, cities]) => {
    // CLDR omits a name that equals the last segment of the time zone id.
    const key = computeNameKey(
      findEnglishName(timeZone) ?? timeZone.replace(/.*\//, ''),
    );
    return cities.find(city => computeNameKey(city.name) === key) ?? [];
  });
}

function buildCityNames(language: Language, exemplarCities: City[]): CityNames {
  const findExemplarName = readExemplarCities(language);
  return Object.fromEntries(
    listCities().flatMap(city => {
      const name = exemplarCities.includes(city)
        ? findExemplarName(city.timeZone)
        : ADDITIONAL_NAMES[city.slug]?.[language];
      return name && name !== city.name ? [[city.slug, name]] : [];
    }),
  );
}

function indexSlugsByTimeZone(cities: City[]) {
  return mapValues(
    groupBy(cities, city => city.timeZone),
    zoneCities =>
      Object.fromEntries(zoneCities.map(city => [city.name, city.slug])),
  );
}

function generateCityNames(): void {
  const unknownSlug = Object.keys(ADDITIONAL_NAMES).find(
    slug => !findCity(slug),
  );
  if (unknownSlug) {
    throw new RangeError(
      `slug ${unknownSlug} in additionalCityNames.json is not in the city list`,
    );
  }

  const exemplarCities = listExemplarCities();
  const nameFiles = LANGUAGES.map(language => ({
    path: `${NAMES_DIRECTORY}/${language}.generated.json`,
    data: buildCityNames(language, exemplarCities),
  }));
  const translatedCities = listCities().filter(city =>
    nameFiles.some(({ data }) => city.slug in data),
  );
  const outputFiles = [
    ...nameFiles,
    { path: SLUGS_PATH, data: indexSlugsByTimeZone(translatedCities) },
  ].map(({ path, data }) => ({
    path,
    text: `${JSON.stringify(data, null, 1)}\n`,
  }));

  const byteCount = sumBy(outputFiles, ({ text }) => Buffer.byteLength(text));
  if (byteCount > MAX_OUTPUT_BYTES) {
    throw new RangeError(
      `the output has ${byteCount} bytes; the limit is ${MAX_OUTPUT_BYTES}`,
    );
  }
  mkdirSync(NAMES_DIRECTORY, { recursive: true });
  for (const { path, text } of outputFiles) {
    writeFileSync(path, text);
  }
  console.log(
    `Wrote the names of ${translatedCities.length} cities (${byteCount} bytes)`,
  );
}

generateCityNames();
