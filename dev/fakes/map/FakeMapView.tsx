import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import type { Coordinates } from '../../../domain/shared/coordinates';
import type { MapViewProps } from '../../../src/services/mapView';
import { BASEMAP_ANCHOR, Basemap } from './Basemap';
import {
  fitCamera,
  getCameraViewport,
  projectCoordinates,
  type Point,
} from './camera';
import { useMapGestures } from './useMapGestures';

/** Applies until the first layout, which never happens in Jest. */
const DEFAULT_SIZE = { width: 390, height: 844 };
const IDLE_DELAY_MS = 120;

export function FakeMapView({
  ref,
  initialViewport,
  insets,
  markers,
  userPosition,
  onViewportChange,
}: MapViewProps) {
  const [size, setSize] = useState(DEFAULT_SIZE);
  const visibleSize = {
    width: size.width,
    height: Math.max(size.height - insets.top - insets.bottom, 1),
  };
  const [camera, setCamera] = useState(() =>
    fitCamera(initialViewport, visibleSize),
  );
  const gestureProps = useMapGestures(setCamera);

  useImperativeHandle(ref, () => ({
    showViewport: viewport => setCamera(fitCamera(viewport, visibleSize)),
  }));

  const reportViewport = useEffectEvent(() =>
    onViewportChange(getCameraViewport(camera, visibleSize)),
  );

  useEffect(() => {
    const timeoutId = setTimeout(() => reportViewport(), IDLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [camera, visibleSize.width, visibleSize.height]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another one has no size in the browser.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function getViewPoint(coordinates: Coordinates): Point {
    const { x, y } = projectCoordinates(camera, coordinates);
    return {
      x: x + visibleSize.width / 2,
      y: y + insets.top + visibleSize.height / 2,
    };
  }

  function getAnchorStyle(coordinates: Coordinates, zIndex: number) {
    const { x, y } = getViewPoint(coordinates);
    return [styles.anchor, { left: x, top: y, zIndex }];
  }

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={handleLayout}
      {...gestureProps}
    >
      <Basemap
        size={size}
        anchor={getViewPoint(BASEMAP_ANCHOR)}
        scale={camera.scale}
      />
      {userPosition && (
        <View style={[getAnchorStyle(userPosition, 0), styles.locationHalo]}>
          <View style={styles.locationDot} />
        </View>
      )}
      {markers.map(marker => (
        <Pressable
          key={marker.key}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          style={getAnchorStyle(marker, marker.zIndex)}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    userSelect: 'none',
  },
  anchor: {
    position: 'absolute',
    transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
  },
  locationHalo: { padding: 12, borderRadius: 24, backgroundColor: '#2B74D62E' },
  locationDot: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#2B74D6',
  },
});
