import { listenToThread } from '../../api/threadListener';
import {
  listenToOwnHiddenPosts,
  listenToPostingPause,
  listenToWaitingPosts,
} from '../../api/threads';
import {
  listenToBlocks,
  listenToModerationCases,
} from '../../api/threadSafety';
import { baseApi } from '../baseApi';
import { defineLiveRead } from '../reads/defineLiveRead';

export const {
  useWatchThreadQuery,
  useWatchOwnHiddenPostsQuery,
  useWatchPostingPauseQuery,
  useWatchWaitingPostsQuery,
  useWatchBlocksQuery,
  useWatchModerationCasesQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchThread: build.query(defineLiveRead(listenToThread)),
    watchOwnHiddenPosts: build.query(defineLiveRead(listenToOwnHiddenPosts)),
    watchPostingPause: build.query(defineLiveRead(listenToPostingPause)),
    watchWaitingPosts: build.query(defineLiveRead(listenToWaitingPosts)),
    watchBlocks: build.query(defineLiveRead(listenToBlocks)),
    watchModerationCases: build.query(defineLiveRead(listenToModerationCases)),
  }),
});
