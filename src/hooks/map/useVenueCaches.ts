import { useMemo } from 'react';
import {
  listCachedVenues,
  mergeVenueCaches,
} from '../../../domain/map/venueCache';
import { useGetVenueCachesQuery } from '../../store/map/mapApi';

const MAX_CACHE_AGE_S = 600;

export function useVenueCaches() {
  const { currentData: caches, refetch } = useGetVenueCachesQuery(undefined, {
    refetchOnMountOrArgChange: MAX_CACHE_AGE_S,
  });
  const cachedVenues = useMemo(
    () =>
      caches
        ? listCachedVenues(
            mergeVenueCaches(caches.storedCache, caches.currentCache),
          )
        : [],
    [caches],
  );
  return { caches, cachedVenues, clearCurrentCache: refetch };
}
