import {
  collection,
  limit,
  query,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Venue } from '../../domain/venues/types';
import type { FirebaseClient } from './firebaseClient';
import { listenToQuery, type LiveObserver } from './listeners';

/** Firestore's limit for an `in` filter, so one query can cover all of an owner's venues. */
const MAX_OWNED_VENUE_COUNT = 30;

export function listenToOwnedVenues(
  client: FirebaseClient,
  userId: string,
  observer: LiveObserver<Venue[]>,
): Unsubscribe {
  return listenToQuery(
    query(
      collection(client.firestore, 'venues'),
      where('ownerIds', 'array-contains', userId),
      limit(MAX_OWNED_VENUE_COUNT),
    ),
    observer,
  );
}
