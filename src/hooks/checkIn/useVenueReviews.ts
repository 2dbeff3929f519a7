import { useMemo } from 'react';
import type { VenueReview } from '../../../domain/checkIn/types';
import { fetchVenueReviews } from '../../api/checkIn';
import { useGetVenueReviewsQuery } from '../../store/checkIn/checkInApi';
import { usePagedRead, type PagedResource } from '../data/usePagedRead';
import { useServerCall } from '../data/useServerCall';
import { useStoredRead } from '../data/useStoredRead';
import { useBlockedUsers } from '../threads/useBlockedUsers';

/** Returns a venue's reviews, newest first, without those of blocked authors. */
export function useVenueReviews(venueId: string): PagedResource<VenueReview> {
  const { blockedUserIds } = useBlockedUsers();
  const fetchReviews = useServerCall(fetchVenueReviews);
  const reviews = usePagedRead(
    useStoredRead(useGetVenueReviewsQuery(venueId)),
    lastReview => fetchReviews(venueId, lastReview),
  );

  // FlashList calls onEndReached again for each new data array, so its identity must be stable.
  const data = useMemo(
    () =>
      reviews.data?.filter(
        ({ authorId }) => authorId === null || !blockedUserIds.has(authorId),
      ),
    [reviews.data, blockedUserIds],
  );

  return { ...reviews, data };
}
