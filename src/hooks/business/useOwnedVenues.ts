import { skipToken } from '@reduxjs/toolkit/query';
import type { Venue } from '../../../domain/venues/types';
import { useWatchOwnedVenuesQuery } from '../../store/business/businessApi';
import { useUserId } from '../auth/useUserId';
import type { TimedResource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';

export function useOwnedVenues(): TimedResource<Venue[]> {
  return useLiveRead(useWatchOwnedVenuesQuery(useUserId() ?? skipToken));
}
