import { useNavigation } from '@react-navigation/native';
import type { EventSummary } from '../../../domain/events/types';
import type { EventPin, VenuePin } from '../../../domain/map/clusterPins';
import type { ViewportContent } from '../../../domain/map/venueCache';
import { zoomViewport } from '../../../domain/map/zoomViewport';
import { useServices } from '../../context/ServicesContext';
import type { MapCamera } from '../../hooks/map/useMapCamera';
import type { MapViewProps } from '../../services/mapView';
import { useMapMarkers } from './useMapMarkers';

/** About 150 m. Venues that still share a pin at this size share a building. */
const MIN_ZOOMABLE_LAT_DELTA = 0.0014;

interface VenueMapProps extends Pick<MapViewProps, 'insets' | 'onTileError'> {
  camera: MapCamera;
  content: ViewportContent;
  events: readonly EventSummary[];
  selectedId: string | undefined;
  onSelectVenue: (venueId: string) => void;
  onShowList: () => void;
  onShowEvents: () => void;
}

export function VenueMap({
  camera,
  content,
  events,
  selectedId,
  onSelectVenue,
  onShowList,
  onShowEvents,
  ...mapViewProps
}: VenueMapProps) {
  const { MapView } = useServices();
  const navigation = useNavigation();
  const { viewport, showViewport } = camera;

  function handleVenuePinPress(pin: VenuePin): void {
    const [venue] = pin.venues;
    if (venue && pin.count === 1) {
      onSelectVenue(venue.id);
      navigation.navigate('Venue', { venueId: venue.id });
    } else if (viewport.latDelta > MIN_ZOOMABLE_LAT_DELTA) {
      showViewport(zoomViewport(viewport, pin, pin.venues));
    } else {
      onShowList();
    }
  }

  function handleEventPinPress({ items }: EventPin): void {
    const [event] = items;
    if (event && items.length === 1) {
      navigation.navigate('Event', { eventId: event.id });
    } else {
      onShowEvents();
    }
  }

  const markers = useMapMarkers({
    content,
    events,
    viewport,
    selectedId,
    onPressVenuePin: handleVenuePinPress,
    onPressEventPin: handleEventPinPress,
  });
  return <MapView {...camera.mapProps} {...mapViewProps} markers={markers} />;
}
