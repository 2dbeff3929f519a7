import { memoize, once, uniq } from 'es-toolkit';
import { computeDistanceMeters, type Coordinates } from '../shared/coordinates';
import { sortByDistance } from '../shared/sortByDistance';
import type { CityNames } from './cityNames';
import { computeNameKey } from './nameKeys';
import type { City } from './types';
import { containsPoint, createViewport } from './viewport';

/** A venue takes its time zone and its passport stamp from its city, so the city must be close. */
const MAX_CITY_DISTANCE_METERS = 150000;
/** GeoNames lists some districts as cities, so within this radius size ranks before distance. */
const METROPOLITAN_RADIUS_METERS = 15000;
const MAX_SEARCH_RESULT_COUNT = 100;

/**
 * Loads the bundled list on first use, which keeps it out of start-up. Largest cities come first.
 * A row is `slug|name|countryCode|lat|lon|timeZoneIndex| key key `, with the key of `name` first.
 */
const loadCityList = once((): typeof import('./cities.generated.json') =>
  require('./cities.generated.json'),
);

function getRowSlug(row: string): string {
  return row.slice(0, row.indexOf('|'));
}

const parseRow = memoize(
  (row: string): City => {
    const [slug = '', name = '', countryCode = '', lat, lon, timeZoneIndex] =
      row.split('|');
    const timeZone = loadCityList().timeZones[Number(timeZoneIndex)] ?? '';
    return {
      slug,
      name,
      countryCode,
      lat: Number(lat),
      lon: Number(lon),
      timeZone,
    };
  },
  { getCacheKey: getRowSlug },
);

export const listCities = once(() => loadCityList().rows.map(parseRow));

/** Returns the rows with the key of each name in `cityNames` inserted as the first key. */
const listSearchRows = memoize((cityNames: CityNames): string[] =>
  loadCityList().rows.map(row => {
    const name = cityNames[getRowSlug(row)];
    return name ? row.replace('| ', `| ${computeNameKey(name)} `) : row;
  }),
);

function filterRowsByKeys(rows: string[], text: string): string[] {
  return rows.filter(row => row.includes(text, row.lastIndexOf('|')));
}

export function findCity(citySlug: string): City | undefined {
  const prefix = `${citySlug}|`;
  const row = loadCityList().rows.find(candidate =>
    candidate.startsWith(prefix),
  );
  return row === undefined ? undefined : parseRow(row);
}

/** Ranks a whole name first, then the start of the displayed name, the start of any name, and any part. */
export function searchCities(searchText: string, cityNames: CityNames): City[] {
  const key = computeNameKey(searchText);
  if (key === '') {
    return [];
  }
  const rows = filterRowsByKeys(listSearchRows(cityNames), key);
  const rankedRows = [` ${key} `, `| ${key}`, ` ${key}`].flatMap(text =>
    filterRowsByKeys(rows, text),
  );
  return uniq(rankedRows.concat(rows.slice(0, MAX_SEARCH_RESULT_COUNT)))
    .slice(0, MAX_SEARCH_RESULT_COUNT)
    .map(parseRow);
}

function listCitiesWithin(position: Coordinates, radiusMeters: number): City[] {
  const bounds = createViewport(position, 2 * radiusMeters);
  return listCities().filter(
    city =>
      containsPoint(bounds, city) &&
      computeDistanceMeters(position, city) <= radiusMeters,
  );
}

/**
 * Returns the cities that a venue at `position` may belong to, from the most likely.
 * Far from every city, that is the nearest one alone.
 */
export function listEligibleCities(position: Coordinates): City[] {
  const cities = uniq([
    ...listCitiesWithin(position, METROPOLITAN_RADIUS_METERS),
    ...sortByDistance(
      listCitiesWithin(position, MAX_CITY_DISTANCE_METERS),
      position,
    ),
  ]);
  return cities.length > 0
    ? cities
    : sortByDistance(listCities(), position).slice(0, 1);
}
