import type { CoffeeEvent } from '../../domain/events/types';
import type { Venue } from '../../domain/venues/types';
import { onEventWritten } from '../../functions/src/events/onEventWritten';
import { firestore } from '../../functions/src/shared/admin';
import { onVenueWritten } from '../../functions/src/venues/onVenueWritten';
import { storeDocument } from './database';
import { runTrigger } from './functions';
import { buildEvent, buildTestVenue } from './venueBuilders';

/** These factories run the map's triggers in this process, so derived data exists when they resolve. */

/** Writes to `path` with `writeDocument`, delivers the change to `trigger`, and returns the change. */
export async function writeAndTrigger(trigger, path: string, writeDocument) {
  const reference = firestore.doc(path);
  const before = await reference.get();
  await writeDocument(reference);
  const change = { before, after: await reference.get() };
  await runTrigger(trigger, change);
  return change;
}

async function storeAndTrigger<Document extends { id: string }>(
  trigger,
  collection: string,
  document: Document,
): Promise<Document> {
  await writeAndTrigger(trigger, `${collection}/${document.id}`, () =>
    storeDocument(collection, document),
  );
  return document;
}

export function createMapVenue(overrides: Partial<Venue> = {}): Promise<Venue> {
  return storeAndTrigger(onVenueWritten, 'venues', buildTestVenue(overrides));
}

export function createMapEvent(
  overrides: Partial<CoffeeEvent> = {},
): Promise<CoffeeEvent> {
  return storeAndTrigger(onEventWritten, 'events', buildEvent(overrides));
}
