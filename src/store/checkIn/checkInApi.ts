import { fetchVenueReviews } from '../../api/checkIn';
import { baseApi } from '../baseApi';
import { defineStoredRead } from '../reads/defineStoredRead';

export const { useGetVenueReviewsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getVenueReviews: build.query(
      defineStoredRead(fetchVenueReviews, ['venueReviews']),
    ),
  }),
});
