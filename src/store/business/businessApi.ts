import {
  fetchVenueStatistics,
  listenToClaim,
  listenToOwnedVenues,
  listenToRecentBarItems,
  listenToVenueSecret,
} from '../../api/business';
import { baseApi } from '../baseApi';
import { defineLiveRead } from '../reads/defineLiveRead';
import { defineStoredRead } from '../reads/defineStoredRead';

export const {
  useGetVenueStatisticsQuery,
  useWatchVenueSecretQuery,
  useWatchClaimQuery,
  useWatchOwnedVenuesQuery,
  useWatchRecentBarItemsQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getVenueStatistics: build.query(defineStoredRead(fetchVenueStatistics, [])),
    watchVenueSecret: build.query(defineLiveRead(listenToVenueSecret)),
    watchClaim: build.query(defineLiveRead(listenToClaim)),
    watchOwnedVenues: build.query(defineLiveRead(listenToOwnedVenues)),
    watchRecentBarItems: build.query(defineLiveRead(listenToRecentBarItems)),
  }),
});
