import { chunk } from 'es-toolkit';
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
import { fetchDocuments } from './reads';

const MILES_PAGE_SIZE = 25;
const MAX_IN_FILTER_SIZE = 30;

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

export async function fetchCuratedStamps(
  client: FirebaseClient,
  citySlugs: string[],
): Promise<CuratedCityStamp[]> {
  const pages = await Promise.all(
    chunk(citySlugs, MAX_IN_FILTER_SIZE).map(slugs =>
      fetchDocuments<CuratedCityStamp>(
        query(
          collection(client.firestore, 'cityStamps'),
          where(documentId(), 'in', slugs),
          limit(slugs.length),
        ),
      ),
    ),
  );
  return pages.flat();
}
