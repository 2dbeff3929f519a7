import { randomUUID } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { random } from 'es-toolkit';
import type { CoffeeEvent } from '../../domain/events/types';
import type { Coordinates } from '../../domain/shared/coordinates';
import { getBarItemId } from '../../domain/venues/barItems';
import { buildVenue } from '../../domain/venues/buildVenue';
import type { BarItem, Venue } from '../../domain/venues/types';

/** Tests share the emulators, so each one works in its own part of the world. */
export function pickRandomCoordinates(): Coordinates {
  return { lat: random(-55, 55), lon: random(-170, 170) };
}

export function buildTestVenue(overrides: Partial<Venue> = {}): Venue {
  const suffix = randomUUID().slice(0, 8);
  return buildVenue({
    id: `venue-${suffix}`,
    name: `Corner Café ${suffix}`,
    address: '1 Market Street',
    city: 'Lyon',
    citySlug: 'lyon-fr',
    timeZone: 'Europe/Paris',
    status: 'vetted',
    ...pickRandomCoordinates(),
    ...overrides,
  });
}

export function buildBarItem(
  fields: Pick<BarItem, 'venueId' | 'beanId'> & Partial<BarItem>,
): BarItem {
  const barItem: Omit<BarItem, 'id'> = {
    method: 'espresso',
    sinceAt: Date.now(),
    active: true,
    ...fields,
  };
  return { id: getBarItemId(barItem), ...barItem };
}

export function buildEvent(overrides: Partial<CoffeeEvent> = {}): CoffeeEvent {
  const suffix = randomUUID().slice(0, 8);
  const startsAt = overrides.startsAt ?? Date.now() + millisecondsInDay;
  return {
    id: `event-${suffix}`,
    kind: 'cupping',
    title: `Open cupping ${suffix}`,
    description: '',
    startsAt,
    endsAt: startsAt + 2 * millisecondsInHour,
    venueId: null,
    locationName: 'Market Hall',
    city: 'Lyon',
    timeZone: 'Europe/Paris',
    status: 'scheduled',
    interestedCount: 0,
    ...pickRandomCoordinates(),
    ...overrides,
  };
}
