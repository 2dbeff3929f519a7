import type { MilesEvent } from '../miles/types';
import type { Stamp } from '../passport/types';
import type { Coordinates } from '../shared/coordinates';
import { getLocalDate } from '../shared/localDate';
import { isVenueOwner } from '../venues/isVenueOwner';
import type { Venue } from '../venues/types';
import { getNextCountedAt } from './checkInRules';
import type { VisitRating } from './schemas';
import { VISIT_HIGHLIGHTS, type Visit, type VisitedVenue } from './types';

/** A visit and the user's two documents that it changes. */
export interface VisitRecords {
  visit: Visit;
  visitedVenue: VisitedVenue;
  stamp: Stamp;
}

interface VisitPlanInput {
  visitId: string;
  userId: string;
  venue: Venue;
  position: Coordinates;
  method: Visit['method'];
  now: number;
  /** The stored documents; undefined before the first visit to the venue and to its city. */
  visitedVenue: VisitedVenue | undefined;
  stamp: Stamp | undefined;
}

export function getVisitedVenueId(userId: string, venueId: string): string {
  return `${userId}_${venueId}`;
}

export function getStampId(userId: string, citySlug: string): string {
  return `${userId}_${citySlug}`;
}

/** Applies the 24 h rule and the stamp rule to a new visit. */
export function planVisit({
  visitId,
  userId,
  venue,
  position,
  method,
  now,
  visitedVenue,
  stamp,
}: VisitPlanInput): VisitRecords {
  const isRepeat =
    visitedVenue !== undefined && now < getNextCountedAt(visitedVenue);
  const cityStamp = stamp ?? {
    id: getStampId(userId, venue.citySlug),
    userId,
    citySlug: venue.citySlug,
    city: venue.city,
    firstVisitId: visitId,
    localDate: getLocalDate(now, venue.timeZone),
    visitCount: 0,
    createdAt: now,
  };
  return {
    visit: {
      id: visitId,
      userId,
      venueId: venue.id,
      venueName: venue.name,
      citySlug: venue.citySlug,
      method,
      rating: null,
      highlights: [],
      comment: null,
      photoUrl: null,
      lat: position.lat,
      lon: position.lon,
      isCounted: !isRepeat,
      hasCreatedStamp: !isRepeat && !stamp,
      isByOwner: isVenueOwner(venue, userId),
      createdAt: now,
      ratedAt: null,
    },
    visitedVenue: isRepeat
      ? { ...visitedVenue, lastVisitId: visitId }
      : {
          id: getVisitedVenueId(userId, venue.id),
          userId,
          lastCountedAt: now,
          lastCountedVisitId: visitId,
          lastVisitId: visitId,
        },
    stamp: isRepeat
      ? cityStamp
      : { ...cityStamp, visitCount: cityStamp.visitCount + 1 },
  };
}

export function applyRating(
  visit: Visit,
  rating: VisitRating,
  venue: Venue,
  now: number,
): Visit {
  return {
    ...visit,
    rating: rating.score,
    highlights: VISIT_HIGHLIGHTS.filter(highlight =>
      rating.highlights.includes(highlight),
    ),
    comment: rating.comment || null,
    isByOwner: visit.isByOwner || isVenueOwner(venue, visit.userId),
    ratedAt: now,
  };
}

/** Lists everything that `visit` earns. An award that was already granted earns nothing more. */
export function listVisitAwards(
  visit: Visit,
): Pick<MilesEvent, 'kind' | 'refId' | 'subjectName' | 'createdAt'>[] {
  if (!visit.isCounted) {
    return [];
  }
  const subject = { refId: visit.id, subjectName: visit.venueName };
  const visitAward = {
    ...subject,
    kind: 'visit' as const,
    createdAt: visit.createdAt,
  };
  return visit.ratedAt === null
    ? [visitAward]
    : [visitAward, { ...subject, kind: 'rating', createdAt: visit.ratedAt }];
}
