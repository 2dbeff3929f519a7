import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import type { Viewport } from '../../../domain/map/types';
import { useAppTheme } from '../../theme/useAppTheme';
import type { MapViewProps } from '../mapView';
import { buildGoogleMapStyle } from './buildGoogleMapStyle';
import { NativeMapMarker } from './NativeMapMarker';

const IS_GOOGLE_MAPS = Platform.OS === 'android';
const TILE_TIMEOUT_MS = 15000;
const ANIMATION_DURATION_MS = 350;

function convertToRegion({ lat, lon, latDelta, lonDelta }: Viewport): Region {
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: latDelta,
    longitudeDelta: lonDelta,
  };
}

function convertToViewport({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Viewport {
  return {
    lat: latitude,
    lon: longitude,
    latDelta: latitudeDelta,
    // Android reports east minus west, which is negative across the antimeridian.
    lonDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}

export function NativeMapView({
  ref,
  initialViewport,
  insets,
  markers,
  userPosition,
  onViewportChange,
  onTileError,
}: MapViewProps) {
  const theme = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);
  const [targetRegion, setTargetRegion] = useState<Region | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      showViewport: viewport => setTargetRegion(convertToRegion(viewport)),
    }),
    [],
  );

  // The native view ignores commands until it is ready.
  useEffect(() => {
    if (isReady && targetRegion) {
      mapRef.current?.animateToRegion(targetRegion, ANIMATION_DURATION_MS);
    }
  }, [isReady, targetRegion]);

  // Neither provider reports a tile error, and only Google Maps reports loaded tiles.
  useEffect(() => {
    if (!IS_GOOGLE_MAPS || hasLoadedTiles || !onTileError) {
      return undefined;
    }
    const timeoutId = setTimeout(onTileError, TILE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [hasLoadedTiles, onTileError]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToRegion(initialViewport)}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      mapType={IS_GOOGLE_MAPS ? 'standard' : 'mutedStandard'}
      customMapStyle={buildGoogleMapStyle(theme)}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsIndoors={false}
      poiClickEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setHasLoadedTiles(true)}
      onRegionChangeComplete={region =>
        onViewportChange(convertToViewport(region))
      }
    >
      {markers.map(marker => (
        <NativeMapMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
