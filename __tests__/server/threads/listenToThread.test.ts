import { range } from 'es-toolkit';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { buildThreadRows } from '../../../domain/threads/buildThreadRows';
import type { PostCursor } from '../../../domain/threads/loadedThread';
import type { ThreadPost } from '../../../domain/threads/types';
import { firestore } from '../../../functions/src/shared/admin';
import { moderateContent } from '../../../functions/src/threads/moderateContent';
import { listenToDocument } from '../../../src/api/listeners';
import {
  listenToThread,
  type LiveThread,
} from '../../../src/api/threadListener';
import {
  fetchLinkedPosts,
  fetchThreadPage,
} from '../../../src/api/threadPages';
import { createId, storeDocument } from '../../support/database';
import { runCallable } from '../../support/functions';
import { registerTeardown } from '../../support/teardown';
import { buildPost } from '../../support/threadBuilders';
import { createGuestClient, createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';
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

it('removes a post from an open thread when a curator hides it', async () => {
  const { id: venueId } = await createVenue();
  const [hiddenPost, visiblePost] = await storePosts(venueId, 2);
  const { id: caseId } = await storeDocument('moderationCases', {
    id: `post_${hiddenPost.id}`,
    status: 'open',
    contentKind: 'post',
    contentId: hiddenPost.id,
    venueId,
    authorId: null,
  });
  const curator = await createUser({ role: 'curator' });
  const { state } = await openThread(venueId);
  registerTeardown(async () => {
    await firestore.doc(`moderationCases/${caseId}`).delete();
  });

  await runCallable(moderateContent, curator, { caseId, action: 'hide' });

  await waitUntil(() =>
    expect(
      state.thread &&
        buildThreadRows(
          { ...state.thread, replyCursors: new Map() },
          {
            filter: 'all',
            viewerId: null,
            blockedUserIds: new Set(),
          },
        ),
    ).toMatchObject([{ post: { id: visiblePost.id } }]),
  );
});

it('resubscribes after a listener error', async () => {
  const post = await storeDocument(
    'threadPosts',
    buildPost({ venueId: (await createVenue()).id, status: 'hidden' }),
  );
  const observer = { onValue: jest.fn(), onInterruption: jest.fn() };
  registerTeardown(
    listenToDocument(createGuestClient(), `threadPosts/${post.id}`, observer),
  );
  await waitUntil(() =>
    expect(observer.onInterruption).toHaveBeenCalledWith('forbidden'),
  );

  await storeDocument('threadPosts', { ...post, status: 'visible' });

  await waitUntil(() =>
    expect(observer.onValue).toHaveBeenCalledWith(
      expect.objectContaining({ id: post.id }),
    ),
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
