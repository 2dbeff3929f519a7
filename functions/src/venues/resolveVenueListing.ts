import { listEligibleCities } from '../../../domain/map/cities';
import type { VenueListing } from '../../../domain/venues/schemas';
import { createRefusal } from '../shared/createRefusal';

/** Returns the venue fields for `listing`, with the name and time zone of its city. */
export function resolveVenueListing({ position, ...fields }: VenueListing) {
  const city = listEligibleCities(position).find(
    ({ slug }) => slug === fields.citySlug,
  );
  if (!city) {
    throw createRefusal(
      'invalid-argument',
      'cityTooFar',
      'citySlug must name a city near position',
    );
  }
  return { ...fields, ...position, city: city.name, timeZone: city.timeZone };
}
