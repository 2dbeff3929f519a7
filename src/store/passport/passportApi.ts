import { fetchCuratedStamps, fetchMilesEvents } from '../../api/passport';
import { baseApi } from '../baseApi';
import { defineStoredRead } from '../reads/defineStoredRead';

export const { useMilesEventsQuery, useCuratedStampsQuery } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      milesEvents: build.query(
        defineStoredRead(fetchMilesEvents, ['milesEvents']),
      ),
      curatedStamps: build.query(
        defineStoredRead(fetchCuratedStamps, ['cityStamps']),
      ),
    }),
  });
