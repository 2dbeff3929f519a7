import type { VenueReview } from '../../../domain/checkIn/types';
import { adjustRatingAggregates } from '../../../domain/checkIn/venueRatings';
import { isVenueOwner } from '../../../domain/venues/isVenueOwner';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';

/** Makes the venue's aggregates include the review exactly when it is visible and not an owner's. */
export async function reconcileReview(reviewId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const review = await findDocument<VenueReview>(
      `venueReviews/${reviewId}`,
      transaction,
    );
    const venue =
      review &&
      (await findDocument<Venue>(`venues/${review.venueId}`, transaction));
    if (!review || !venue) {
      return;
    }
    const isInAverage =
      review.status === 'visible' && !isVenueOwner(venue, review.authorId);
    if (isInAverage !== review.isInAverage) {
      transaction.update(firestore.doc(`venueReviews/${reviewId}`), {
        isInAverage,
      });
      transaction.update(
        firestore.doc(`venues/${venue.id}`),
        adjustRatingAggregates(venue, review, isInAverage ? 1 : -1),
      );
    }
  });
}
