import { object } from 'yup';
import { idSchema } from '../../../domain/shared/fieldSchemas';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { requireDocument, requireListedVenue } from './preconditions';

/** Takes a venue off the map. Its trigger cancels the remaining events. */
export const closeVenue = defineCallable({
  access: 'curator',
  schema: object({ venueId: idSchema }),
  handleCall: ({ venueId }) =>
    firestore.runTransaction(async transaction => {
      const path = `venues/${venueId}`;
      const venue = await requireDocument<Venue>(path, transaction);
      if (venue.status !== 'closed') {
        requireListedVenue(venue);
        transaction.update(firestore.doc(path), { status: 'closed' });
      }
    }),
});
