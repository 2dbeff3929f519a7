import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

const FRESH_DURATION_S = 30;
const CACHE_DURATION_S = 600;

export interface ReadError {
  reason: string;
}

/** Features add their endpoints with `injectEndpoints`. A tag's id is a collection name. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<ReadError>(),
  tagTypes: ['collection'],
  keepUnusedDataFor: CACHE_DURATION_S,
  refetchOnMountOrArgChange: FRESH_DURATION_S,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

export function createCollectionTags(collections: string[]) {
  return collections.map(id => ({ type: 'collection' as const, id }));
}
