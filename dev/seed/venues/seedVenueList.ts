import type { Venue } from '../../../domain/venues/types';
import { BERLIN_VENUES } from './berlinVenues';
import { LISBON_VENUES } from './lisbonVenues';
import { PRAGUE_VENUES } from './pragueVenues';
import { TOKYO_VENUES } from './tokyoVenues';
import { VIENNA_VENUES } from './viennaVenues';
import { WARSAW_VENUES } from './warsawVenues';

/** Fictional venues in real cities. Only `copper-kettle` is not vetted. */
export const SEED_VENUES: Venue[] = [
  ...PRAGUE_VENUES,
  ...BERLIN_VENUES,
  ...WARSAW_VENUES,
  ...LISBON_VENUES,
  ...TOKYO_VENUES,
  ...VIENNA_VENUES,
];

export function getSeedVenue(venueId: string): Venue {
  const venue = SEED_VENUES.find(({ id }) => id === venueId);
  if (!venue) {
    throw new RangeError(`venueId ${venueId} is not in SEED_VENUES`);
  }
  return venue;
}
