import { listenToUser } from '../../api/auth';
import {
  fetchSignInMethods,
  fetchSignInOptions,
  type SignInMethods,
  type SignInOptions,
} from '../../api/authMethods';
import { baseApi } from '../baseApi';
import { defineLiveRead } from '../reads/defineLiveRead';
import { defineStoredRead } from '../reads/defineStoredRead';

export const {
  useWatchUserQuery,
  useGetSignInOptionsQuery,
  useGetSignInMethodsQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchUser: build.query(defineLiveRead(listenToUser)),
    getSignInOptions: build.query(
      defineStoredRead<SignInOptions>(fetchSignInOptions, []),
    ),
    getSignInMethods: build.query(
      defineStoredRead<SignInMethods>(fetchSignInMethods, ['passkeys']),
    ),
  }),
});
