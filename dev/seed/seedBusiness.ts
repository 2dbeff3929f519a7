import { millisecondsInDay } from 'date-fns/constants';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { buildClaim, type OwnerClaim } from '../../domain/business/claims';
import {
  getVenueDayId,
  listStatisticsDates,
  type VenueDay,
} from '../../domain/business/statistics';
import { getLocalDate } from '../../domain/shared/localDate';
import { createSeededRandom } from '../../scripts/bench/seededRandom';
import type { SeedContext } from './seedContext';
import { TEST_LOGINS } from './testLogins';
import { getSeedVenue } from './venues/seedVenueList';

const WEEKDAY_VISITS_BY_VENUE_ID = { 'lantern-room': 9, 'north-slope': 4 };
const WEEKEND_RATIO = 1.5;
const DAILY_GROWTH_RATIO = 0.008;

function buildVenueDays(
  venueId: string,
  weekdayVisitCount: number,
  now: number,
): VenueDay[] {
  const { drawUniform } = createSeededRandom(venueId);
  const today = getLocalDate(now, getSeedVenue(venueId).timeZone);

  return listStatisticsDates(today).map((localDate, dayIndex) => {
    const expectedCount =
      weekdayVisitCount *
      (1 + dayIndex * DAILY_GROWTH_RATIO) *
      (isWeekend(parseISO(localDate)) ? WEEKEND_RATIO : 1);
    const drawCount = (share: number, spread: number) =>
      Math.round(
        expectedCount * share * (1 + spread * (2 * drawUniform() - 1)),
      );
    const ratingCount = drawCount(0.23, 0.6);

    return {
      id: getVenueDayId(venueId, localDate),
      venueId,
      localDate,
      visitCount: drawCount(1, 0.25),
      stampCount: drawCount(0.14, 0.8),
      ratingCount,
      ratingSum: Math.round(ratingCount * 4.75),
      postCount: drawCount(0.07, 1),
      // A real alert recounts its day.
      wantAlertCount: localDate === today ? 0 : drawCount(0.17, 1),
    };
  });
}

export async function seedBusiness({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  const { displayName, email } = TEST_LOGINS['venue-owner'];

  for (const [venueId, visitCount] of Object.entries(
    WEEKDAY_VISITS_BY_VENUE_ID,
  )) {
    await writeDocuments('venueDays', buildVenueDays(venueId, visitCount, now));
    await writeDocuments<OwnerClaim>('ownerClaims', [
      {
        ...buildClaim('venue-owner', venueId, {
          claimantName: displayName,
          contact: email,
          message:
            'I founded it, and I am named on the About page of our website.',
        }),
        status: 'approved',
        createdAt: now - 200 * millisecondsInDay,
      },
    ]);
  }
}
