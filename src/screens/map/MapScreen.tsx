import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  EMPTY_VENUE_FILTER,
  countActiveFilters,
} from '../../../domain/map/venueFilter';
import { LocationDeniedSheet } from '../../components/map/LocationDeniedSheet';
import { MapCarousel } from '../../components/map/MapCarousel';
import { MapControls } from '../../components/map/MapControls';
import { MapErrorBanner } from '../../components/map/MapErrorBanner';
import { MapEventsSheet } from '../../components/map/MapEventsSheet';
import { MapFilterSheet } from '../../components/map/MapFilterSheet';
import { MapHeader } from '../../components/map/MapHeader';
import { MapSearchSheet } from '../../components/map/MapSearchSheet';
import { VenueList } from '../../components/map/VenueList';
import { VenueMap } from '../../components/map/VenueMap';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { useLocateUser } from '../../hooks/map/useLocateUser';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { useMapCards } from '../../hooks/map/useMapCards';
import { useMapCity } from '../../hooks/map/useMapCity';
import { useMapEvents } from '../../hooks/map/useMapEvents';
import { useMapMode } from '../../hooks/map/useMapMode';
import { useMapNotice } from '../../hooks/map/useMapNotice';
import { useMapVenues } from '../../hooks/map/useMapVenues';

/** At the default text size; replaced by the measured height. */
const INITIAL_HEADER_HEIGHT = 120;
/** The controls and a venue card. It is fixed, because a taller card must not change the viewport. */
const BOTTOM_OVERLAY_HEIGHT = 200;

type MapSheet = 'search' | 'filters' | 'events' | 'locationDenied';

export function MapScreen() {
  const isFocused = useIsFocused();
  const tabBarHeight = useBottomTabBarHeight();
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT);
  const topInset =
    useSafeAreaInsets().top + Math.max(headerHeight, INITIAL_HEADER_HEIGHT);
  const [filter, setFilter] = useState(EMPTY_VENUE_FILTER);
  const [sheet, setSheet] = useState<MapSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const openSearch = () => setSheet('search');
  const openEvents = () => setSheet('events');

  const camera = useMapCamera();
  const { viewport } = camera;
  const mode = useMapMode(isFocused);
  const venues = useMapVenues(
    viewport,
    filter,
    isFocused && !camera.isAtDefault,
  );
  const { scheduledEvents, mapEvents } = useMapEvents(viewport);
  const { cityName, showCity } = useMapCity(camera, venues.visibleVenues);
  const locateAction = useLocateUser(camera, () => setSheet('locationDenied'));
  const notice = useMapNotice({
    venues,
    camera,
    locateAction,
    hasFilter: countActiveFilters(filter) > 0,
    onClearFilter: () => setFilter(EMPTY_VENUE_FILTER),
    onSearch: openSearch,
    onShowCity: showCity,
  });
  const { cards, selectedIndex, selectedId, selectCard } = useMapCards({
    venues,
    mapEvents,
    notice,
    viewport,
  });

  return (
    <Screen
      layout="fullBleed"
      header={
        <MapHeader
          cityName={cityName}
          filter={filter}
          onChangeFilter={setFilter}
          onOpenSheet={setSheet}
          onHeightChange={setHeaderHeight}
        />
      }
    >
      <View aria-hidden={mode.isListVisible} style={StyleSheet.absoluteFill}>
        <VenueMap
          camera={camera}
          content={venues.pinContent}
          events={scheduledEvents}
          selectedId={selectedId}
          insets={{
            top: topInset,
            bottom: tabBarHeight + BOTTOM_OVERLAY_HEIGHT,
          }}
          onSelectVenue={selectCard}
          onShowList={mode.showList}
          onShowEvents={openEvents}
          onTileError={mode.onTileError}
        />
      </View>
      {mode.isListVisible ? (
        <VenueList
          venues={venues}
          mapEvents={mapEvents}
          viewport={viewport}
          notice={venues.matchingVenues.length > 0 ? undefined : notice}
          tileProblem={mode.tileProblem}
          topInset={topInset}
          onShowMap={mode.showMap}
        />
      ) : (
        <>
          <Stack hasGutter style={[styles.overlay, { top: topInset }]}>
            <MapErrorBanner venues={venues} />
          </Stack>
          <View style={[styles.overlay, { bottom: tabBarHeight }]}>
            <MapControls
              venueCount={venues.matchingVenues.length}
              mapEvents={mapEvents}
              locateAction={locateAction}
              onShowList={mode.showList}
              onShowEvents={openEvents}
            />
            <MapCarousel
              cards={cards}
              selectedIndex={selectedIndex}
              onSelect={selectCard}
            />
          </View>
        </>
      )}
      {sheet === 'search' && (
        <MapSearchSheet
          camera={camera}
          onShowCity={showCity}
          onClose={closeSheet}
        />
      )}
      <MapFilterSheet
        isOpen={sheet === 'filters'}
        onClose={closeSheet}
        venues={venues}
        filter={filter}
        onChange={setFilter}
      />
      <MapEventsSheet
        isOpen={sheet === 'events'}
        onClose={closeSheet}
        mapEvents={mapEvents}
      />
      <LocationDeniedSheet
        isOpen={sheet === 'locationDenied'}
        onClose={closeSheet}
        onChooseCity={openSearch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
});
