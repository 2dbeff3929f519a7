import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../mapView';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Google Maps rasterizes a tracked marker on every frame, so tracking ends once its SVG is drawn. */
const TRACKING_DURATION_MS = 500;

export function NativeMapMarker({ marker }: { marker: MapMarker }) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsTracking(false),
      TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lon }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracking}
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}
