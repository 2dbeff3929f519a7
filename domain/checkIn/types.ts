import type { BadgeCode, MilesEvent } from '../miles/types';
import type { EarnedStamp } from '../passport/types';

export const VISIT_HIGHLIGHTS = [
  'coffee',
  'service',
  'space',
  'value',
] as const;
export type VisitHighlight = (typeof VISIT_HIGHLIGHTS)[number];

/** `visits/{id}`. Private to its user, because it holds coordinates. */
export interface Visit {
  id: string;
  userId: string;
  venueId: string;
  venueName: string;
  citySlug: string;
  method: 'qr' | 'rating';
  rating: number | null;
  highlights: VisitHighlight[];
  comment: string | null;
  photoUrl: string | null;
  lat: number;
  lon: number;
  /** False for a repeat within 24 h of the user's last counted visit to the venue. */
  isCounted: boolean;
  /** True when this visit created the user's stamp for `citySlug`. */
  hasCreatedStamp: boolean;
  /** True when the user owned the venue at check-in or when rating the visit. */
  isByOwner: boolean;
  createdAt: number;
  ratedAt: number | null;
}

/** `venueReviews/{visitId}`: the public part of a counted, rated visit. */
export interface VenueReview {
  id: string;
  venueId: string;
  /** Null after the author's account is deleted. */
  authorId: string | null;
  authorName: string | null;
  rating: number;
  highlights: VisitHighlight[];
  comment: string | null;
  photoUrl: string | null;
  status: 'visible' | 'hidden';
  /** True while the venue's aggregates include it: it is visible and its author is no owner. */
  isInAverage: boolean;
  createdAt: number;
}

/** `venueSecrets/{venueId}`. Readable by the venue's owners. */
export interface VenueSecret {
  /** The HMAC key, used as UTF-8 text. */
  qrSecret: string;
  /** Starts at 1 and rises by 1 with each replacement. */
  version: number;
  createdAt: number;
}

/** `visitedVenues/{userId}_{venueId}`: the server's state of the 24 h rule. */
export interface VisitedVenue {
  id: string;
  userId: string;
  lastCountedAt: number;
  lastCountedVisitId: string;
  lastVisitId: string;
}

/** The response of `checkIn` and `rateVisit`. */
export interface CheckInResult extends EarnedStamp {
  visit: Visit;
  /** False when the call only attached a rating to an earlier visit. */
  isNewVisit: boolean;
  /** The visit that a rating made now would attach to. */
  visitIdToRate: string | null;
  /** When a visit to this venue counts again. */
  nextCountedAt: number;
  milesEvents: MilesEvent[];
  /** The user's total after `milesEvents`. */
  miles: number;
  newBadgeCodes: BadgeCode[];
}
