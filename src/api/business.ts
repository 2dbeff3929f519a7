import {
  collection,
  limit,
  query,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import type { OwnerClaim } from '../../domain/business/claims';
import type { VenueStatistics } from '../../domain/business/statistics';
import type { CodeReplacement } from '../../domain/business/venueCode';
import type { VenueSecret } from '../../domain/checkIn/types';
import type { BarItem, Venue } from '../../domain/venues/types';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import {
  listenToDocument,
  listenToQuery,
  type LiveObserver,
} from './listeners';
import { MAX_DISJUNCTION_COUNT } from './reads';
import { queryBarItems } from './venues';

const MAX_RECENT_BAR_ITEM_COUNT = 8;

export function fetchVenueStatistics(
  client: FirebaseClient,
  venueId: string,
): Promise<VenueStatistics> {
  return callFunction(client, 'getVenueStatistics', { venueId });
}

export function replaceVenueCode(
  client: FirebaseClient,
  replacement: CodeReplacement,
): Promise<void> {
  return callFunction(client, 'replaceVenueCode', replacement);
}

export function listenToVenueSecret(
  client: FirebaseClient,
  venueId: string,
  observer: LiveObserver<VenueSecret | null>,
): Unsubscribe {
  return listenToDocument(client, `venueSecrets/${venueId}`, observer);
}

export function listenToClaim(
  client: FirebaseClient,
  claimId: string,
  observer: LiveObserver<OwnerClaim | null>,
): Unsubscribe {
  return listenToDocument(client, `ownerClaims/${claimId}`, observer);
}

/** The `sinceAt` of an inactive item is when it left the bar. */
export function listenToRecentBarItems(
  client: FirebaseClient,
  venueId: string,
  observer: LiveObserver<BarItem[]>,
): Unsubscribe {
  return listenToQuery(
    query(
      queryBarItems(client, { venueId, active: false }),
      limit(MAX_RECENT_BAR_ITEM_COUNT),
    ),
    observer,
  );
}

/** The limit lets one `in` filter cover all of an owner's venues. */
export function listenToOwnedVenues(
  client: FirebaseClient,
  userId: string,
  observer: LiveObserver<Venue[]>,
): Unsubscribe {
  return listenToQuery(
    query(
      collection(client.firestore, 'venues'),
      where('ownerIds', 'array-contains', userId),
      limit(MAX_DISJUNCTION_COUNT),
    ),
    observer,
  );
}
