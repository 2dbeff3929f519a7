import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { computeDistanceMeters, type Coordinates } from '../shared/coordinates';
import type { Visit, VisitedVenue } from './types';

export const CHECK_IN_RADIUS_METERS = 150;
const COUNTED_VISIT_INTERVAL_MS = 24 * millisecondsInHour;
/** A rating on site within this time of a scan belongs to that scan's visit. */
const RATING_ATTACHMENT_WINDOW_MS = 3 * millisecondsInHour;
const RATING_WINDOW_MS = 7 * millisecondsInDay;

/** Returns why `position` does not prove presence at `venue`, or `undefined` when it does. */
export function findPositionFailure(
  position: Coordinates & { accuracyMeters: number },
  venue: Coordinates,
): 'outOfRange' | 'approximatePosition' | undefined {
  const distanceMeters = computeDistanceMeters(position, venue);
  if (position.accuracyMeters <= CHECK_IN_RADIUS_METERS) {
    return distanceMeters > CHECK_IN_RADIUS_METERS ? 'outOfRange' : undefined;
  }
  const minDistanceMeters = distanceMeters - position.accuracyMeters;
  return minDistanceMeters > CHECK_IN_RADIUS_METERS
    ? 'outOfRange'
    : 'approximatePosition';
}

/** The window starts at the last counted visit, so a repeat does not extend it. */
export function getNextCountedAt({
  lastCountedAt,
}: Pick<VisitedVenue, 'lastCountedAt'>): number {
  return lastCountedAt + COUNTED_VISIT_INTERVAL_MS;
}

export function canRateVisit(visit: Visit, now: number): boolean {
  return visit.rating === null && now - visit.createdAt <= RATING_WINDOW_MS;
}

export function canAddPhoto(visit: Visit, now: number): boolean {
  return (
    visit.ratedAt !== null &&
    visit.photoUrl === null &&
    now - visit.ratedAt <= RATING_WINDOW_MS
  );
}

/** Returns the first of `visits` that a rating made on site at `now` attaches to. */
export function findVisitToRate(
  visits: readonly Visit[],
  now: number,
): Visit | undefined {
  return visits.find(
    visit =>
      visit.rating === null &&
      now - visit.createdAt <= RATING_ATTACHMENT_WINDOW_MS,
  );
}

/** Whether a rating of `visit` is published and enters the venue's average. */
export function isRatingPublic(
  visit: Pick<Visit, 'isCounted' | 'isByOwner'>,
): boolean {
  return visit.isCounted && !visit.isByOwner;
}
