import type { Coordinates } from '../shared/coordinates';

export const EVENT_KINDS = ['cupping', 'workshop', 'festival'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** The fields that an organizer types. */
export interface EventDetails {
  kind: EventKind;
  title: string;
  description: string;
  startsAt: number;
  endsAt: number;
}

/** Copied from the venue, when the event has one. */
export interface EventLocation extends Coordinates {
  venueId: string | null;
  /** The venue's name, or the site of a festival without a venue. */
  locationName: string;
  city: string;
  timeZone: string;
}

/** `events/{id}`. */
export interface CoffeeEvent extends EventDetails, EventLocation {
  id: string;
  status: 'scheduled' | 'cancelled';
  interestedCount: number;
}

/** `eventInterests/{userId}_{eventId}`. */
export interface EventInterest {
  id: string;
  userId: string;
  eventId: string;
  createdAt: number;
}

/** What the map and the event list need before they read an event's document. */
export type EventSummary = Pick<
  CoffeeEvent,
  'id' | 'kind' | 'lat' | 'lon' | 'startsAt' | 'endsAt' | 'status'
>;

/** `eventAreas/{geohash of length 1}`: the events in that cell that have not ended. */
export interface EventArea {
  id: string;
  events: EventSummary[];
}

export function getEventInterestId(userId: string, eventId: string): string {
  return `${userId}_${eventId}`;
}
