import { collection, query, where } from 'firebase/firestore';
import type {
  CheckInRequest,
  RateVisitRequest,
  VisitPhotoRequest,
} from '../../domain/checkIn/schemas';
import type { CheckInResult, VenueReview } from '../../domain/checkIn/types';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import { fetchPage, type Page, type PageItem } from './pages';

const REVIEW_PAGE_SIZE = 10;

export function sendCheckIn(
  client: FirebaseClient,
  request: CheckInRequest,
): Promise<CheckInResult> {
  return callFunction(client, 'checkIn', request);
}

export function sendVisitRating(
  client: FirebaseClient,
  request: RateVisitRequest,
): Promise<CheckInResult> {
  return callFunction(client, 'rateVisit', request);
}

export function attachVisitPhoto(
  client: FirebaseClient,
  request: VisitPhotoRequest,
): Promise<void> {
  return callFunction(client, 'attachVisitPhoto', request);
}

export function fetchVenueReviews(
  client: FirebaseClient,
  venueId: string,
  lastItem?: PageItem,
): Promise<Page<VenueReview>> {
  const reviews = query(
    collection(client.firestore, 'venueReviews'),
    where('venueId', '==', venueId),
    where('status', '==', 'visible'),
    where('isInAverage', '==', true),
  );
  return fetchPage(reviews, REVIEW_PAGE_SIZE, lastItem);
}
