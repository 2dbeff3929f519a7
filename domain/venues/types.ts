import type { BrewMethod } from '../brewing/brewMethods';
import type { VisitHighlight } from '../checkIn/types';
import type { StampMark } from '../passport/types';
import type { Coordinates } from '../shared/coordinates';

export const VENUE_KINDS = ['cafe', 'roaster'] as const;
export type VenueKind = (typeof VENUE_KINDS)[number];

export const VENUE_ATTRIBUTES = ['work', 'dog', 'outdoor'] as const;
export type VenueAttribute = (typeof VENUE_ATTRIBUTES)[number];
export type VenueAttributes = Record<VenueAttribute, boolean>;

export type VenueStatus = 'submitted' | 'vetted' | 'rejected' | 'closed';

export interface OpeningInterval {
  /** The day of `opensAt`: 1 is Monday and 7 is Sunday. */
  weekday: number;
  /** `HH:mm` in the venue's time zone. */
  opensAt: string;
  /** `HH:mm`. A value at or before `opensAt` is on the next day. */
  closesAt: string;
}

/** The fields that a venue's owners may update. */
export interface VenueDetails {
  name: string;
  address: string;
  attributes: VenueAttributes;
  brewMethods: BrewMethod[];
  /** Empty when the hours are unknown. */
  openingHours: OpeningInterval[];
  website: string | null;
  phone: string | null;
}

export interface BarSummaryItem {
  beanId: string;
  method: BrewMethod;
  /** When the item last became active. */
  sinceAt: number;
}

/** `venues/{id}`. */
export interface Venue extends VenueDetails, Coordinates {
  id: string;
  kind: VenueKind;
  city: string;
  citySlug: string;
  /** An IANA name, taken from the city. */
  timeZone: string;
  status: VenueStatus;
  /** The submitter; null for an imported venue and after account deletion. */
  userId: string | null;
  rejectionReason: string | null;
  ownerIds: string[];
  osmId: string | null;
  stampMark: StampMark | null;
  /** The active bar items, newest first. */
  barSummary: BarSummaryItem[];
  postCount: number;
  /** 0 while `ratingCount` is 0. */
  ratingAvg: number;
  ratingCount: number;
  /** Five counts; index 0 counts the 1-star ratings. */
  ratingDistribution: number[];
  highlightCounts: Record<VisitHighlight, number>;
  createdAt: number;
}

/** Fields of `venues/{id}` that triggers derive for `array-contains` queries. */
export interface VenueQueryFields {
  geohashPrefixes: string[];
  namePrefixes: string[];
  barBeanIds: string[];
}

/** `barItems/{venueId}_{beanId}_{method}`. */
export interface BarItem extends BarSummaryItem {
  id: string;
  venueId: string;
  active: boolean;
}

/** The value type of each field that a user can suggest a change to. */
export interface VenueEditValues extends VenueDetails {
  position: Coordinates;
  isClosed: boolean;
}

export type VenueEditField = keyof VenueEditValues;

export type VenueChange = {
  [Field in VenueEditField]: { field: Field; value: VenueEditValues[Field] };
}[VenueEditField];

/** `venueEdits/{id}`. */
export type VenueEdit = VenueChange & {
  id: string;
  venueId: string;
  venueName: string;
  userId: string;
  status: 'pending' | 'accepted' | 'rejected';
  rejectionReason: string | null;
  createdAt: number;
};
