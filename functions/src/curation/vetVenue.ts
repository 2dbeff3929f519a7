import { venueVettingSchema } from '../../../domain/curation/schemas';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { resolveVenueListing } from '../venues/resolveVenueListing';
import { notifyOfDecision } from './notifyOfDecision';
import { requireDocument, requireStatus } from './preconditions';

/** Lists a venue with the curator's corrections. It also corrects a listed venue and reopens a closed one. */
export const vetVenue = defineCallable({
  access: 'curator',
  schema: venueVettingSchema,
  handleCall: ({ venueId, expectedStatus, listing }) =>
    firestore.runTransaction(async transaction => {
      const path = `venues/${venueId}`;
      const fields = resolveVenueListing(listing);
      const venue = await requireDocument<Venue>(path, transaction);
      if (venue.status !== 'vetted') {
        requireStatus(venue, expectedStatus);
      }

      if (venue.status === 'submitted' || venue.status === 'rejected') {
        await notifyOfDecision(transaction, {
          kind: 'venueDecision',
          userId: venue.userId,
          eventKey: `${venueId}_vetted`,
          venue: { id: venueId, name: listing.name },
          rejectionReason: null,
        });
      }
      transaction.update(firestore.doc(path), {
        ...fields,
        status: 'vetted',
        rejectionReason: null,
      });
    }),
});
