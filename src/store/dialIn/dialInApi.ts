import { fetchDialInAttempts } from '../../api/dialIn';
import { baseApi } from '../baseApi';
import { defineStoredRead } from '../reads/defineStoredRead';

export const { useGetDialInAttemptsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getDialInAttempts: build.query(
      defineStoredRead(fetchDialInAttempts, ['dialIns']),
    ),
  }),
});
