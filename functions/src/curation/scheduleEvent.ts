import type { Transaction } from 'firebase-admin/firestore';
import type {
  CoffeeEvent,
  EventDetails,
  EventLocation,
} from '../../../domain/events/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { findDocument } from '../shared/documents';

/** Creates an event, or updates it and keeps its `interestedCount`. Reads and then writes. */
export async function scheduleEvent(
  transaction: Transaction,
  eventId: string,
  fields: EventDetails & EventLocation,
): Promise<void> {
  const path = `events/${eventId}`;
  const storedEvent = await findDocument<CoffeeEvent>(path, transaction);
  if (storedEvent && storedEvent.venueId !== fields.venueId) {
    throw createRefusal(
      'permission-denied',
      'forbidden',
      `event ${eventId} has another venueId`,
    );
  }

  transaction.set(
    firestore.doc(path),
    encodeDocument({
      ...fields,
      status: 'scheduled',
      interestedCount: storedEvent?.interestedCount ?? 0,
    }),
  );
}
