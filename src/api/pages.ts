import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  type Query,
} from 'firebase/firestore';
import { fetchDocuments } from './reads';

/** `createdAt` must be stored in whole milliseconds, or the cursor would skip documents. */
export interface PageItem {
  id: string;
  createdAt: number;
}

export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

/** Selects the newest `maxCount` documents of `baseQuery` that are older than `cursor`. */
export function queryNewestFirst(
  baseQuery: Query,
  maxCount: number,
  cursor?: PageItem,
): Query {
  return query(
    baseQuery,
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(new Date(cursor.createdAt), cursor.id)] : []),
    limit(maxCount),
  );
}

/** Fetches the newest `pageSize` documents of `baseQuery` that are older than `lastItem`. */
export async function fetchPage<Item extends PageItem>(
  baseQuery: Query,
  pageSize: number,
  lastItem?: PageItem,
): Promise<Page<Item>> {
  const items = await fetchDocuments<Item>(
    queryNewestFirst(baseQuery, pageSize + 1, lastItem),
  );
  return { items: items.slice(0, pageSize), hasMore: items.length > pageSize };
}
