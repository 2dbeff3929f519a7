import type { VenueReview } from '../../../domain/checkIn/types';
import { defineTrigger } from '../shared/defineTrigger';
import { reconcileReview } from './reconcileReview';

export const onReviewModerated = defineTrigger<VenueReview>(
  'venueReviews',
  async ({ documentId, before, after }) => {
    if (before && after && before.status !== after.status) {
      await reconcileReview(documentId);
    }
  },
);
