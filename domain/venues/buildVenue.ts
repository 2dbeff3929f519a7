import { computeQueryFields } from './queryFields';
import type { Venue, VenueDetails, VenueQueryFields } from './types';

type RequiredField =
  | 'id'
  | 'name'
  | 'address'
  | 'lat'
  | 'lon'
  | 'city'
  | 'citySlug'
  | 'timeZone'
  | 'status';

export const EMPTY_VENUE_DETAILS: VenueDetails = {
  name: '',
  address: '',
  attributes: { work: false, dog: false, outdoor: false },
  brewMethods: [],
  openingHours: [],
  website: null,
  phone: null,
};

/** Returns a complete `venues` document: `fields`, defaults for the rest, and the query fields. */
export function buildVenue(
  fields: Pick<Venue, RequiredField> & Partial<Venue>,
): Venue & VenueQueryFields {
  const venue: Venue = {
    ...EMPTY_VENUE_DETAILS,
    kind: 'cafe',
    userId: null,
    rejectionReason: null,
    ownerIds: [],
    osmId: null,
    stampMark: null,
    barSummary: [],
    postCount: 0,
    ratingAvg: 0,
    ratingCount: 0,
    ratingDistribution: [0, 0, 0, 0, 0],
    highlightCounts: { coffee: 0, service: 0, space: 0, value: 0 },
    createdAt: Date.now(),
    ...fields,
  };
  return { ...venue, ...computeQueryFields(venue) };
}
