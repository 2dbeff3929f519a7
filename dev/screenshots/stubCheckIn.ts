import { getNextCountedAt } from '../../domain/checkIn/checkInRules';
import { planVisit } from '../../domain/checkIn/planVisit';
import type { CheckInResult, Visit } from '../../domain/checkIn/types';
import { buildMilesEvents } from '../seed/checkIn/buildSeedVisits';
import { getSeedVenue } from '../seed/venues/seedVenueList';
import type { ScenarioActions } from './scenario';

export const STAMP_ANIMATION_MS = 1500;

/**
 * Answers `checkIn` in the browser with a first visit to Lantern Room,
 * so that a capture leaves the seeded passport unchanged.
 */
export async function stubCheckIn(
  { stubCallable }: ScenarioActions,
  visitFields: Partial<Visit>,
  resultFields: Partial<CheckInResult>,
): Promise<void> {
  const venue = getSeedVenue('lantern-room');
  const records = planVisit({
    visitId: 'sample',
    userId: 'regular-drinker',
    venue,
    position: { lat: venue.lat, lon: venue.lon },
    method: 'qr',
    now: Date.now(),
    visitedVenue: undefined,
    stamp: undefined,
  });
  const visit = { ...records.visit, ...visitFields };
  const result: CheckInResult = {
    visit,
    stamp: records.stamp,
    curatedStamp: null,
    isNewVisit: true,
    visitIdToRate: visit.id,
    nextCountedAt: getNextCountedAt(records.visitedVenue),
    milesEvents: buildMilesEvents(visit),
    miles: 1240,
    newBadgeCodes: [],
    ...resultFields,
  };
  await stubCallable('checkIn', { result });
}
