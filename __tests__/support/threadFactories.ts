import type { User } from '../../domain/auth/types';
import { resolveAuthorship } from '../../domain/threads/newPost';
import type { ThreadPost } from '../../domain/threads/types';
import type { Venue } from '../../domain/venues/types';
import { firestore } from '../../functions/src/shared/admin';
import { onThreadPostWritten } from '../../functions/src/threads/onThreadPostWritten';
import { storeDocument } from './database';
import { runTrigger } from './functions';
import { buildPost } from './threadBuilders';
import { createUser } from './users';
import { createVenue } from './venueFactories';

/** Creates a user who has accepted the community guidelines. */
export function createPoster(overrides: Partial<User> = {}) {
  return createUser({ guidelinesAcceptedAt: Date.now(), ...overrides });
}

export async function createOwnedVenue() {
  const owner = await createPoster({
    role: 'owner',
    displayName: 'Ondřej Malý',
  });
  return { owner, venue: await createVenue({ ownerIds: [owner.id] }) };
}

/** Runs `writePost`, then its trigger in this process. The emulator delivers the change a second time. */
async function writeAndDeliver(
  postId: string,
  writePost: () => Promise<unknown>,
): Promise<void> {
  const reference = firestore.doc(`threadPosts/${postId}`);
  const before = await reference.get();
  await writePost();
  await runTrigger(onThreadPostWritten, {
    before,
    after: await reference.get(),
  });
}

/** Stores a post and returns once its counts, notifications and Miles are written. */
export async function createPost(
  venue: Venue,
  author: User,
  overrides: Partial<ThreadPost> = {},
): Promise<ThreadPost> {
  const post = buildPost({
    venueId: venue.id,
    ...resolveAuthorship(author, venue),
    ...overrides,
  });
  await writeAndDeliver(post.id, () => storeDocument('threadPosts', post));
  return post;
}

export function updatePost(
  postId: string,
  changes: Partial<ThreadPost>,
): Promise<void> {
  return writeAndDeliver(postId, () =>
    firestore
      .doc(`threadPosts/${postId}`)
      .update({ ...changes, updatedAt: new Date() }),
  );
}
