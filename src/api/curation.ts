import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import type { OwnerClaim } from '../../domain/business/claims';
import type {
  BarItemRequest,
  BeanRequest,
  ChampionRequest,
  CityStampRequest,
  ClaimDecision,
  ClaimRevocation,
  EditDecision,
  EventRequest,
  FestivalRequest,
  VenueRejection,
  VenueVetting,
} from '../../domain/curation/schemas';
import type { Venue, VenueEdit, VenueStatus } from '../../domain/venues/types';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import { listenToQuery, type LiveObserver } from './listeners';

const MAX_QUEUE_LENGTH = 100;

/** The request of each curator callable, by its name. */
export interface CuratorRequests {
  vetVenue: VenueVetting;
  rejectVenue: VenueRejection;
  closeVenue: { venueId: string };
  decideClaim: ClaimDecision;
  revokeClaim: ClaimRevocation;
  decideEdit: EditDecision;
  saveCityStamp: CityStampRequest;
  saveCuratedBean: BeanRequest;
  saveCuratedBarItem: BarItemRequest;
  saveCuratedEvent: EventRequest;
  saveFestival: FestivalRequest;
  cancelCuratedEvent: { eventId: string };
  setChampionRecipe: ChampionRequest;
}

export function callAsCurator<Name extends keyof CuratorRequests>(
  client: FirebaseClient,
  name: Name,
  request: CuratorRequests[Name],
): Promise<void> {
  return callFunction(client, name, request);
}

function listenToQueue<Document>(
  { firestore }: FirebaseClient,
  collectionName: string,
  constraints: QueryConstraint[],
  observer: LiveObserver<Document[]>,
): Unsubscribe {
  return listenToQuery(
    query(
      collection(firestore, collectionName),
      ...constraints,
      limit(MAX_QUEUE_LENGTH),
    ),
    observer,
  );
}

export function listenToVenueQueue(
  client: FirebaseClient,
  status: VenueStatus,
  observer: LiveObserver<Venue[]>,
): Unsubscribe {
  return listenToQueue(
    client,
    'venues',
    [where('status', '==', status), orderBy('createdAt')],
    observer,
  );
}

export function listenToEditQueue(
  client: FirebaseClient,
  status: VenueEdit['status'],
  observer: LiveObserver<VenueEdit[]>,
): Unsubscribe {
  return listenToQueue(
    client,
    'venueEdits',
    [where('status', '==', status), orderBy('createdAt')],
    observer,
  );
}

/** Pending claims come oldest first, and decided ones newest first. */
export function listenToClaimQueue(
  client: FirebaseClient,
  status: OwnerClaim['status'],
  observer: LiveObserver<OwnerClaim[]>,
): Unsubscribe {
  return listenToQueue(
    client,
    'ownerClaims',
    [
      where('status', '==', status),
      orderBy('createdAt', status === 'pending' ? 'asc' : 'desc'),
    ],
    observer,
  );
}

export function listenToApprovedClaims(
  client: FirebaseClient,
  venueId: string,
  observer: LiveObserver<OwnerClaim[]>,
): Unsubscribe {
  return listenToQueue(
    client,
    'ownerClaims',
    [where('status', '==', 'approved'), where('venueId', '==', venueId)],
    observer,
  );
}
