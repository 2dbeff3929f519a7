import type { FriendQr } from '../../../domain/friends/friendQr';
import {
  fetchFriendQr,
  listenToFriendList,
  listenToFriendScans,
} from '../../api/friends';
import { baseApi } from '../baseApi';
import { defineLiveRead } from '../reads/defineLiveRead';
import { defineStoredRead } from '../reads/defineStoredRead';

export const {
  useWatchFriendListQuery,
  useWatchFriendScansQuery,
  useGetFriendQrQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchFriendList: build.query(defineLiveRead(listenToFriendList)),
    watchFriendScans: build.query(defineLiveRead(listenToFriendScans)),
    getFriendQr: build.query(defineStoredRead<FriendQr>(fetchFriendQr, [])),
  }),
});
