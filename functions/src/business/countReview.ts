import type { VenueReview } from '../../../domain/checkIn/types';
import { defineActivityTrigger } from './venueDays';

export const countReview = defineActivityTrigger<VenueReview>(
  'venueReviews',
  review =>
    review.isInAverage ? { ratingCount: 1, ratingSum: review.rating } : {},
);
