import type { Coordinates } from '../../../domain/shared/coordinates';
import type { Position } from '../../../src/services/location';

const METERS_PER_DEGREE_LATITUDE = 111195;

export function offsetPosition(
  origin: Coordinates,
  { northMeters = 0, accuracyMeters = 10 } = {},
): Position {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE_LATITUDE,
    lon: origin.lon,
    accuracyMeters,
  };
}
