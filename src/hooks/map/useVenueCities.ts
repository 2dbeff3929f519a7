import { skipToken } from '@reduxjs/toolkit/query';
import type { VenueCity } from '../../../domain/map/types';
import { useGetVenueCitiesQuery } from '../../store/map/mapApi';
import type { Resource } from '../data/resource';
import { useStoredRead } from '../data/useStoredRead';

/** Returns the cities that have vetted venues. Reads nothing while `isEnabled` is false. */
export function useVenueCities(isEnabled = true): Resource<VenueCity[]> {
  return useStoredRead(
    useGetVenueCitiesQuery(isEnabled ? undefined : skipToken, {
      refetchOnMountOrArgChange: false,
    }),
  );
}
