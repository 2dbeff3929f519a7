import { xor } from 'es-toolkit';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { reconcileReview } from './reconcileReview';

/** Takes a new owner's earlier reviews out of the average, and puts a former owner's back. */
export const onVenueOwnersChanged = defineTrigger<Venue>(
  'venues',
  async ({ documentId, before, after }) => {
    const changedOwnerIds =
      before && after ? xor(before.ownerIds, after.ownerIds) : [];
    for (const ownerId of changedOwnerIds) {
      const { docs } = await firestore
        .collection('venueReviews')
        .where('venueId', '==', documentId)
        .where('authorId', '==', ownerId)
        .select()
        .get();
      for (const { id } of docs) {
        await reconcileReview(id);
      }
    }
  },
);
