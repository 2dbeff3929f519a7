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
  useVenueQuery,
  useBarItemsQuery,
  useBeanVenuesQuery,
  useVenuesByNameQuery,
  useSubmittedVenuesQuery,
  useSubmittedEditsQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    venue: build.query(defineLiveRead(listenToVenue)),
    barItems: build.query(defineLiveRead(listenToBarItems)),
    beanVenues: build.query(
      defineStoredRead(fetchBeanVenues, ['venues', 'barItems']),
    ),
    venuesByName: build.query(defineStoredRead(fetchVenuesByName, ['venues'])),
    submittedVenues: build.query(
      defineStoredRead(fetchSubmittedVenues, ['venues']),
    ),
    submittedEdits: build.query(
      defineStoredRead(fetchSubmittedEdits, ['venueEdits']),
    ),
  }),
});
