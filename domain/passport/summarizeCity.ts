import { countBy, orderBy, uniqBy } from 'es-toolkit';
import type { Visit } from '../checkIn/types';

export interface CityVenue extends Pick<Visit, 'venueId' | 'venueName'> {
  /** Counted visits. */
  visitCount: number;
}

export interface CitySummary {
  /** Newest first, with repeats. */
  visits: Visit[];
  /** Most visited first. */
  venues: CityVenue[];
}

export function summarizeCity(
  allVisits: readonly Visit[],
  citySlug: string,
): CitySummary {
  const visits = orderBy(
    allVisits.filter(visit => visit.citySlug === citySlug),
    ['createdAt'],
    ['desc'],
  );
  const countByVenueId = countBy(
    visits.filter(visit => visit.isCounted),
    visit => visit.venueId,
  );
  const venues = uniqBy(visits, visit => visit.venueId).map(
    ({ venueId, venueName }) => ({
      venueId,
      venueName,
      visitCount: countByVenueId[venueId] ?? 0,
    }),
  );
  return { visits, venues: orderBy(venues, ['visitCount'], ['desc']) };
}
