import { range, round } from 'es-toolkit';
import { listCoveringGeohashes } from '../map/geohashCells';
import type { Viewport } from '../map/types';
import { createViewport } from '../map/viewport';
import type { WantedBean } from '../matching/types';
import {
  computeDistanceMeters,
  computeGeohash,
  METERS_PER_KILOMETER,
  type Coordinates,
} from '../shared/coordinates';

/** 0.01° of latitude is 1.1 km. */
const LOCATION_DECIMAL_COUNT = 2;
const MAX_CELL_PRECISION = 5;
const MAX_CELL_COUNT = 64;
/** A circle on the globe is slightly wider than its extent at the centre's latitude. */
const COVERAGE_MARGIN_RATIO = 1.05;

/** `wantLocations/{userId}`: the last known location, rounded. */
export interface WantLocation extends Coordinates {
  id: string;
  userId: string;
}

/** `wantSubscriptions/{userId}_{beanId}`: a wanted bean joined with its user's location. */
export interface WantSubscription
  extends WantLocation, Pick<WantedBean, 'beanId' | 'radiusKm'> {
  /** The geohash cells that cover the radius. */
  cells: string[];
}

export function roundWantLocation({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: round(lat, LOCATION_DECIMAL_COUNT),
    lon: round(lon, LOCATION_DECIMAL_COUNT),
  };
}

/** Returns the smallest cells of which at most `MAX_CELL_COUNT` cover `area`. */
function listAreaCells(
  area: Viewport,
  precision = MAX_CELL_PRECISION,
): string[] {
  const cells = listCoveringGeohashes(area, precision);
  return cells.length <= MAX_CELL_COUNT
    ? cells
    : listAreaCells(area, precision - 1);
}

export function buildWantSubscription(
  { id, userId, beanId, radiusKm }: Omit<WantedBean, 'createdAt'>,
  { lat, lon }: Coordinates,
): WantSubscription {
  const spanMeters =
    2 * radiusKm * METERS_PER_KILOMETER * COVERAGE_MARGIN_RATIO;
  const cells = listAreaCells(createViewport({ lat, lon }, spanMeters));

  return { id, userId, beanId, radiusKm, lat, lon, cells };
}

/** Every subscription whose radius includes `position` has one of the returned cells. */
export function listSubscriptionCells(position: Coordinates): string[] {
  const geohash = computeGeohash(position);
  return range(1, MAX_CELL_PRECISION + 1).map(precision =>
    geohash.slice(0, precision),
  );
}

export function isWithinWantRadius(
  subscription: WantSubscription,
  position: Coordinates,
): boolean {
  return (
    computeDistanceMeters(subscription, position) <=
    subscription.radiusKm * METERS_PER_KILOMETER
  );
}
