import {
  fetchBeanVenues,
  fetchSubmittedEdits,
  fetchSubmittedVenues,
  fetchVenuesByName,
  listenToBarItems,
  listenToVenue,
} from '../../api/venues';
import { baseApi } from '../baseApi';
import { defineLiveRead } from '../reads/defineLiveRead';
import { defineStoredRead } from '../reads/defineStoredRead';

export const {
  useWatchVenueQuery,
  useWatchBarItemsQuery,
  useGetBeanVenuesQuery,
  useGetVenuesByNameQuery,
  useGetSubmittedVenuesQuery,
  useGetSubmittedEditsQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchVenue: build.query(defineLiveRead(listenToVenue)),
    watchBarItems: build.query(defineLiveRead(listenToBarItems)),
    getBeanVenues: build.query(
      defineStoredRead(fetchBeanVenues, ['venues', 'barItems']),
    ),
    getVenuesByName: build.query(
      defineStoredRead(fetchVenuesByName, ['venues']),
    ),
    getSubmittedVenues: build.query(
      defineStoredRead(fetchSubmittedVenues, ['venues']),
    ),
    getSubmittedEdits: build.query(
      defineStoredRead(fetchSubmittedEdits, ['venueEdits']),
    ),
  }),
});
