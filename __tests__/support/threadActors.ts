import type { User } from '../../domain/auth/types';
import { resolveAuthorship } from '../../domain/threads/newPost';
import type { ThreadPost } from '../../domain/threads/types';
import type { Venue } from '../../domain/venues/types';
import { createActor, seedDocument } from './rules';
import { buildPost } from './threadBuilders';
import { buildTestVenue } from './venueBuilders';

export type Actor = Awaited<ReturnType<typeof createActor>>;

export function createPostingActor(overrides: Partial<User> = {}) {
  return createActor({ guidelinesAcceptedAt: Date.now(), ...overrides });
}

export async function createThread(venueOverrides: Partial<Venue> = {}) {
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

export function buildActorPost(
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

export function seedPost(
  actor: Actor,
  venue: Venue,
  overrides: Partial<ThreadPost> = {},
) {
  return seedDocument('threadPosts', buildActorPost(actor, venue, overrides));
}
