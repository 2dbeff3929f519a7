import {
  collection,
  documentId,
  limit,
  query,
  where,
} from 'firebase/firestore';
import type { MilesEvent } from '../../domain/miles/types';
import type { CuratedCityStamp } from '../../domain/passport/types';
import type { FirebaseClient } from './firebaseClient';
import { fetchPage, type Page, type PageItem } from './pages';
import { fetchDocuments, fetchInChunks } from './reads';

const MILES_PAGE_SIZE = 25;

export function fetchMilesEvents(
  client: FirebaseClient,
  userId: string,
  lastItem?: PageItem,
): Promise<Page<MilesEvent>> {
  const events = query(
    collection(client.firestore, 'milesEvents'),
    where('userId', '==', userId),
  );
  return fetchPage(events, MILES_PAGE_SIZE, lastItem);
}

export function fetchCuratedStamps(
  client: FirebaseClient,
  citySlugs: string[],
): Promise<CuratedCityStamp[]> {
  return fetchInChunks(citySlugs, slugs =>
    fetchDocuments(
      query(
        collection(client.firestore, 'cityStamps'),
        where(documentId(), 'in', slugs),
        limit(slugs.length),
      ),
    ),
  );
}
