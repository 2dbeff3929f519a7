import { range } from 'es-toolkit';
import { buildVenue } from '../../../domain/venues/buildVenue';
import type {
  OpeningInterval,
  Venue,
  VenueAttribute,
} from '../../../domain/venues/types';

type SeedVenueFields = Pick<Venue, 'id' | 'name' | 'address' | 'lat' | 'lon'> &
  Partial<Omit<Venue, 'attributes'>> & { attributes?: VenueAttribute[] };

function repeatInterval(
  firstWeekday: number,
  lastWeekday: number,
  opensAt: string,
  closesAt: string,
): OpeningInterval[] {
  return range(firstWeekday, lastWeekday + 1).map(weekday => ({
    weekday,
    opensAt,
    closesAt,
  }));
}

export const HOURS = {
  daytime: [
    ...repeatInterval(1, 5, '08:00', '18:00'),
    ...repeatInterval(6, 7, '09:00', '18:00'),
  ],
  extended: repeatInterval(1, 7, '07:00', '21:00'),
  closedSunday: [
    ...repeatInterval(1, 5, '08:30', '17:00'),
    ...repeatInterval(6, 6, '10:00', '16:00'),
  ],
  split: [
    ...repeatInterval(2, 7, '08:00', '12:30'),
    ...repeatInterval(2, 7, '14:00', '19:00'),
  ],
  lateWeekend: [
    ...repeatInterval(1, 4, '07:30', '22:00'),
    ...repeatInterval(5, 6, '08:00', '02:00'),
    ...repeatInterval(7, 7, '09:00', '18:00'),
  ],
  nonstop: repeatInterval(1, 7, '00:00', '00:00'),
};

export function defineCityVenues(
  city: Pick<Venue, 'city' | 'citySlug' | 'timeZone'>,
  venues: SeedVenueFields[],
): Venue[] {
  return venues.map(({ attributes = [], ...fields }) =>
    buildVenue({
      ...city,
      status: 'vetted',
      openingHours: HOURS.daytime,
      brewMethods: ['espresso', 'v60', 'batchBrew'],
      attributes: {
        work: attributes.includes('work'),
        dog: attributes.includes('dog'),
        outdoor: attributes.includes('outdoor'),
      },
      ...fields,
    }),
  );
}
