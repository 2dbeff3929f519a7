import { once, uniq } from 'es-toolkit';
import { computeDistanceMeters, type Coordinates } from '../shared/coordinates';
import { computeNameKey } from './nameKeys';
import { sortByDistance } from './sortByDistance';
import type { City } from './types';
import { containsPoint, createViewport } from './viewport';

/** A venue takes its time zone and its passport stamp from its city, so the city must be close. */
const MAX_CITY_DISTANCE_METERS = 150000;
/** GeoNames lists some districts as cities, so within this radius size ranks before distance. */
const METROPOLITAN_RADIUS_METERS = 15000;

interface IndexedCity extends City {
  /** The key of each of the city's names, between spaces. */
  nameKeys: string;
}

/** Parses the bundled list on first use, which keeps it out of start-up. Largest cities come first. */
const loadCities = once((): IndexedCity[] => {
  const {
    timeZones,
    rows,
  }: typeof import('./cities.generated.json') = require('./cities.generated.json');
  return rows.map(row => {
    const [
      slug = '',
      name = '',
      countryCode = '',
      lat,
      lon,
      timeZoneIndex,
      nameKeys,
    ] = row.split('|');
    return {
      slug,
      name,
      countryCode,
      lat: Number(lat),
      lon: Number(lon),
      timeZone: timeZones[Number(timeZoneIndex)] ?? '',
      nameKeys: ` ${nameKeys} `,
    };
  });
});

export function findCity(citySlug: string): City | undefined {
  return loadCities().find(city => city.slug === citySlug);
}

/** Ranks a whole name first, then the start of the displayed name, the start of any name, and any part. */
export function searchCities(searchText: string): City[] {
  const searchKey = computeNameKey(searchText);
  if (searchKey === '') {
    return [];
  }
  const matches = loadCities().filter(city =>
    city.nameKeys.includes(searchKey),
  );
  return uniq([
    ...matches.filter(city => city.nameKeys.includes(` ${searchKey} `)),
    ...matches.filter(city => city.nameKeys.startsWith(` ${searchKey}`)),
    ...matches.filter(city => city.nameKeys.includes(` ${searchKey}`)),
    ...matches,
  ]);
}

function listCitiesWithin(position: Coordinates, radiusMeters: number): City[] {
  const bounds = createViewport(position, 2 * radiusMeters);
  return loadCities().filter(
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
    : sortByDistance(loadCities(), position).slice(0, 1);
}
