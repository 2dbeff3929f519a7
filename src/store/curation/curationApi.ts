import {
  listenToApprovedClaims,
  listenToClaimQueue,
  listenToEditQueue,
  listenToVenueQueue,
} from '../../api/curation';
import { baseApi } from '../baseApi';
import { defineLiveRead } from '../reads/defineLiveRead';

export const {
  useWatchVenueQueueQuery,
  useWatchEditQueueQuery,
  useWatchClaimQueueQuery,
  useWatchApprovedClaimsQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchVenueQueue: build.query(defineLiveRead(listenToVenueQueue)),
    watchEditQueue: build.query(defineLiveRead(listenToEditQueue)),
    watchClaimQueue: build.query(defineLiveRead(listenToClaimQueue)),
    watchApprovedClaims: build.query(defineLiveRead(listenToApprovedClaims)),
  }),
});
