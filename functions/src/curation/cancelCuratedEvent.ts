import { object } from 'yup';
import type { CoffeeEvent } from '../../../domain/events/types';
import { idSchema } from '../../../domain/shared/fieldSchemas';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { requireDocument, requireUnclaimedVenue } from './preconditions';

/** Cancels a festival without a venue, or an event at an unclaimed venue. */
export const cancelCuratedEvent = defineCallable({
  access: 'curator',
  schema: object({ eventId: idSchema }),
  handleCall: ({ eventId }) =>
    firestore.runTransaction(async transaction => {
      const path = `events/${eventId}`;
      const { venueId } = await requireDocument<CoffeeEvent>(path, transaction);
      if (venueId !== null) {
        await requireUnclaimedVenue(venueId, transaction);
      }
      transaction.update(firestore.doc(path), { status: 'cancelled' });
    }),
});
