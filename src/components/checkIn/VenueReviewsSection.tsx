import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VenueReview } from '../../../domain/checkIn/types';
import type { Venue } from '../../../domain/venues/types';
import { useVenueReviews } from '../../hooks/checkIn/useVenueReviews';
import { ResourceView } from '../shell/ResourceView';
import { ListSkeleton } from '../ui/ListSkeleton';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { NoReviewsState } from './NoReviewsState';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { ReviewSafetySheet } from './ReviewSafetySheet';

const PREVIEW_REVIEW_COUNT = 2;
const PREVIEW_LINE_COUNT = 5;

export function VenueReviewsSection({ venue }: { venue: Venue }) {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigation();
  const reviews = useVenueReviews(venue.id);
  const [reportedReview, setReportedReview] = useState<VenueReview | null>(
    null,
  );

  if (venue.ratingCount === 0) {
    return (
      <Stack gap="sm">
        <SectionHeader title={t('reviews.title')} />
        <NoReviewsState venueId={venue.id} isCompact />
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      <SectionHeader
        title={t('reviews.title')}
        action={{
          label: t('reviews.all', { reviewCount: venue.ratingCount }),
          onPress: () =>
            navigation.navigate('VenueReviews', { venueId: venue.id }),
        }}
      />
      <RatingSummary aggregates={venue} />
      <ResourceView
        resource={reviews}
        skeleton={<ListSkeleton rowCount={PREVIEW_REVIEW_COUNT} />}
        isCompact
      >
        {items =>
          items
            .slice(0, PREVIEW_REVIEW_COUNT)
            .map(review => (
              <ReviewCard
                key={review.id}
                review={review}
                maxCommentLineCount={PREVIEW_LINE_COUNT}
                onReport={setReportedReview}
              />
            ))
        }
      </ResourceView>
      <ReviewSafetySheet
        review={reportedReview}
        onClose={() => setReportedReview(null)}
      />
    </Stack>
  );
}
