import { clamp } from 'es-toolkit';
import {
  METERS_PER_DEGREE_LATITUDE,
  metersToLongitudeDegrees,
  wrapLongitude,
} from 'geofire-common';
import type { Coordinates } from '../shared/coordinates';
import type { Viewport } from './types';

export const STREET_SPAN_METERS = 400;
export const NEIGHBORHOOD_SPAN_METERS = 2000;
export const CITY_SPAN_METERS = 7000;

/** Returns the square around `center` whose sides are `spanMeters` long. */
export function createViewport(
  { lat, lon }: Coordinates,
  spanMeters: number,
): Viewport {
  return {
    lat,
    lon,
    latDelta: spanMeters / METERS_PER_DEGREE_LATITUDE,
    lonDelta: metersToLongitudeDegrees(spanMeters, lat),
  };
}

export function scaleViewport(viewport: Viewport, factor: number): Viewport {
  return {
    ...viewport,
    latDelta: viewport.latDelta * factor,
    lonDelta: viewport.lonDelta * factor,
  };
}

/** Returns the degrees from `fromLon` east to `toLon`, between -180 and 180. */
export function computeLongitudeOffset(fromLon: number, toLon: number): number {
  return wrapLongitude(toLon - fromLon);
}

export function normalizeCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: clamp(lat, -90, 90), lon: wrapLongitude(lon) };
}

export function intersectsViewport(
  viewport: Viewport,
  other: Viewport,
): boolean {
  return (
    Math.abs(other.lat - viewport.lat) <=
      (viewport.latDelta + other.latDelta) / 2 &&
    Math.abs(computeLongitudeOffset(viewport.lon, other.lon)) <=
      (viewport.lonDelta + other.lonDelta) / 2
  );
}

export function containsPoint(
  viewport: Viewport,
  { lat, lon }: Coordinates,
): boolean {
  return intersectsViewport(viewport, { lat, lon, latDelta: 0, lonDelta: 0 });
}
