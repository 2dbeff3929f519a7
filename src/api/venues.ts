import { omit, uniqBy } from 'es-toolkit';
import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Query,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import { MAX_BAR_ITEM_COUNT } from '../../domain/venues/barItems';
import type { VenueSubmission } from '../../domain/venues/schemas';
import type {
  BarItem,
  Venue,
  VenueEdit,
  VenueQueryFields,
} from '../../domain/venues/types';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import {
  listenToDocument,
  listenToQuery,
  type LiveObserver,
} from './listeners';
import { fetchDocuments, fetchInChunks } from './reads';

const MAX_SEARCH_RESULT_COUNT = 20;
export const MAX_BEAN_VENUE_COUNT = 100;
const MAX_SUGGESTION_COUNT = 100;

async function fetchVettedVenues(
  { firestore }: FirebaseClient,
  ...constraints: QueryConstraint[]
): Promise<Venue[]> {
  const venues = await fetchDocuments<Venue & VenueQueryFields>(
    query(
      collection(firestore, 'venues'),
      where('status', '==', 'vetted'),
      ...constraints,
    ),
  );
  return venues.map(venue =>
    omit(venue, ['geohashPrefixes', 'namePrefixes', 'barBeanIds']),
  );
}

/** Returns the vetted venues whose `field` contains one of `values`. `maxCount` applies to each query. */
export async function fetchVenuesWithAny(
  client: FirebaseClient,
  field: keyof VenueQueryFields,
  values: string[],
  maxCount: number,
): Promise<Venue[]> {
  const venues = await fetchInChunks(values, chunkValues =>
    fetchVettedVenues(
      client,
      where(field, 'array-contains-any', chunkValues),
      limit(maxCount),
    ),
  );
  return uniqBy(venues, venue => venue.id);
}

export function fetchBeanVenues(
  client: FirebaseClient,
  beanIds: string[],
): Promise<Venue[]> {
  return fetchVenuesWithAny(
    client,
    'barBeanIds',
    beanIds,
    MAX_BEAN_VENUE_COUNT,
  );
}

export function fetchVenuesByName(
  client: FirebaseClient,
  namePrefix: string,
): Promise<Venue[]> {
  return fetchVettedVenues(
    client,
    where('namePrefixes', 'array-contains', namePrefix),
    orderBy('ratingCount', 'desc'),
    limit(MAX_SEARCH_RESULT_COUNT),
  );
}

export function listenToVenue(
  client: FirebaseClient,
  venueId: string,
  observer: LiveObserver<Venue | null>,
): Unsubscribe {
  return listenToDocument(client, `venues/${venueId}`, observer);
}

export function queryBarItems(
  { firestore }: FirebaseClient,
  { venueId, active }: Pick<BarItem, 'venueId' | 'active'>,
): Query {
  return query(
    collection(firestore, 'barItems'),
    where('venueId', '==', venueId),
    where('active', '==', active),
    orderBy('sinceAt', 'desc'),
  );
}

export function listenToBarItems(
  client: FirebaseClient,
  venueId: string,
  observer: LiveObserver<BarItem[]>,
): Unsubscribe {
  return listenToQuery(
    query(
      queryBarItems(client, { venueId, active: true }),
      limit(MAX_BAR_ITEM_COUNT),
    ),
    observer,
  );
}

function fetchSuggestions<Document>(
  { firestore }: FirebaseClient,
  collectionName: string,
  userId: string,
): Promise<Document[]> {
  return fetchDocuments(
    query(
      collection(firestore, collectionName),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(MAX_SUGGESTION_COUNT),
    ),
  );
}

export function fetchSubmittedVenues(
  client: FirebaseClient,
  userId: string,
): Promise<Venue[]> {
  return fetchSuggestions(client, 'venues', userId);
}

export function fetchSubmittedEdits(
  client: FirebaseClient,
  userId: string,
): Promise<VenueEdit[]> {
  return fetchSuggestions(client, 'venueEdits', userId);
}

export async function submitVenue(
  client: FirebaseClient,
  submission: VenueSubmission,
): Promise<void> {
  await callFunction(client, 'submitVenue', submission);
}
