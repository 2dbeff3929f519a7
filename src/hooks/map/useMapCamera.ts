import { useCallback, useEffect, useRef, useState } from 'react';
import type { Viewport } from '../../../domain/map/types';
import {
  CITY_SPAN_METERS,
  NEIGHBORHOOD_SPAN_METERS,
  createViewport,
} from '../../../domain/map/viewport';
import type { MapViewHandle } from '../../services/mapView';
import { useAppSelector } from '../../store/hooks';
import { selectLastCity } from '../../store/map/mapSlice';
import { usePosition } from '../device/usePosition';

/** Shown until the user's position or a city is known. */
const OVERVIEW_VIEWPORT: Viewport = {
  lat: 48,
  lon: 8,
  latDelta: 24,
  lonDelta: 42,
};

/** Owns a map's viewport, which starts at the user's position or else at the last city. */
export function useMapCamera(startViewport?: Viewport) {
  const { position } = usePosition();
  const lastCity = useAppSelector(selectLastCity);
  const mapRef = useRef<MapViewHandle>(null);
  const isAwaitingPositionRef = useRef(!position && !startViewport);
  const [initialViewport] = useState(() => {
    const userViewport =
      position && createViewport(position, NEIGHBORHOOD_SPAN_METERS);
    const cityViewport = lastCity && createViewport(lastCity, CITY_SPAN_METERS);
    return startViewport ?? userViewport ?? cityViewport ?? OVERVIEW_VIEWPORT;
  });
  const [viewport, setViewport] = useState(initialViewport);

  const showViewport = useCallback((nextViewport: Viewport) => {
    isAwaitingPositionRef.current = false;
    // The list must follow even when the map is broken and reports no movement.
    setViewport(nextViewport);
    mapRef.current?.showViewport(nextViewport);
  }, []);

  useEffect(() => {
    if (position && isAwaitingPositionRef.current) {
      showViewport(createViewport(position, NEIGHBORHOOD_SPAN_METERS));
    }
  }, [position, showViewport]);

  return {
    viewport,
    showViewport,
    /** True until the map has reported a viewport or moved to one. */
    isAtDefault: viewport === OVERVIEW_VIEWPORT,
    mapProps: {
      ref: mapRef,
      initialViewport,
      userPosition: position,
      onViewportChange: setViewport,
    },
  };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
