import type { CoffeeEvent } from '../../domain/events/types';
import type { BarItem, Venue } from '../../domain/venues/types';
import { storeDocument } from './database';
import { buildBarItem, buildEvent, buildTestVenue } from './venueBuilders';

/** Stores a vetted café with a unique name at random coordinates. */
export function createVenue(overrides: Partial<Venue> = {}): Promise<Venue> {
  return storeDocument('venues', buildTestVenue(overrides));
}

/** A trigger then adds the item to the venue's `barSummary`. */
export function createBarItem(
  fields: Parameters<typeof buildBarItem>[0],
): Promise<BarItem> {
  return storeDocument('barItems', buildBarItem(fields));
}

export function createEvent(
  overrides: Partial<CoffeeEvent> = {},
): Promise<CoffeeEvent> {
  return storeDocument('events', buildEvent(overrides));
}
