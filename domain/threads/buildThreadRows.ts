import { partition } from 'es-toolkit';
import { groupByKey } from '../shared/groupByKey';
import {
  comparePosts,
  type LoadedThread,
  type ThreadFilter,
} from './loadedThread';
import type { ThreadPost } from './types';

export interface ThreadRow {
  /** A deleted post is the placeholder above its replies. */
  post: ThreadPost & { isPending?: boolean };
  /** The replies that the server counts and the phone has not read. */
  unloadedReplyCount: number;
  /** True on the first row of the loaded pages when a linked, older post stands above them. */
  isAfterGap: boolean;
}

export interface ThreadViewOptions {
  filter: ThreadFilter;
  viewerId: string | null;
  blockedUserIds: ReadonlySet<string>;
  /** The post that a link opened. It shows even when its page is not loaded. */
  linkedPostId?: string;
}

function isReadable(
  post: ThreadPost,
  thread: LoadedThread,
  options: ThreadViewOptions,
): boolean {
  if (post.status === 'hidden') {
    return post.authorId !== null && post.authorId === options.viewerId;
  }
  const isBlocked =
    post.authorId !== null && options.blockedUserIds.has(post.authorId);
  return !isBlocked && !thread.hiddenPostIds.includes(post.id);
}

function countUnloadedReplies(
  post: ThreadPost,
  replies: ThreadPost[],
  thread: LoadedThread,
): number {
  if (thread.replyCursors.get(post.id) === null) {
    return 0;
  }
  // Until the server recounts, `replyCount` lacks a new reply and includes a removed one.
  const countedReplies = replies.filter(
    reply =>
      reply.createdAt <= post.updatedAt &&
      ((reply.status === 'visible' && !reply.isDeleted) ||
        reply.updatedAt > post.updatedAt),
  );
  return Math.max(0, post.replyCount - countedReplies.length);
}

function buildConversationRows(
  post: ThreadPost,
  replies: ThreadPost[],
  thread: LoadedThread,
  options: ThreadViewOptions,
): ThreadRow[] {
  const isHidden = post.status === 'hidden';
  const unloadedReplyCount = isHidden
    ? 0
    : countUnloadedReplies(post, replies, thread);
  const replyRows = replies
    .filter(
      reply =>
        !isHidden && !reply.isDeleted && isReadable(reply, thread, options),
    )
    .map(reply => ({ post: reply, unloadedReplyCount: 0, isAfterGap: false }));
  if (post.isDeleted && replyRows.length + unloadedReplyCount === 0) {
    return [];
  }
  return [{ post, unloadedReplyCount, isAfterGap: false }, ...replyRows];
}

/** Lists what the viewer sees, oldest first, with each post's replies directly after it. */
export function buildThreadRows(
  thread: LoadedThread,
  options: ThreadViewOptions,
): ThreadRow[] {
  const { olderCursor } = thread;
  const [topLevelPosts, replies] = partition(
    [...thread.posts].sort(comparePosts),
    post => post.parentId === null,
  );
  const repliesByParentId = groupByKey(replies, reply => reply.parentId);
  const buildRows = (post: ThreadPost) =>
    buildConversationRows(
      post,
      repliesByParentId.get(post.id) ?? [],
      thread,
      options,
    );

  // The listener also delivers changes to posts that are older than the loaded pages.
  const [pagedPosts, olderPosts] = partition(
    topLevelPosts.filter(
      post =>
        isReadable(post, thread, options) &&
        (options.filter === 'all' || post.answerStatus === 'answered'),
    ),
    post => olderCursor === null || comparePosts(post, olderCursor) >= 0,
  );
  const linkedPost = thread.posts.find(
    post => post.id === options.linkedPostId,
  );
  const linkedRows = olderPosts
    .filter(post => post.id === (linkedPost?.parentId ?? linkedPost?.id))
    .flatMap(buildRows);
  const pagedRows = pagedPosts.flatMap(buildRows).map((row, index) => ({
    ...row,
    isAfterGap: index === 0 && linkedRows.length > 0,
  }));
  return [...linkedRows, ...pagedRows];
}

/** Returns the rows of the last `postCount` top-level posts and their replies. */
export function takeLastConversations(
  rows: ThreadRow[],
  postCount: number,
): ThreadRow[] {
  const startIndexes = rows.flatMap((row, index) =>
    row.post.parentId === null ? [index] : [],
  );
  return rows.slice(startIndexes.at(-postCount) ?? 0);
}
