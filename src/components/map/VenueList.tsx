import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MAP_EVENT_COUNT,
  type MapEvents,
} from '../../../domain/events/selectEvents';
import type { Viewport } from '../../../domain/map/types';
import { VENUE_ORDERS, type VenueOrder } from '../../../domain/map/venueOrder';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useEventSummaries } from '../../hooks/events/useEventSummaries';
import type { TileProblem } from '../../hooks/map/useMapMode';
import type { MapNotice } from '../../hooks/map/useMapNotice';
import type { MapVenues } from '../../hooks/map/useMapVenues';
import { useSortedVenues } from '../../hooks/map/useSortedVenues';
import { useBeanScores } from '../../hooks/matching/useBeanScores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { EventListItem } from '../events/EventListItem';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { PullToRefresh } from '../ui/PullToRefresh';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';
import { useScreenContentInsets } from '../ui/useScreenContentInsets';
import { VirtualList } from '../ui/VirtualList';
import { VenueCard } from '../venues/VenueCard';
import { MapErrorBanner } from './MapErrorBanner';

/** Lets the last row scroll clear of the floating Map button. */
const MAP_BUTTON_CLEARANCE = 64;

interface VenueListProps {
  venues: MapVenues;
  mapEvents: MapEvents;
  viewport: Viewport;
  /** Says why the list has no venues. */
  notice: MapNotice | undefined;
  tileProblem: TileProblem | undefined;
  topInset: number;
  onShowMap: () => void;
}

/** Covers the map with the same venues and events as a list. */
export function VenueList({
  venues,
  mapEvents,
  viewport,
  notice,
  tileProblem,
  topInset,
  onShowMap,
}: VenueListProps) {
  const { t } = useTranslation(['map', 'events', 'venues']);
  const styles = useStyles();
  const navigation = useNavigation();
  const contentInsets = useScreenContentInsets();
  const hasScores = useBeanScores().size > 0;
  const [chosenOrder, setChosenOrder] = useState<VenueOrder>('distance');
  const orders = VENUE_ORDERS.filter(option => option !== 'match' || hasScores);
  const order = orders.includes(chosenOrder) ? chosenOrder : 'distance';
  const sortedVenues = useSortedVenues(venues.matchingVenues, order, viewport);
  const { isRefreshing, onRefresh } = usePullToRefresh(
    venues.resource,
    useEventSummaries(),
  );

  const header = (
    <Stack style={styles.row}>
      {tileProblem && venues.status !== 'failed' && (
        <Banner icon={CloudOff} message={t(`tiles.${tileProblem}`)} />
      )}
      {tileProblem !== 'offline' && <MapErrorBanner venues={venues} />}
      {!notice && (
        <SegmentedControl
          accessibilityLabel={t('order.label')}
          options={orders.map(value => ({ value, label: t(`order.${value}`) }))}
          value={order}
          onChange={setChosenOrder}
        />
      )}
    </Stack>
  );

  const footer = (
    <Stack style={styles.footer}>
      {mapEvents.events.length > 0 && (
        <SectionHeader
          title={t(mapEvents.isInViewport ? 'eventsHere' : 'nearestEvents')}
          action={{
            label: t('events:allEvents'),
            onPress: () => navigation.navigate('Events'),
          }}
        />
      )}
      {mapEvents.events.slice(0, MAP_EVENT_COUNT).map(summary => (
        <EventListItem key={summary.id} summary={summary} />
      ))}
      {!notice && (
        <Button
          variant="text"
          icon={MapPinPlus}
          label={t('venues:suggest.title')}
          onPress={() =>
            navigation.navigate('SuggestVenue', { position: viewport })
          }
        />
      )}
    </Stack>
  );

  return (
    <View style={[styles.cover, { paddingTop: topInset }]}>
      <VirtualList
        data={sortedVenues}
        keyExtractor={venue => venue.id}
        renderItem={({ item: venue }) => (
          <View style={styles.row}>
            <VenueCard
              venue={venue}
              onPress={() =>
                navigation.navigate('Venue', { venueId: venue.id })
              }
            />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          notice ? <EmptyState isCompact {...notice} /> : <ListSkeleton />
        }
        ListFooterComponent={footer}
        contentContainerStyle={contentInsets}
        refreshControl={
          <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
        }
      />
      <Button
        size="small"
        icon={MapIcon}
        label={t('map')}
        onPress={onShowMap}
        style={[styles.mapButton, { bottom: contentInsets.paddingBottom }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  cover: { flex: 1, backgroundColor: colors.surface },
  row: { paddingBottom: spacing.md },
  footer: { paddingBottom: MAP_BUTTON_CLEARANCE },
  mapButton: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    boxShadow: shadows.floating,
  },
}));
