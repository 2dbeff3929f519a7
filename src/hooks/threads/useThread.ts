import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { buildThreadRows } from '../../../domain/threads/buildThreadRows';
import { mergePosts } from '../../../domain/threads/loadedThread';
import type { ThreadRequest } from '../../api/threadPages';
import {
  useWatchOwnHiddenPostsQuery,
  useWatchThreadQuery,
} from '../../store/threads/threadsApi';
import { useUserId } from '../auth/useUserId';
import { useLiveRead } from '../data/useLiveRead';
import { useOverlaidList } from '../data/useOverlay';
import { useBlockedUsers } from './useBlockedUsers';
import { useThreadPages } from './useThreadPages';

export type Thread = ReturnType<typeof useThread>;

/** Follows a thread as the user sees it: with their queued writes and hidden posts, and without blocked users. */
export function useThread(request: ThreadRequest, linkedPostId?: string) {
  const { venueId, filter } = request;
  const userId = useUserId();
  const { blockedUserIds } = useBlockedUsers();
  const liveThread = useLiveRead(useWatchThreadQuery(request));
  const ownHiddenPosts = useLiveRead(
    useWatchOwnHiddenPostsQuery(userId ? { venueId, userId } : skipToken),
  ).data;
  const pages = useThreadPages(request, liveThread, linkedPostId);
  const { olderCursor, replyCursors } = pages;

  const serverPosts = useMemo(
    () =>
      liveThread.data &&
      mergePosts(liveThread.data.posts, [
        ...pages.posts,
        ...(ownHiddenPosts ?? []),
      ]),
    [liveThread.data, pages.posts, ownHiddenPosts],
  );
  const overlaidPosts = useOverlaidList(
    { ...liveThread, data: serverPosts },
    'threadPosts',
  ).data;

  const rows = useMemo(() => {
    const posts = overlaidPosts?.filter(post => post.venueId === venueId) ?? [];
    if (!liveThread.data && !posts.some(post => post.isPending)) {
      return undefined;
    }
    return buildThreadRows(
      {
        posts,
        olderCursor,
        replyCursors,
        hiddenPostIds: liveThread.data?.hiddenPostIds ?? [],
      },
      { filter, viewerId: userId, blockedUserIds, linkedPostId },
    );
  }, [
    overlaidPosts,
    venueId,
    liveThread.data,
    olderCursor,
    replyCursors,
    filter,
    userId,
    blockedUserIds,
    linkedPostId,
  ]);

  return { rows: { ...liveThread, data: rows }, pages };
}
