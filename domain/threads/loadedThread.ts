import type { ThreadPost } from './types';

export type ThreadFilter = 'all' | 'answered';

/** A position in server-time order. It is exact, because server timestamps are whole milliseconds. */
export type PostCursor = Pick<ThreadPost, 'createdAt' | 'id'>;

export interface PostPage {
  posts: ThreadPost[];
  /** Where the next older page starts; null when there is none. */
  olderCursor: PostCursor | null;
}

/** The part of a thread that the phone has read. */
export interface LoadedThread extends PostPage {
  /** The `olderCursor` of each post whose replies are expanded. */
  replyCursors: ReadonlyMap<string, PostCursor | null>;
  hiddenPostIds: string[];
}

export function comparePosts(first: PostCursor, second: PostCursor): number {
  // Firestore breaks ties by the id's bytes, which `localeCompare` does not.
  return (
    first.createdAt - second.createdAt ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/** Keeps the newest version of each post, whichever of a page and a listener delivers it first. */
export function mergePosts(
  posts: ThreadPost[],
  incomingPosts: ThreadPost[],
): ThreadPost[] {
  const postsById = new Map(posts.map(post => [post.id, post]));
  for (const post of incomingPosts) {
    if (post.updatedAt > (postsById.get(post.id)?.updatedAt ?? -1)) {
      postsById.set(post.id, post);
    }
  }
  return [...postsById.values()];
}
