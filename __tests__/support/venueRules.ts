import type { Venue } from '../../domain/venues/types';
import { createActor, getGuestFirestore, seedDocument } from './rules';
import { buildTestVenue } from './venueBuilders';

export async function createVenueOwner(overrides: Partial<Venue> = {}) {
  const actor = await createActor({ role: 'owner' });
  const venue = await seedDocument(
    'venues',
    buildTestVenue({ ownerIds: [actor.user.id], ...overrides }),
  );
  return { ...actor, venue };
}

/** For `it.each`: each caller who has no rights to a venue, with a function that creates their client. */
export const NON_OWNERS = [
  ['a guest', async () => getGuestFirestore()],
  ['a user', async () => (await createActor()).firestore],
  [
    'the owner of another venue',
    async () => (await createVenueOwner()).firestore,
  ],
] as const;
