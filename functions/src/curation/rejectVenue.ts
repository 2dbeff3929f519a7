import { venueRejectionSchema } from '../../../domain/curation/schemas';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { notifyOfDecision } from './notifyOfDecision';
import { requireDocument, requireStatus } from './preconditions';

export const rejectVenue = defineCallable({
  access: 'curator',
  schema: venueRejectionSchema,
  handleCall: ({ venueId, reason }) =>
    firestore.runTransaction(async transaction => {
      const path = `venues/${venueId}`;
      const venue = await requireDocument<Venue>(path, transaction);
      if (venue.status === 'rejected') {
        return;
      }
      requireStatus(venue, 'submitted');

      await notifyOfDecision(transaction, {
        kind: 'venueDecision',
        userId: venue.userId,
        eventKey: `${venueId}_rejected`,
        venue,
        rejectionReason: reason,
      });
      transaction.update(firestore.doc(path), {
        status: 'rejected',
        rejectionReason: reason,
      });
    }),
});
