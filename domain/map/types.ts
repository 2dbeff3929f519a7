import type { Coordinates } from '../shared/coordinates';

/** A map rectangle: its centre and its full extent, in degrees. */
export interface Viewport extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

export interface City extends Coordinates {
  /** `prague-cz`. A smaller city of the same name and country also has its GeoNames id. */
  slug: string;
  name: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  timeZone: string;
}

/** A number of vetted venues. The sums divided by `count` are their centroid. */
export interface VenueTally {
  count: number;
  latSum: number;
  lonSum: number;
}

/** `venueAreas/{geohash}`: a tally for each geohash that is two characters longer. */
export interface VenueArea {
  id: string;
  cells: Record<string, VenueTally>;
}

/** `venueCities/all`: a tally for each `citySlug`. */
export interface VenueCityIndex {
  cities: Record<string, VenueTally & { name: string }>;
}

/** A city that has vetted venues, positioned at their centroid. */
export interface VenueCity extends Coordinates {
  slug: string;
  name: string;
  count: number;
}
