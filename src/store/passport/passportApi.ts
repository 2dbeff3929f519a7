import { fetchCuratedStamps, fetchMilesEvents } from '../../api/passport';
import { baseApi } from '../baseApi';
import { defineStoredRead } from '../reads/defineStoredRead';

export const { useGetMilesEventsQuery, useGetCuratedStampsQuery } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      getMilesEvents: build.query(
        defineStoredRead(fetchMilesEvents, ['milesEvents']),
      ),
      getCuratedStamps: build.query(
        defineStoredRead(fetchCuratedStamps, ['cityStamps']),
      ),
    }),
  });
