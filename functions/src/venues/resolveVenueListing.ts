import { listEligibleCities } from '../../../domain/map/cities';
import type { City } from '../../../domain/map/types';
import type { Coordinates } from '../../../domain/shared/coordinates';
import type { VenueListing } from '../../../domain/venues/schemas';
import { createRefusal } from '../shared/createRefusal';

/** Throws a refusal with the reason `cityTooFar` unless `citySlug` names a city near `position`. */
export function requireEligibleCity(
  citySlug: string,
  position: Coordinates,
): City {
  const city = listEligibleCities(position).find(
    ({ slug }) => slug === citySlug,
  );
  if (!city) {
    throw createRefusal(
      'invalid-argument',
      'cityTooFar',
      'citySlug must name a city near position',
    );
  }
  return city;
}

/** Returns the venue fields for `listing`, with the name and time zone of its city. */
export function resolveVenueListing({ position, ...fields }: VenueListing) {
  const city = requireEligibleCity(fields.citySlug, position);
  return { ...fields, ...position, city: city.name, timeZone: city.timeZone };
}
