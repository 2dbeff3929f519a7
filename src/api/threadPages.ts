import {
  collection,
  query,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type {
  PostCursor,
  PostPage,
  ThreadFilter,
} from '../../domain/threads/loadedThread';
import type { ThreadPost } from '../../domain/threads/types';
import type { FirebaseClient } from './firebaseClient';
import { queryNewestFirst } from './pages';
import {
  decodeQuerySnapshot,
  fetchCommittedSnapshot,
  fetchReadableDocument,
} from './reads';

export const THREAD_PAGE_SIZE = 15;
const REPLY_PAGE_SIZE = 20;
/** Older owner replies expand with the others, which bounds a page at 45 reads. */
const PRELOADED_OWNER_REPLY_COUNT = 2;

export interface ThreadRequest {
  venueId: string;
  filter: ThreadFilter;
  /** The number of top-level posts per page. */
  pageSize: number;
}

export function queryVisiblePosts(
  client: FirebaseClient,
  ...constraints: QueryConstraint[]
): Query {
  return query(
    collection(client.firestore, 'threadPosts'),
    where('status', '==', 'visible'),
    ...constraints,
  );
}

function queryReplies(client: FirebaseClient, postId: string): Query {
  return queryVisiblePosts(
    client,
    where('parentId', '==', postId),
    where('isDeleted', '==', false),
  );
}

async function fetchPostPage(
  postsQuery: Query,
  pageSize: number,
  cursor?: PostCursor,
): Promise<PostPage> {
  const snapshot = await fetchCommittedSnapshot(
    queryNewestFirst(postsQuery, pageSize, cursor),
  );
  const posts = decodeQuerySnapshot<ThreadPost>(snapshot);
  const lastPost = posts[pageSize - 1];
  return {
    posts,
    olderCursor: lastPost
      ? { createdAt: lastPost.createdAt, id: lastPost.id }
      : null,
  };
}

async function addOwnerReplies(
  client: FirebaseClient,
  posts: ThreadPost[],
): Promise<ThreadPost[]> {
  const replyPages = await Promise.all(
    posts
      .filter(post => post.ownerReplyCount > 0)
      .map(post =>
        fetchPostPage(
          query(queryReplies(client, post.id), where('isOwner', '==', true)),
          PRELOADED_OWNER_REPLY_COUNT,
        ),
      ),
  );
  return [...posts, ...replyPages.flatMap(page => page.posts)];
}

/** Fetches the top-level posts before `cursor`, or the newest ones, with their owner replies. */
export async function fetchThreadPage(
  client: FirebaseClient,
  { venueId, filter, pageSize }: ThreadRequest,
  cursor?: PostCursor,
): Promise<PostPage> {
  const constraints =
    filter === 'answered'
      ? [where('answerStatus', '==', 'answered')]
      : [where('parentId', '==', null), where('isListed', '==', true)];
  const page = await fetchPostPage(
    queryVisiblePosts(client, where('venueId', '==', venueId), ...constraints),
    pageSize,
    cursor,
  );
  return { ...page, posts: await addOwnerReplies(client, page.posts) };
}

export function fetchReplyPage(
  client: FirebaseClient,
  postId: string,
  cursor?: PostCursor,
): Promise<PostPage> {
  return fetchPostPage(queryReplies(client, postId), REPLY_PAGE_SIZE, cursor);
}

function fetchReadablePost(
  client: FirebaseClient,
  postId: string,
): Promise<ThreadPost | null> {
  return fetchReadableDocument(client, `threadPosts/${postId}`);
}

/** Fetches a post with its parent and the owner replies. Returns none when the post is hidden or deleted. */
export async function fetchLinkedPosts(
  client: FirebaseClient,
  venueId: string,
  postId: string,
): Promise<ThreadPost[]> {
  const post = await fetchReadablePost(client, postId);
  if (post?.venueId !== venueId || post.isDeleted) {
    return [];
  }
  if (post.parentId === null) {
    return addOwnerReplies(client, [post]);
  }
  const parent = await fetchReadablePost(client, post.parentId);
  return parent ? addOwnerReplies(client, [parent, post]) : [];
}
