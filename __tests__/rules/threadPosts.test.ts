import { assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import type { User } from '../../domain/auth/types';
import { resolveAuthorship } from '../../domain/threads/newPost';
import type { PostingPause, ThreadPost } from '../../domain/threads/types';
import type { Venue } from '../../domain/venues/types';
import {
  buildWriteFields,
  createActor,
  getGuestFirestore,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';
import { buildPost } from '../support/threadBuilders';
import { buildTestVenue } from '../support/venueBuilders';

type Actor = Awaited<ReturnType<typeof createActor>>;

function createPostingActor(overrides: Partial<User> = {}) {
  return createActor({ guidelinesAcceptedAt: Date.now(), ...overrides });
}

async function createThread(venueOverrides: Partial<Venue> = {}) {
  const [author, owner] = await Promise.all([
    createPostingActor(),
    createPostingActor({ role: 'owner' }),
  ]);
  const venue = await seedDocument(
    'venues',
    buildTestVenue({ ownerIds: [owner.user.id], ...venueOverrides }),
  );
  return { author, owner, venue };
}

function buildActorPost(
  actor: Actor,
  venue: Venue,
  overrides: Partial<ThreadPost> = {},
) {
  return buildPost({
    venueId: venue.id,
    ...resolveAuthorship(actor.user, venue),
    ...overrides,
  });
}

function seedPost(
  actor: Actor,
  venue: Venue,
  overrides: Partial<ThreadPost> = {},
) {
  return seedDocument('threadPosts', buildActorPost(actor, venue, overrides));
}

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

function sendUpdate(
  actor: Actor,
  post: ThreadPost,
  changes: Partial<ThreadPost>,
) {
  return actor.firestore
    .doc(`threadPosts/${post.id}`)
    .update(buildWriteFields(changes));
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

  it('refuses a guest', async () => {
    const { author, venue } = await createThread();

    const result = sendPost(
      { ...author, firestore: getGuestFirestore() },
      buildActorPost(author, venue),
    );

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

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

  it('cannot be deleted by its user', async () => {
    const author = await createPostingActor();
    await seedPause(author);

    await expect(
      author.firestore.doc(`postingPauses/${author.user.id}`).delete(),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('changing a post', () => {
  const EDIT = { body: 'Which oat milk?', isEdited: true };
  const DELETION = { body: '', isDeleted: true };

  it.each([
    ['edit', EDIT],
    ['delete', DELETION],
  ])('lets the author %s it', async (_title, changes) => {
    const { author, venue } = await createThread();

    await assertSucceeds(
      sendUpdate(author, await seedPost(author, venue), changes),
    );
  });

  it.each<[string, Partial<ThreadPost>]>([
    ['edit', EDIT],
    ['delete', DELETION],
    ['hide', { status: 'hidden' }],
  ])(
    "does not let the venue's owner %s another user's post",
    async (_title, changes) => {
      const { author, owner, venue } = await createThread();

      await expect(
        sendUpdate(owner, await seedPost(author, venue), changes),
      ).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  it.each<[string, Partial<ThreadPost>, Partial<ThreadPost>]>([
    ['un-hide it', { status: 'hidden' }, { status: 'visible' }],
    ['edit it while hidden', { status: 'hidden' }, EDIT],
    ['edit it after deletion', DELETION, EDIT],
    ['edit it without the mark', {}, { body: EDIT.body }],
    ['oversize it', {}, { ...EDIT, body: 'a'.repeat(2001) }],
    ['add the badge', {}, { ...EDIT, isOwner: true }],
    ['move it', {}, { ...EDIT, venueId: 'another-venue' }],
    ['keep the text of a deleted post', {}, { isDeleted: true }],
  ])('does not let the author %s', async (_title, storedFields, changes) => {
    const { author, venue } = await createThread();

    await expect(
      sendUpdate(author, await seedPost(author, venue, storedFields), changes),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('reading', () => {
  it('lets a guest list visible posts', async () => {
    await assertSucceeds(
      getGuestFirestore()
        .collection('threadPosts')
        .where('status', '==', 'visible')
        .limit(1)
        .get(),
    );
  });

  it('refuses a list that could hold hidden posts', async () => {
    await expect(
      getGuestFirestore().collection('threadPosts').limit(1).get(),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it("refuses a hidden post to the venue's owner", async () => {
    const { author, owner, venue } = await createThread();
    const post = await seedPost(author, venue, { status: 'hidden' });

    await expect(
      owner.firestore.doc(`threadPosts/${post.id}`).get(),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('serves a hidden post to its author', async () => {
    const { author, venue } = await createThread();
    const post = await seedPost(author, venue, { status: 'hidden' });

    await assertSucceeds(author.firestore.doc(`threadPosts/${post.id}`).get());
  });
});
