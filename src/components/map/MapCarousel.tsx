import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { EventSummary } from '../../../domain/events/types';
import type { Venue } from '../../../domain/venues/types';
import type { MapNotice } from '../../hooks/map/useMapNotice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { EventListItem } from '../events/EventListItem';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';
import { useIsLargeText } from '../ui/useIsLargeText';
import { VenueCard } from '../venues/VenueCard';
import { MapNoticeCard } from './MapNoticeCard';

/** Matches the floating tab bar's margin. */
export const MAP_EDGE_MARGIN = 14;
const CARD_GAP = SPACING.sm;
/** This much of the next card shows, which tells that the row scrolls. */
const NEXT_CARD_WIDTH = 18;
const MIN_CARD_HEIGHT = 131;

export type MapCard = { id: string } & (
  | { venue: Venue }
  | { event: EventSummary }
  | { notice: MapNotice }
  | { isLoading: true }
);

interface MapCarouselProps {
  cards: MapCard[];
  selectedIndex: number;
  onSelect: (cardId: string) => void;
}

export function MapCarousel({
  cards,
  selectedIndex,
  onSelect,
}: MapCarouselProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width } = useSafeAreaFrame();
  // Keeps long names from covering the map.
  const maxLineCount = useIsLargeText() ? 1 : 2;
  const listRef = useRef<FlatList<MapCard>>(null);
  const [initialIndex] = useState(selectedIndex);
  const scrolledIndexRef = useRef(selectedIndex);
  const cardWidth =
    width -
    MAP_EDGE_MARGIN -
    (cards.length > 1 ? CARD_GAP + NEXT_CARD_WIDTH : MAP_EDGE_MARGIN);
  const pageWidth = cardWidth + CARD_GAP;
  const cardStyle = [styles.card, { width: cardWidth }];

  useEffect(() => {
    if (scrolledIndexRef.current !== selectedIndex) {
      scrolledIndexRef.current = selectedIndex;
      listRef.current?.scrollToOffset({
        offset: selectedIndex * pageWidth,
        animated: false,
      });
    }
  }, [pageWidth, selectedIndex]);

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
    const card = cards[index];
    if (card && index !== scrolledIndexRef.current) {
      scrolledIndexRef.current = index;
      onSelect(card.id);
    }
  }

  function renderCard({ item: card }: { item: MapCard }) {
    if ('venue' in card) {
      return (
        <VenueCard
          maxLineCount={maxLineCount}
          venue={card.venue}
          style={cardStyle}
          onPress={() => navigation.navigate('Venue', { venueId: card.id })}
        />
      );
    }
    if ('event' in card) {
      return (
        <EventListItem
          maxLineCount={maxLineCount}
          summary={card.event}
          style={cardStyle}
        />
      );
    }
    if ('notice' in card) {
      return <MapNoticeCard notice={card.notice} style={cardStyle} />;
    }
    return (
      <Card padding="md" style={cardStyle}>
        <SkeletonGroup>
          <Row gap="md">
            <Skeleton width={105} height={105} radius="field" />
            <Stack isExpanded>
              <Skeleton width="75%" height={20} />
              <Skeleton width="55%" height={14} />
              <Skeleton width="45%" height={14} />
            </Stack>
          </Row>
        </SkeletonGroup>
      </Card>
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="mapCarousel"
      horizontal
      data={cards}
      renderItem={renderCard}
      getItemLayout={(_, index) => ({
        index,
        length: pageWidth,
        offset: index * pageWidth,
      })}
      initialScrollIndex={
        initialIndex < cards.length ? initialIndex : undefined
      }
      initialNumToRender={3}
      windowSize={5}
      snapToInterval={pageWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(
  ({ colors, radius, shadows, spacing }) => ({
    content: {
      alignItems: 'stretch',
      paddingLeft: MAP_EDGE_MARGIN,
      paddingRight: MAP_EDGE_MARGIN - CARD_GAP,
      paddingVertical: spacing.md,
    },
    card: {
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: MIN_CARD_HEIGHT,
      marginRight: CARD_GAP,
      borderRadius: radius.extraLarge,
      borderColor: colors.surfaceContainerLowest,
      boxShadow: shadows.control,
    },
  }),
);
