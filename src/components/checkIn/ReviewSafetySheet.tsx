import type { VenueReview } from '../../../domain/checkIn/types';
import { ContentSafetySheet } from '../threads/ContentSafetySheet';

interface ReviewSafetySheetProps {
  /** The sheet is closed while this is null. */
  review: VenueReview | null;
  onClose: () => void;
}

export function ReviewSafetySheet({ review, onClose }: ReviewSafetySheetProps) {
  return (
    <ContentSafetySheet
      content={
        review && {
          contentKind: 'review',
          contentId: review.id,
          authorId: review.authorId,
          authorName: review.authorName,
        }
      }
      onClose={onClose}
    />
  );
}
