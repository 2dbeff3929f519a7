import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import type {
  CoffeeEvent,
  EventArea,
  EventInterest,
  EventSummary,
} from '../../domain/events/types';
import type { FirebaseClient } from './firebaseClient';
import { listenToDocument, type LiveObserver } from './listeners';
import { fetchDocument, fetchDocuments } from './reads';

/** One per geohash character. */
const MAX_EVENT_AREA_COUNT = 32;
const MAX_VENUE_EVENT_COUNT = 50;
const MAX_INTEREST_COUNT = 200;

export async function fetchEventSummaries({
  firestore,
}: FirebaseClient): Promise<EventSummary[]> {
  const areas = await fetchDocuments<EventArea>(
    query(collection(firestore, 'eventAreas'), limit(MAX_EVENT_AREA_COUNT)),
  );
  return areas.flatMap(area => area.events);
}

export function fetchEvent(
  client: FirebaseClient,
  eventId: string,
): Promise<CoffeeEvent | null> {
  return fetchDocument(client, `events/${eventId}`);
}

export function listenToEvent(
  client: FirebaseClient,
  eventId: string,
  observer: LiveObserver<CoffeeEvent | null>,
): Unsubscribe {
  return listenToDocument(client, `events/${eventId}`, observer);
}

export function fetchVenueEvents(
  { firestore }: FirebaseClient,
  venueId: string | null,
): Promise<CoffeeEvent[]> {
  return fetchDocuments(
    query(
      collection(firestore, 'events'),
      where('venueId', '==', venueId),
      where('endsAt', '>', new Date()),
      orderBy('endsAt'),
      limit(MAX_VENUE_EVENT_COUNT),
    ),
  );
}

export function fetchEventInterests(
  { firestore }: FirebaseClient,
  userId: string,
): Promise<EventInterest[]> {
  return fetchDocuments(
    query(
      collection(firestore, 'eventInterests'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(MAX_INTEREST_COUNT),
    ),
  );
}
