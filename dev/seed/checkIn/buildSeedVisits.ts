import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import {
  applyRating,
  listVisitAwards,
  planVisit,
} from '../../../domain/checkIn/planVisit';
import type { VisitRating } from '../../../domain/checkIn/schemas';
import {
  VISIT_HIGHLIGHTS,
  type Visit,
  type VisitedVenue,
} from '../../../domain/checkIn/types';
import { POINTS_BY_KIND } from '../../../domain/miles/points';
import type { MilesEvent } from '../../../domain/miles/types';
import type { Stamp } from '../../../domain/passport/types';
import { createSeededRandom } from '../../../scripts/bench/seededRandom';
import { getSeedVenue } from '../venues/seedVenueList';
import { COMMENTS_BY_SCORE } from './reviewComments';

export type VisitRow = [venueId: string, ageDays: number, score?: number];

const HIGHLIGHT_PROBABILITIES = {
  coffee: 0.85,
  service: 0.5,
  space: 0.4,
  value: 0.15,
};
const RATING_DELAY_MS = 20 * millisecondsInMinute;

function buildRating(
  visitId: string,
  score: number,
  ageDays: number,
): VisitRating {
  const random = createSeededRandom(visitId);
  const comments = COMMENTS_BY_SCORE[score] ?? [];
  return {
    score,
    highlights: VISIT_HIGHLIGHTS.filter(
      highlight => random.drawUniform() < HIGHLIGHT_PROBABILITIES[highlight],
    ),
    comment: comments[Math.floor(ageDays) % comments.length] ?? '',
  };
}

export function buildMilesEvents(visit: Visit): MilesEvent[] {
  return listVisitAwards(visit).map(award => ({
    ...award,
    id: `${visit.userId}_${award.kind}_${award.refId}`,
    userId: visit.userId,
    points: POINTS_BY_KIND[award.kind],
  }));
}

/** Replays `rows` through the check-in rules, oldest first. */
export function buildSeedVisits(userId: string, rows: VisitRow[], now: number) {
  const visits: Visit[] = [];
  const visitedVenues = new Map<string, VisitedVenue>();
  const stamps = new Map<string, Stamp>();
  const chronologicalRows = [...rows].sort(
    (first, second) => second[1] - first[1],
  );
  const morningUtc = new Date(now).setUTCHours(9, 10, 0, 0);

  for (const [
    index,
    [venueId, ageDays, score],
  ] of chronologicalRows.entries()) {
    const venue = getSeedVenue(venueId);
    const { visit, visitedVenue, stamp } = planVisit({
      visitId: `${userId}-visit-${index}`,
      userId,
      venue,
      position: venue,
      method: 'qr',
      now: Math.round(morningUtc - ageDays * millisecondsInDay),
      visitedVenue: visitedVenues.get(venueId),
      stamp: stamps.get(venue.citySlug),
    });
    visitedVenues.set(venueId, visitedVenue);
    stamps.set(venue.citySlug, stamp);
    visits.push(
      score
        ? applyRating(
            visit,
            buildRating(visit.id, score, ageDays),
            venue,
            visit.createdAt + RATING_DELAY_MS,
          )
        : visit,
    );
  }
  return {
    visits,
    visitedVenues: [...visitedVenues.values()],
    stamps: [...stamps.values()],
  };
}
