import { fetchDialInAttempts } from '../../api/dialIn';
import { baseApi } from '../baseApi';
import { defineStoredRead } from '../reads/defineStoredRead';

export const { useListDialInAttemptsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listDialInAttempts: build.query(
      defineStoredRead(fetchDialInAttempts, ['dialIns']),
    ),
  }),
});
