import { useEffect, useState } from 'react';
import {
  mergePosts,
  type PostCursor,
} from '../../../domain/threads/loadedThread';
import type { ThreadPost } from '../../../domain/threads/types';
import type { LiveThread } from '../../api/threadListener';
import {
  fetchLinkedPosts,
  fetchReplyPage,
  fetchThreadPage,
  type ThreadRequest,
} from '../../api/threadPages';
import { useServices } from '../../context/ServicesContext';
import { isConnectionError } from '../../utils/errors';
import type { Resource } from '../data/resource';
import { useServerCall } from '../data/useServerCall';
import { useAction } from '../useAction';
import { useLatestCallback } from '../useLatestCallback';

/** What was read on demand, beyond the newest page. */
interface ThreadPages {
  openedAt: number | undefined;
  posts: ThreadPost[];
  /** Undefined until an older page is read. */
  olderCursor: PostCursor | null | undefined;
  replyCursors: ReadonlyMap<string, PostCursor | null>;
  isLinkedPostMissing: boolean;
}

const NO_PAGES: ThreadPages = {
  openedAt: undefined,
  posts: [],
  olderCursor: undefined,
  replyCursors: new Map(),
  isLinkedPostMissing: false,
};

/** Reads older pages, collapsed replies and the linked post. The listener of `liveThread` keeps them current. */
export function useThreadPages(
  request: ThreadRequest,
  liveThread: Resource<LiveThread>,
  linkedPostId: string | undefined,
) {
  const { firebase, crashReporter } = useServices();
  const fetchOlderPage = useServerCall(fetchThreadPage);
  const fetchReplies = useServerCall(fetchReplyPage);
  const [pages, setPages] = useState(NO_PAGES);
  const [expandingPostId, setExpandingPostId] = useState<string>();

  const openedAt = liveThread.data?.openedAt;
  if (pages.openedAt !== openedAt) {
    setPages({ ...NO_PAGES, openedAt });
  }
  const olderCursor =
    pages.olderCursor === undefined
      ? (liveThread.data?.olderCursor ?? null)
      : pages.olderCursor;

  /** Drops the answer to a request that started under another first page. */
  function addPosts(posts: ThreadPost[], changes: Partial<ThreadPages>): void {
    setPages(currentPages =>
      currentPages.openedAt === openedAt
        ? {
            ...currentPages,
            ...changes,
            posts: mergePosts(currentPages.posts, posts),
          }
        : currentPages,
    );
  }

  const loadOlderAction = useAction(async () => {
    if (olderCursor) {
      const page = await fetchOlderPage(request, olderCursor);
      addPosts(page.posts, { olderCursor: page.olderCursor });
    }
  });

  const loadRepliesAction = useAction(async (postId: string) => {
    setExpandingPostId(postId);
    const page = await fetchReplies(
      postId,
      pages.replyCursors.get(postId) ?? undefined,
    );
    addPosts(page.posts, {
      replyCursors: new Map(pages.replyCursors).set(postId, page.olderCursor),
    });
  });

  const loadLinkedPost = useLatestCallback(async (postId: string) => {
    try {
      const posts = await fetchLinkedPosts(firebase, request.venueId, postId);
      addPosts(posts, { isLinkedPostMissing: posts.length === 0 });
    } catch (error) {
      // After a connection error, the effect below runs again on reconnection.
      if (!isConnectionError(error)) {
        crashReporter.reportError(error);
      }
    }
  });

  const isConnected = liveThread.errorReason === undefined;
  useEffect(() => {
    if (linkedPostId && openedAt && isConnected) {
      loadLinkedPost(linkedPostId);
    }
  }, [isConnected, linkedPostId, loadLinkedPost, openedAt]);

  return {
    ...pages,
    olderCursor,
    loadOlderPosts: loadOlderAction.run,
    isLoadingOlderPosts: loadOlderAction.isRunning,
    loadReplies: loadRepliesAction.run,
    expandingPostId: loadRepliesAction.isRunning ? expandingPostId : undefined,
  };
}
