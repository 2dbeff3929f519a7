import { getEventLocation } from '../../../domain/events/schemas';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';

const MAX_UPDATED_EVENT_COUNT = 400;

/** Copies a vetted venue's location to its remaining events, and cancels those of any other venue. */
export async function updateVenueEvents(venueId: string): Promise<void> {
  const remainingEvents = firestore
    .collection('events')
    .where('venueId', '==', venueId)
    .where('endsAt', '>', new Date())
    .limit(MAX_UPDATED_EVENT_COUNT);
  await firestore.runTransaction(async transaction => {
    const venue = await findDocument<Venue>(`venues/${venueId}`, transaction);
    const { docs } = await transaction.get(remainingEvents);
    const fields =
      venue?.status === 'vetted'
        ? getEventLocation(venue)
        : { status: 'cancelled' };
    for (const { ref } of docs) {
      transaction.update(ref, { ...fields });
    }
  });
}
