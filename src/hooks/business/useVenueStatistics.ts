import type { VenueStatistics } from '../../../domain/business/statistics';
import { useGetVenueStatisticsQuery } from '../../store/business/businessApi';
import type { Resource } from '../data/resource';
import { useStoredRead } from '../data/useStoredRead';

export function useVenueStatistics(venueId: string): Resource<VenueStatistics> {
  return useStoredRead(useGetVenueStatisticsQuery(venueId));
}
