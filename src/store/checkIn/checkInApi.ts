import { fetchVenueReviews } from '../../api/checkIn';
import { baseApi } from '../baseApi';
import { defineStoredRead } from '../reads/defineStoredRead';

export const { useVenueReviewsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    venueReviews: build.query(
      defineStoredRead(fetchVenueReviews, ['venueReviews']),
    ),
  }),
});
