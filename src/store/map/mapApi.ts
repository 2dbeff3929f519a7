import type { Viewport } from '../../../domain/map/types';
import {
  EMPTY_VENUE_CACHE,
  fetchViewportAdditions,
  findViewportContent,
  mergeVenueCaches,
  trimVenueCache,
  type VenueCache,
} from '../../../domain/map/venueCache';
import { createVenueSource, fetchVenueCities } from '../../api/map';
import { baseApi, createCollectionTags } from '../baseApi';
import { defineStoredRead } from '../reads/defineStoredRead';
import { readStoredCopy, storeCopy } from '../reads/storedCopies';
import type { AppThunk, StoreDependencies } from '../types';

const MEMORY_LIMITS = { maxAreaCount: 400, maxVenueCount: 6000 };
const STORAGE_LIMITS = { maxAreaCount: 18, maxVenueCount: 400 };
/** Vetted venues are public, so all accounts share the guest's copy. */
const COPY_ADDRESS = {
  userId: null,
  endpointName: 'getVenueCaches',
  argument: null,
};

interface VenueCaches {
  /** What `loadViewport` has read since the endpoint was last fetched. */
  currentCache: VenueCache;
  /** Shown until `currentCache` covers a viewport, and while offline. */
  storedCache: VenueCache;
}

const mapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getVenueCities: build.query(defineStoredRead(fetchVenueCities, ['venues'])),
    getVenueCaches: build.query<VenueCaches, void>({
      providesTags: createCollectionTags(['venues']),
      structuralSharing: false,
      async queryFn(_argument, api) {
        const storedCopy = await readStoredCopy<VenueCache>(
          api.extra as StoreDependencies,
          COPY_ADDRESS,
        );
        return {
          data: {
            currentCache: EMPTY_VENUE_CACHE,
            storedCache: storedCopy?.value ?? EMPTY_VENUE_CACHE,
          },
        };
      },
    }),
  }),
});

export const { useGetVenueCitiesQuery, useGetVenueCachesQuery } = mapApi;

const selectVenueCaches = mapApi.endpoints.getVenueCaches.select();

/** Adds what `viewport` needs to the current cache, unless `signal` aborts before the load's turn. */
export function loadViewport(
  viewport: Viewport,
  signal: AbortSignal,
): AppThunk {
  return (dispatch, getState, dependencies) =>
    dependencies.runExclusive('loadViewport', async () => {
      const cache = selectVenueCaches(getState()).data?.currentCache;
      if (!cache || signal.aborted || findViewportContent(cache, viewport)) {
        return;
      }
      const additions = await fetchViewportAdditions(
        createVenueSource(dependencies.firebase),
        cache,
        viewport,
      );
      const currentCache = trimVenueCache(
        mergeVenueCaches(cache, additions),
        MEMORY_LIMITS,
      );
      dispatch(
        mapApi.util.updateQueryData('getVenueCaches', undefined, caches => {
          caches.currentCache = currentCache;
        }),
      );
      storeCopy(dependencies, COPY_ADDRESS, {
        value: trimVenueCache(currentCache, STORAGE_LIMITS),
        readAt: Date.now(),
      });
    });
}
