import { listenToNotifications } from '../../api/notifications';
import { baseApi } from '../baseApi';
import { defineLiveRead } from '../reads/defineLiveRead';

export const { useWatchNotificationsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    watchNotifications: build.query(defineLiveRead(listenToNotifications)),
  }),
});
