import { getPortableTimeZone } from '../shared/timeZones';
import type { City } from './types';

/** One language's names by city slug. Omits a name that equals the bundled one. */
export type CityNames = Record<string, string>;

/** A city, or a document that names one. An event stores a time zone instead of a slug. */
export type CityReference =
  | Pick<City, 'slug' | 'name'>
  | { city: string; citySlug: string }
  | { city: string; timeZone: string };

function findTranslatedCitySlug(
  name: string,
  timeZone: string,
): string | undefined {
  const slugsByTimeZone: Record<
    string,
    Record<string, string>
  > = require('./citySlugs.generated.json');
  return slugsByTimeZone[getPortableTimeZone(timeZone)]?.[name];
}

/** Returns the name in `cityNames`, or the stored name of a city that has none there. */
export function getCityName(
  reference: CityReference,
  cityNames: CityNames,
): string {
  if (!('city' in reference)) {
    return cityNames[reference.slug] ?? reference.name;
  }
  const slug =
    'citySlug' in reference
      ? reference.citySlug
      : findTranslatedCitySlug(reference.city, reference.timeZone);
  return (slug && cityNames[slug]) || reference.city;
}
