import type { Venue } from '../../domain/venues/types';
import { createActor, seedDocument } from './rules';
import { buildTestVenue } from './venueBuilders';

export async function createVenueOwner(overrides: Partial<Venue> = {}) {
  const actor = await createActor({ role: 'owner' });
  const venue = await seedDocument(
    'venues',
    buildTestVenue({ ownerIds: [actor.user.id], ...overrides }),
  );
  return { ...actor, venue };
}
