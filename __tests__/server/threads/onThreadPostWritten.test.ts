import { range } from 'es-toolkit';
import type { User } from '../../../domain/auth/types';
import type { UserNotification } from '../../../domain/notifications/types';
import {
  RATE_LIMIT_PAUSE_MS,
  RATE_LIMIT_WINDOW_MS,
} from '../../../domain/threads/postingLimits';
import type { ThreadPost } from '../../../domain/threads/types';
import { firestore } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { notifyOfNewPost } from '../../../functions/src/threads/postNotifications';
import { listMatchingDocuments, storeDocument } from '../../support/database';
import { buildBlock, buildPost } from '../../support/threadBuilders';
import {
  createOwnedVenue,
  createPost,
  createPoster,
  updatePost,
} from '../../support/threadFactories';

const DELETION = { body: '', isDeleted: true };

async function createThreadWithPost() {
  const [{ owner, venue }, author] = await Promise.all([
    createOwnedVenue(),
    createPoster(),
  ]);
  return { owner, venue, author, post: await createPost(venue, author) };
}

function listNotifications(user: User) {
  return listMatchingDocuments<UserNotification>('notifications', {
    userId: user.id,
  });
}

describe('counts', () => {
  it('counts a post and its reply once on the venue', async () => {
    const { owner, venue, post } = await createThreadWithPost();

    await createPost(venue, owner, { parentId: post.id });

    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      postCount: 2,
    });
  });

  it('counts concurrent replies on their parent', async () => {
    const { owner, venue, author, post } = await createThreadWithPost();

    await Promise.all(
      [author, author, owner].map(user =>
        createPost(venue, user, { parentId: post.id }),
      ),
    );

    expect(await findDocument(`threadPosts/${post.id}`)).toMatchObject({
      replyCount: 3,
      ownerReplyCount: 1,
      answerStatus: 'answered',
    });
  });

  it('makes a post wait again when the owner deletes the only answer', async () => {
    const { owner, venue, post } = await createThreadWithPost();
    const reply = await createPost(venue, owner, { parentId: post.id });

    await updatePost(reply.id, DELETION);

    expect(await findDocument(`threadPosts/${post.id}`)).toMatchObject({
      replyCount: 0,
      answerStatus: 'waiting',
    });
  });

  it("takes a hidden post and its replies out of the venue's count", async () => {
    const { owner, venue, post } = await createThreadWithPost();
    await createPost(venue, owner, { parentId: post.id });

    await updatePost(post.id, { status: 'hidden' });

    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      postCount: 0,
    });
  });
});

describe('notifications', () => {
  it("tells the venue's owner of a new post once", async () => {
    const { owner, post } = await createThreadWithPost();

    expect(await listNotifications(owner)).toMatchObject([
      { kind: 'threadPost', postId: post.id, excerpt: post.body },
    ]);
  });

  it("tells a post's author of a reply, under the venue's name for an owner", async () => {
    const { owner, venue, author, post } = await createThreadWithPost();

    const reply = await createPost(venue, owner, { parentId: post.id });

    expect(await listNotifications(author)).toMatchObject([
      { kind: 'threadReply', postId: reply.id, authorName: venue.name },
    ]);
  });

  it('tells an owner nothing of their own post and reply', async () => {
    const { owner, venue } = await createOwnedVenue();
    const post = await createPost(venue, owner);

    await createPost(venue, owner, { parentId: post.id });

    expect(await listNotifications(owner)).toEqual([]);
  });

  it('tells nothing of a reply by a blocked user', async () => {
    const { owner, venue, author, post } = await createThreadWithPost();
    await storeDocument('blocks', buildBlock(author.id, owner.id));

    await createPost(venue, owner, { parentId: post.id });

    expect(await listNotifications(author)).toEqual([]);
  });

  it('replaces the excerpt of an edited post', async () => {
    const { owner, post } = await createThreadWithPost();

    await updatePost(post.id, { body: 'Which oat milk?', isEdited: true });

    expect(await listNotifications(owner)).toMatchObject([
      { excerpt: 'Which oat milk?' },
    ]);
  });

  it.each<[string, Partial<ThreadPost>]>([
    ['deleted', DELETION],
    ['hidden', { status: 'hidden' }],
  ])('withdraws the notification of a %s post', async (_title, changes) => {
    const { owner, post } = await createThreadWithPost();

    await updatePost(post.id, changes);

    expect(await listNotifications(owner)).toEqual([]);
  });

  it('does not quote a deleted post when its creation is delivered late', async () => {
    const { owner, venue, post } = await createThreadWithPost();
    await updatePost(post.id, DELETION);

    await notifyOfNewPost(post, venue);

    expect(await listNotifications(owner)).toEqual([]);
  });
});

describe('Miles', () => {
  it('awards 5 for a post and none for its edit', async () => {
    const { author, post } = await createThreadWithPost();

    await updatePost(post.id, { body: 'Which oat milk?', isEdited: true });

    expect(await findDocument(`users/${author.id}`)).toMatchObject({
      miles: 5,
    });
  });

  it('stops at 5 posts a day under concurrent posts', async () => {
    const { owner, venue } = await createOwnedVenue();
    const createdAt = Date.now();
    for (let postCount = 0; postCount < 4; postCount++) {
      await createPost(venue, owner, { createdAt });
    }

    await Promise.all(
      range(3).map(() => createPost(venue, owner, { createdAt })),
    );

    expect(await findDocument(`users/${owner.id}`)).toMatchObject({
      miles: 25,
    });
  });

  it('writes nothing for a deleted author', async () => {
    const [{ venue }, author] = await Promise.all([
      createOwnedVenue(),
      createPoster(),
    ]);
    await firestore.doc(`users/${author.id}`).delete();

    await createPost(venue, author);

    expect(
      await listMatchingDocuments('milesEvents', { userId: author.id }),
    ).toEqual([]);
  });
});

describe('rate limit', () => {
  /** The venue of these posts does not exist, so their own triggers do no work. */
  function storeEarlierPosts(
    author: User,
    postCount: number,
    overrides: Partial<ThreadPost> = {},
  ) {
    return Promise.all(
      range(postCount).map(() =>
        storeDocument(
          'threadPosts',
          buildPost({ authorId: author.id, ...overrides }),
        ),
      ),
    );
  }

  it('pauses posting for 15 minutes at the 20th post in 10 minutes', async () => {
    const [{ venue }, author] = await Promise.all([
      createOwnedVenue(),
      createPoster(),
    ]);
    await storeEarlierPosts(author, 19);

    const post = await createPost(venue, author);

    expect(await findDocument(`postingPauses/${author.id}`)).toMatchObject({
      endsAt: post.createdAt + RATE_LIMIT_PAUSE_MS,
    });
  });

  it.each<[string, Partial<ThreadPost>]>([
    [
      'a post outside the window',
      { createdAt: Date.now() - 2 * RATE_LIMIT_WINDOW_MS },
    ],
    ['a post as an owner', { isOwner: true }],
  ])('does not count %s', async (_title, overrides) => {
    const [{ venue }, author] = await Promise.all([
      createOwnedVenue(),
      createPoster(),
    ]);
    await Promise.all([
      storeEarlierPosts(author, 18),
      storeEarlierPosts(author, 1, overrides),
    ]);

    await createPost(venue, author);

    expect(await findDocument(`postingPauses/${author.id}`)).toBeUndefined();
  });
});
