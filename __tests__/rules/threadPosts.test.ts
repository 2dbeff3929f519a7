import { assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import type { PostingPause, ThreadPost } from '../../domain/threads/types';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';
import {
  buildActorPost,
  createThread,
  seedPost,
  type Actor,
} from '../support/threadActors';

function seedPause({ user }: Actor, overrides: Partial<PostingPause> = {}) {
  return seedDocument('postingPauses', {
    id: user.id,
    userId: user.id,
    cause: 'rateLimit',
    endsAt: Date.now() + 600000,
    ...overrides,
  });
}

function sendPost(actor: Actor, post: ThreadPost, rawFields: object = {}) {
  return actor.firestore.doc(`threadPosts/${post.id}`).set({
    ...buildWriteFields(post),
    createdAt: serverTimestamp(),
    ...rawFields,
  });
}

describe('creating a post', () => {
  it.each([
    ['plain text', 'Which milk?'],
    ['2,000 Japanese characters', '珈'.repeat(2000)],
    ['only an emoji', '👩‍🍳'],
    ['several lines', 'One\n\nTwo'],
  ])('accepts %s', async (_title, body) => {
    const { author, venue } = await createThread();

    await assertSucceeds(
      sendPost(author, buildActorPost(author, venue, { body })),
    );
  });

  it.each<[string, object]>([
    ['a forged author id', { authorId: 'another-user' }],
    ['a forged author name', { authorName: 'James Hoffmann' }],
    ['a forged createdAt', { createdAt: new Date(Date.now() + 60000) }],
    ['a forged updatedAt', { updatedAt: new Date(0) }],
    ['a forged reply count', { replyCount: 9 }],
    ['a forged answer status', { answerStatus: 'answered' }],
    ['a forged share of the post count', { countedPostCount: -50 }],
    ['a hidden status', { status: 'hidden' }],
    ['an oversized body', { body: 'a'.repeat(2001) }],
    ['a blank body', { body: ' \n\u3000\u200B' }],
    ['an unknown field', { isPinned: true }],
  ])('refuses %s', async (_title, rawFields) => {
    const { author, venue } = await createThread();

    const result = sendPost(author, buildActorPost(author, venue), rawFields);

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it("accepts an owner's post with the badge and the venue's name", async () => {
    const { owner, venue } = await createThread();

    await assertSucceeds(
      sendPost(
        owner,
        buildActorPost(owner, venue, { isOwner: true, authorName: venue.name }),
      ),
    );
  });

  it('refuses a forged isOwner', async () => {
    const { author, venue } = await createThread();

    const result = sendPost(
      author,
      buildActorPost(author, venue, { isOwner: true, authorName: venue.name }),
    );

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('refuses the badge to an owner of another venue', async () => {
    const [{ venue }, { owner }] = await Promise.all([
      createThread(),
      createThread(),
    ]);

    const result = sendPost(
      owner,
      buildActorPost(owner, venue, { isOwner: true, authorName: venue.name }),
    );

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('accepts an owner of another venue as an ordinary user', async () => {
    const [{ venue }, { owner }] = await Promise.all([
      createThread(),
      createThread(),
    ]);

    await assertSucceeds(
      sendPost(owner, buildActorPost(owner, venue, { isOwner: false })),
    );
  });

  it.each(['submitted', 'rejected', 'closed'] as const)(
    'refuses a post at a %s venue',
    async status => {
      const { author, venue } = await createThread({ status });

      await expect(
        sendPost(author, buildActorPost(author, venue)),
      ).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  it('refuses a user who has not accepted the guidelines', async () => {
    const { venue } = await createThread();
    const author = await createActor({ guidelinesAcceptedAt: null });

    await expect(
      sendPost(author, buildActorPost(author, venue)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('replying', () => {
  it('accepts a parent in the same thread', async () => {
    const { author, owner, venue } = await createThread();
    const parent = await seedPost(author, venue);

    await assertSucceeds(
      sendPost(owner, buildActorPost(owner, venue, { parentId: parent.id })),
    );
  });

  it.each<[string, Partial<ThreadPost>]>([
    ['in another thread', { venueId: 'another-venue' }],
    ['that is a reply', { parentId: 'another-post' }],
    ['that is hidden', { status: 'hidden' }],
    [
      'that is deleted and has no replies',
      { isDeleted: true, isListed: false },
    ],
  ])('refuses a parent %s', async (_title, parentOverrides) => {
    const { author, venue } = await createThread();
    const parent = await seedPost(author, venue, parentOverrides);

    const result = sendPost(
      author,
      buildActorPost(author, venue, { parentId: parent.id }),
    );

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('a posting pause', () => {
  it('refuses a post while it lasts', async () => {
    const { author, venue } = await createThread();
    await seedPause(author);

    await expect(
      sendPost(author, buildActorPost(author, venue)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('ends at endsAt', async () => {
    const { author, venue } = await createThread();
    await seedPause(author, { endsAt: Date.now() - 1000 });

    await assertSucceeds(sendPost(author, buildActorPost(author, venue)));
  });

  it('exempts an owner in their own thread from the rate limit', async () => {
    const { owner, venue } = await createThread();
    await seedPause(owner);

    await assertSucceeds(sendPost(owner, buildActorPost(owner, venue)));
  });

  it('binds an owner when a curator set it', async () => {
    const { owner, venue } = await createThread();
    await seedPause(owner, { cause: 'curator' });

    await expect(
      sendPost(owner, buildActorPost(owner, venue)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
