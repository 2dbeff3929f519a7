import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { EventSummary } from '../../../domain/events/types';
import {
  clusterPins,
  type EventPin,
  type VenuePin,
} from '../../../domain/map/clusterPins';
import type { Viewport } from '../../../domain/map/types';
import type { ViewportContent } from '../../../domain/map/venueCache';
import type { VenueKind } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import type { MapMarker } from '../../services/mapView';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { joinDetails } from '../../utils/joinDetails';
import { VENUE_KIND_ICONS } from '../venues/venueIcons';
import { MapPin } from './MapPin';

const KIND_TONES: Record<VenueKind, Tone> = {
  cafe: 'primary',
  roaster: 'secondary',
};

interface MapMarkerOptions {
  content: ViewportContent;
  events: readonly EventSummary[];
  viewport: Viewport;
  /** The id of the venue whose pin, or whose cluster, is highlighted. */
  selectedId?: string;
  onPressVenuePin: (pin: VenuePin) => void;
  onPressEventPin: (pin: EventPin) => void;
}

export function useMapMarkers({
  content,
  events,
  viewport,
  selectedId,
  onPressVenuePin,
  onPressEventPin,
}: MapMarkerOptions): MapMarker[] {
  const { t } = useTranslation(['map', 'venues', 'events']);
  const { isDark } = useAppTheme();
  const { formatDate } = useFormatters();
  const { width } = useSafeAreaFrame();
  const { venuePins, eventPins } = useMemo(
    () => clusterPins({ content, events, viewport, width }),
    [content, events, viewport, width],
  );

  function buildVenueMarker(pin: VenuePin): MapMarker {
    const { lat, lon, count, venues } = pin;
    const venue = count === 1 ? venues[0] : undefined;
    const kind = venue?.kind ?? 'cafe';
    const isSelected = venues.some(({ id }) => id === selectedId);
    return {
      key: [
        venue?.id ?? `${lat},${lon}`,
        kind,
        count,
        isSelected,
        isDark,
      ].join(),
      lat,
      lon,
      zIndex: isSelected ? 3 : 2,
      accessibilityLabel: venue
        ? joinDetails(t(`venues:kinds.${kind}`), venue.name)
        : t('venueCount', { count }),
      content: (
        <MapPin
          tone={KIND_TONES[kind]}
          icon={VENUE_KIND_ICONS[kind]}
          count={count}
          isSelected={isSelected}
        />
      ),
      onPress: () => onPressVenuePin(pin),
    };
  }

  function buildEventMarker(pin: EventPin): MapMarker {
    const { lat, lon, items } = pin;
    const event = items.length === 1 ? items[0] : undefined;
    return {
      key: ['event', items[0]?.id, items.length, isDark].join(),
      lat,
      lon,
      zIndex: 1,
      accessibilityLabel: event
        ? joinDetails(
            t(`events:kinds.${event.kind}`),
            formatDate(event.startsAt),
          )
        : t('eventCount', { count: items.length }),
      content: (
        <MapPin tone="tertiary" icon={CalendarDays} count={items.length} />
      ),
      onPress: () => onPressEventPin(pin),
    };
  }

  return [
    ...venuePins.map(buildVenueMarker),
    ...eventPins.map(buildEventMarker),
  ];
}
