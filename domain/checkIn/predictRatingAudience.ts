import { maxBy } from 'es-toolkit';
import { findVisitToRate, getNextCountedAt } from './checkInRules';
import type { Visit } from './types';

/** A rating is private when it belongs to a `repeat` visit or to an `owner` of the venue. */
type RatingAudience = 'public' | 'repeat' | 'owner';

interface RatingContext {
  /** The user's visits to the venue. */
  visits: readonly Visit[];
  /** Undefined for a rating on site. */
  visitId: string | undefined;
  isOwner: boolean;
  now: number;
}

/** Predicts the server's decision for the form. Missing visits yield `public`, the safe statement. */
export function predictRatingAudience({
  visits,
  visitId,
  isOwner,
  now,
}: RatingContext): RatingAudience {
  if (isOwner) {
    return 'owner';
  }
  if (visitId) {
    return visits.some(visit => visit.id === visitId && !visit.isCounted)
      ? 'repeat'
      : 'public';
  }
  const lastCountedVisit = maxBy(
    visits.filter(visit => visit.isCounted),
    visit => visit.createdAt,
  );
  const isRepeat =
    lastCountedVisit &&
    now < getNextCountedAt({ lastCountedAt: lastCountedVisit.createdAt }) &&
    !findVisitToRate([lastCountedVisit], now);
  return isRepeat ? 'repeat' : 'public';
}
