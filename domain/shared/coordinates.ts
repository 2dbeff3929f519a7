import { distanceBetween, geohashForLocation } from 'geofire-common';

export const METERS_PER_KILOMETER = 1000;

export interface Coordinates {
  lat: number;
  lon: number;
}

export function computeDistanceMeters(
  from: Coordinates,
  to: Coordinates,
): number {
  return (
    distanceBetween([from.lat, from.lon], [to.lat, to.lon]) *
    METERS_PER_KILOMETER
  );
}

/** Returns the 10-character geohash of `coordinates`. */
export function computeGeohash({ lat, lon }: Coordinates): string {
  return geohashForLocation([lat, lon]);
}
