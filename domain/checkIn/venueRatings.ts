import { mapValues, sum } from 'es-toolkit';
import type { Venue } from '../venues/types';
import { isRatingPublic } from './checkInRules';
import {
  VISIT_HIGHLIGHTS,
  type VenueReview,
  type Visit,
  type VisitHighlight,
} from './types';

export type RatingAggregates = Pick<
  Venue,
  'ratingAvg' | 'ratingCount' | 'ratingDistribution' | 'highlightCounts'
>;

/** Returns the public part of `visit`, or `undefined` when it has no public rating. */
export function buildReview(
  visit: Visit,
  authorName: string,
): VenueReview | undefined {
  if (
    visit.rating === null ||
    visit.ratedAt === null ||
    !isRatingPublic(visit)
  ) {
    return undefined;
  }
  return {
    id: visit.id,
    venueId: visit.venueId,
    authorId: visit.userId,
    authorName,
    rating: visit.rating,
    highlights: visit.highlights,
    comment: visit.comment,
    photoUrl: visit.photoUrl,
    status: 'visible',
    isInAverage: true,
    createdAt: visit.ratedAt,
  };
}

/** Adds `review` to the aggregates for a `delta` of 1, and removes it for -1. */
export function adjustRatingAggregates(
  aggregates: RatingAggregates,
  review: Pick<VenueReview, 'rating' | 'highlights'>,
  delta: 1 | -1,
): RatingAggregates {
  const ratingDistribution = aggregates.ratingDistribution.map(
    (count, index) => (index + 1 === review.rating ? count + delta : count),
  );
  const ratingCount = sum(ratingDistribution);
  const scoreSum = sum(
    ratingDistribution.map((count, index) => count * (index + 1)),
  );
  return {
    ratingDistribution,
    ratingCount,
    ratingAvg: ratingCount === 0 ? 0 : scoreSum / ratingCount,
    highlightCounts: mapValues(
      aggregates.highlightCounts,
      (count, highlight) =>
        review.highlights.includes(highlight) ? count + delta : count,
    ),
  };
}

/** Lists the highlights that at least one review names, most frequent first. */
export function listTopHighlights({
  highlightCounts,
}: RatingAggregates): { highlight: VisitHighlight; count: number }[] {
  return VISIT_HIGHLIGHTS.map(highlight => ({
    highlight,
    count: highlightCounts[highlight],
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}
