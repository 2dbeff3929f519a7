import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VenueReview } from '../../../domain/checkIn/types';
import { NoReviewsState } from '../../components/checkIn/NoReviewsState';
import { RatingSummary } from '../../components/checkIn/RatingSummary';
import { ReviewCard } from '../../components/checkIn/ReviewCard';
import { ReviewSafetySheet } from '../../components/checkIn/ReviewSafetySheet';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { PagedListFooter } from '../../components/shell/PagedListFooter';
import { ResourceView } from '../../components/shell/ResourceView';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { PullToRefresh } from '../../components/ui/PullToRefresh';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Stack } from '../../components/ui/Stack';
import { useScreenContentInsets } from '../../components/ui/useScreenContentInsets';
import { VirtualList } from '../../components/ui/VirtualList';
import { useVenueReviews } from '../../hooks/checkIn/useVenueReviews';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useVenue } from '../../hooks/venues/useVenue';
import type { ScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme/metrics';

export function VenueReviewsScreen({ route }: ScreenProps<'VenueReviews'>) {
  const { t } = useTranslation('checkIn');
  const { venueId } = route.params;
  const venue = useVenue(venueId).data;
  const reviews = useVenueReviews(venueId);
  const { isRefreshing, onRefresh } = usePullToRefresh(reviews);
  const contentInsets = useScreenContentInsets();
  const [reportedReview, setReportedReview] = useState<VenueReview | null>(
    null,
  );
  const header = (
    <ScreenHeader title={t('reviews.title')} subtitle={venue?.name} />
  );

  if (!reviews.data || (reviews.data.length === 0 && !venue?.ratingCount)) {
    return (
      <Screen header={header} isRefreshing={isRefreshing} onRefresh={onRefresh}>
        <ResourceView resource={reviews} skeleton={<ListSkeleton />}>
          {() => <NoReviewsState venueId={venueId} />}
        </ResourceView>
      </Screen>
    );
  }
  return (
    <Screen layout="list" header={header}>
      <VirtualList
        data={reviews.data}
        keyExtractor={review => review.id}
        renderItem={({ item }) => (
          <View style={styles.review}>
            <ReviewCard review={item} onReport={setReportedReview} />
          </View>
        )}
        ListHeaderComponent={
          <Stack>
            <ReadErrorBanner resource={reviews} />
            {venue && venue.ratingCount > 0 && (
              <RatingSummary aggregates={venue} />
            )}
          </Stack>
        }
        ListFooterComponent={<PagedListFooter resource={reviews} />}
        onEndReached={reviews.loadMore.run}
        refreshControl={
          <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
        }
        contentContainerStyle={contentInsets}
      />
      <ReviewSafetySheet
        review={reportedReview}
        onClose={() => setReportedReview(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ review: { paddingTop: SPACING.sm } });
