import { listenToUser } from '../../api/auth';
import { baseApi } from '../baseApi';
import { defineLiveRead } from '../reads/defineLiveRead';

export const { useWatchUserQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    watchUser: build.query(defineLiveRead(listenToUser)),
  }),
});
