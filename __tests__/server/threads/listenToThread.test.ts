import { range } from 'es-toolkit';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { PostCursor } from '../../../domain/threads/loadedThread';
import type { ThreadPost } from '../../../domain/threads/types';
import {
  listenToThread,
  type LiveThread,
} from '../../../src/api/threadListener';
import {
  fetchLinkedPosts,
  fetchThreadPage,
} from '../../../src/api/threadPages';
import { createId, storeDocument } from '../../support/database';
import { registerTeardown } from '../../support/teardown';
import { buildPost } from '../../support/threadBuilders';
import { createGuestClient } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

const PAGE_SIZE = 2;

function storePosts(
  venueId: string,
  postCount: number,
  overrides: Partial<ThreadPost> = {},
) {
  return Promise.all(
    range(postCount).map(() =>
      storeDocument('threadPosts', buildPost({ venueId, ...overrides })),
    ),
  );
}

function listSortedIds(posts: ThreadPost[] = []): string[] {
  return posts.map(post => post.id).sort();
}

async function openThread(venueId: string) {
  const client = createGuestClient();
  const state: { thread?: LiveThread; interruptionReason?: string } = {};
  registerTeardown(
    listenToThread(
      client,
      { venueId, filter: 'all', pageSize: PAGE_SIZE },
      {
        onValue: thread =>
          Object.assign(state, { thread, interruptionReason: undefined }),
        onInterruption: interruptionReason =>
          Object.assign(state, { interruptionReason }),
      },
    ),
  );
  await waitUntil(() => expect(state.thread).toBeDefined());
  return { client, state };
}

it('pages through posts of the same millisecond without a gap or a duplicate', async () => {
  const venueId = createId('venue');
  const storedPosts = await storePosts(venueId, 5, { createdAt: Date.now() });
  const client = createGuestClient();

  const posts: ThreadPost[] = [];
  let cursor: PostCursor | null | undefined;
  while (cursor !== null) {
    const page = await fetchThreadPage(
      client,
      { venueId, filter: 'all', pageSize: PAGE_SIZE },
      cursor,
    );
    posts.push(...page.posts);
    cursor = page.olderCursor;
  }

  expect(listSortedIds(posts)).toEqual(listSortedIds(storedPosts));
});

it('catches up on more posts than one change window holds after a lost connection', async () => {
  const venueId = createId('venue');
  const { client, state } = await openThread(venueId);
  await disableNetwork(client.firestore);
  const missedPosts = await storePosts(venueId, 52);

  await enableNetwork(client.firestore);

  await waitUntil(() =>
    expect(listSortedIds(state.thread?.posts)).toEqual(
      listSortedIds(missedPosts),
    ),
  );
});

it('delivers the edit of a post on an older page', async () => {
  const venueId = createId('venue');
  const oldPost = await storeDocument(
    'threadPosts',
    buildPost({ venueId, createdAt: 1 }),
  );
  await storePosts(venueId, PAGE_SIZE);
  const { state } = await openThread(venueId);

  await storeDocument('threadPosts', { ...oldPost, body: 'Edited' });

  await waitUntil(() =>
    expect(state.thread?.posts).toContainEqual(
      expect.objectContaining({ id: oldPost.id, body: 'Edited' }),
    ),
  );
});

it('delivers the id of a hidden post', async () => {
  const venueId = createId('venue');
  const { state } = await openThread(venueId);

  await storeDocument('threadModeration', {
    id: venueId,
    hiddenPostIds: ['old-post'],
  });

  await waitUntil(() =>
    expect(state.thread?.hiddenPostIds).toEqual(['old-post']),
  );
});

it.each<[string, Partial<ThreadPost>]>([
  ['hidden', { status: 'hidden' }],
  ['deleted', { isDeleted: true }],
  ['in another thread', { venueId: 'another-venue' }],
])('finds no linked post when it is %s', async (_title, overrides) => {
  const venueId = createId('venue');
  const post = await storeDocument(
    'threadPosts',
    buildPost({ venueId, ...overrides }),
  );

  expect(await fetchLinkedPosts(createGuestClient(), venueId, post.id)).toEqual(
    [],
  );
});
